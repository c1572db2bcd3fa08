import { z } from 'zod';
import { configSchema } from '../src/model/config';

/** What the page learns about the services that were started with it. */
export const settingsSchema = z.object({
  config: configSchema,
  /** Lists the mail that the local inbox has received. */
  inboxAddress: z.url().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

/** Within the public folder. One file for each port, so that two servers can share a checkout. */
export const settingsPath = (port: number | string): string => `settings/${port}.json`;
