import { APPLE_APPS } from './apps/apple';
import { BROWSERS } from './apps/browsers';
import { EVERYDAY_APPS } from './apps/everyday';
import { SOCIAL_AND_MEDIA_APPS } from './apps/social-and-media';
import type { KnownApps } from './listing';

export const APPS_BY_THEME: readonly KnownApps[] = [
  APPLE_APPS,
  BROWSERS,
  EVERYDAY_APPS,
  SOCIAL_AND_MEDIA_APPS,
];
