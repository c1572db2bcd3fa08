import { z } from 'zod';
import { version } from '../../package.json';
import { configSchema } from '../../src/model/config';
import { parseInput } from '../../src/model/errors';
import type { Settings } from '../settings';
import { startFeedback } from './feedback';
import { startListServer } from './list-server';

/** Starts the app's services in this process, on free loopback ports. They end with it. */
export async function startServices(): Promise<Settings> {
  const { SENTRY_DSN } = parseInput(z.object({ SENTRY_DSN: configSchema.shape.sentryDsn }), {
    SENTRY_DSN: process.env.SENTRY_DSN || undefined,
  });
  const { inboxAddress, ...feedback } = await startFeedback();
  return {
    inboxAddress,
    config: {
      ...feedback,
      sentryDsn: SENTRY_DSN,
      productId: 'com.example.privacyblocker.pro',
      lists: await startListServer(),
      ownAppId: 'com.example.privacyblocker',
      appVersion: version,
    },
  };
}
