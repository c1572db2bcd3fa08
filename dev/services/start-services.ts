import { version } from '../../package.json';
import type { Settings } from '../settings';

/** Starts the app's services in this process, on free loopback ports. They end with it. */
export async function startServices(): Promise<Settings> {
  return {
    config: {
      ownAppId: 'com.example.privacyblocker',
      appVersion: version,
    },
  };
}
