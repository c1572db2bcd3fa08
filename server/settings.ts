import { z } from 'zod';
import { parseInput } from '../src/model/errors';

const port = z.coerce.number().int().min(0).max(65_535);
const mailbox = z.email('Set it to one mail address');
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Use addresses or ranges, such as 10.0.0.0/8',
);

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(8080),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(z.array(proxy))
      .default([]),
    MESSAGES_PER_HOUR: z.coerce.number().int().positive().default(10),
    SMTP_HOST: z.string('Set it to the name of your mail server'),
    SMTP_PORT: port.optional(),
    SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_TIMEOUT_SECONDS: z.coerce.number().positive().max(60).default(10),
    MAIL_FROM: mailbox,
    MAIL_TO: mailbox,
  })
  .refine(({ SMTP_USER, SMTP_PASSWORD }) => !SMTP_USER === !SMTP_PASSWORD, {
    error: 'Set SMTP_USER and SMTP_PASSWORD together',
  });

export type RelaySettings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. Throws an `InputError` that names the variable at fault. */
export const readSettings = (environment: Record<string, string | undefined>): RelaySettings =>
  parseInput(
    settingsSchema,
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
