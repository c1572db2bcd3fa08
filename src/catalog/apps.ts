import { BROWSERS } from './data/apps/browsers';
import { knownApps } from './known-apps';
import { lazy, perApp } from './lazy';
import { nameFromId } from './name-from-id';

export const SAFARI_ID = 'com.apple.mobilesafari';
export const BROWSER_IDS: readonly string[] = Object.keys(BROWSERS);

const nameById = lazy(() => new Map(knownApps().map(({ id, name }) => [id.toLowerCase(), name])));

const knownNames = lazy(() => new Set(knownApps().map(({ name }) => name.toLowerCase())));
const isKnownName = (name: string) => knownNames().has(name.toLowerCase());

/** iOS tells the filter only an app's id, so the name is a known one or is read from the id. */
export const catalogAppName = perApp(
  (appId) => nameById().get(appId.toLowerCase()) ?? nameFromId(appId, isKnownName),
);
