import { APPLE_APPS } from './data/apps/apple';
import { BROWSERS } from './data/apps/browsers';
import { EVERYDAY_APPS } from './data/apps/everyday';
import { SOCIAL_AND_MEDIA_APPS } from './data/apps/social-and-media';
import { lazy } from './lazy';

const APPS_BY_THEME = [APPLE_APPS, BROWSERS, EVERYDAY_APPS, SOCIAL_AND_MEDIA_APPS];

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
