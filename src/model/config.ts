import { z } from 'zod';

// A Sentry DSN has its key before the host.
const LOOPBACK = /^http:\/\/(\w+@)?(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

export const addressSchema = z
  .url()
  .refine((url) => url.startsWith('https://') || LOOPBACK.test(url), 'Use an https address');

/** The build's settings. The app offers no feature whose setting is missing. */
export const configSchema = z.object({
  lists: z
    .object({
      address: addressSchema,
      publicKey: z.string().regex(/^[0-9a-f]{64}$/, 'Use an Ed25519 public key in hexadecimal'),
    })
    .optional(),
  relayAddress: addressSchema.optional(),
  feedbackMailbox: z.email().optional(),
  sentryDsn: addressSchema.optional(),
  productId: z.string().min(1).optional(),
  /** This app's own bundle id, which lockdown and device caps spare. */
  ownAppId: z.string().min(1),
  appVersion: z.string().min(1),
});

export type Config = z.output<typeof configSchema>;
