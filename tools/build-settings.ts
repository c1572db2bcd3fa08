import { z } from 'zod';
import { version } from '../package.json';
import { type Config, configSchema } from '../src/model/config';

const { lists, relayAddress, feedbackMailbox, sentryDsn, productId } = configSchema.shape;
const { address, publicKey } = lists.unwrap().shape;

const variablesSchema = z
  .object({
    BUNDLE_ID: z
      .string()
      .regex(/^[a-z][a-z0-9-]*(\.[a-z0-9-]+)+$/i, 'Use a bundle id such as com.example.blocker')
      .default('com.example.privacyblocker'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'Use the ten capitals and digits of your team id')
      .optional(),
    APP_GROUP: z
      .string()
      .regex(/^group(\.[A-Za-z0-9-]+)+$/, 'Use an app group such as group.com.example.blocker')
      .optional(),
    LIST_ADDRESS: address.optional(),
    LIST_PUBLIC_KEY: publicKey.optional(),
    RELAY_ADDRESS: relayAddress,
    FEEDBACK_MAILBOX: feedbackMailbox,
    SENTRY_DSN: sentryDsn,
    PRODUCT_ID: productId,
  })
  .refine(
    (given) => !given.LIST_ADDRESS === !given.LIST_PUBLIC_KEY,
    'Set LIST_ADDRESS and LIST_PUBLIC_KEY together',
  )
  .refine(
    (given) => !given.RELAY_ADDRESS || given.FEEDBACK_MAILBOX,
    'RELAY_ADDRESS needs FEEDBACK_MAILBOX, for the mail composer beside the form',
  );

/** The phone build's settings, from environment variables. An empty one counts as not set. */
export function readBuildSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = variablesSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`The build's settings are not valid.\n${z.prettifyError(error)}`);
  const config: Config = {
    lists:
      data.LIST_ADDRESS && data.LIST_PUBLIC_KEY
        ? { address: data.LIST_ADDRESS, publicKey: data.LIST_PUBLIC_KEY }
        : undefined,
    relayAddress: data.RELAY_ADDRESS,
    feedbackMailbox: data.FEEDBACK_MAILBOX,
    sentryDsn: data.SENTRY_DSN,
    productId: data.PRODUCT_ID,
    ownAppId: data.BUNDLE_ID,
    appVersion: version,
  };
  return {
    config,
    teamId: data.APPLE_TEAM_ID,
    appGroup: data.APP_GROUP ?? `group.${data.BUNDLE_ID}`,
  };
}
