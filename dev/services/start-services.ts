import { version } from '../../package.json';
import type { Settings } from '../settings';
import { startFeedback } from './feedback';
import { startListServer } from './list-server';

/** Starts the app's services in this process, on free loopback ports. They end with it. */
export async function startServices(): Promise<Settings> {
  const { inboxAddress, ...feedback } = await startFeedback();
  return {
    inboxAddress,
    config: {
      ...feedback,
      sentryDsn: process.env.SENTRY_DSN || undefined,
      productId: 'com.example.privacyblocker.pro',
      lists: await startListServer(),
      ownAppId: 'com.example.privacyblocker',
      appVersion: version,
    },
  };
}
