import { version } from '../../package.json';
import type { Settings } from '../settings';
import { startListServer } from './list-server';

/** Starts the app's services in this process, on free loopback ports. They end with it. */
export async function startServices(): Promise<Settings> {
  return {
    config: {
      lists: await startListServer(),
      ownAppId: 'com.example.privacyblocker',
      appVersion: version,
    },
  };
}
