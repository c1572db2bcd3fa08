import { BROWSERS } from './apps/browsers';
import type { KnownApps } from './listing';

export const APPS_BY_THEME: readonly KnownApps[] = [BROWSERS];
