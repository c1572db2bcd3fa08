import { APPS_BY_THEME } from './data/all-apps';
import { BROWSERS } from './data/apps/browsers';
import { lazy } from './lazy';
import { nameFromId } from './name-from-id';

export const SAFARI_ID = 'com.apple.mobilesafari';
export const BROWSER_IDS: readonly string[] = Object.keys(BROWSERS);

interface KnownApp {
  id: string;
  name: string;
  /** The app's own domain, where its id does not spell it. */
  domain: string | null;
}

export const knownApps = lazy((): KnownApp[] =>
  APPS_BY_THEME.flatMap((theme) => Object.entries(theme)).map(([id, [name, domain = null]]) => ({
    id,
    name,
    domain,
  })),
);

const nameById = lazy(() => new Map(knownApps().map(({ id, name }) => [id.toLowerCase(), name])));

const knownNames = lazy(() => new Set(knownApps().map(({ name }) => name.toLowerCase())));
const isKnownName = (name: string) => knownNames().has(name.toLowerCase());

/** iOS tells the filter only an app's id, so the name is a known one or is read from the id. */
export const catalogAppName = (appId: string): string =>
  nameById().get(appId.toLowerCase()) ?? nameFromId(appId, isKnownName);
