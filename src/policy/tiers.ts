import {
  DEFAULT_PROFILE_ID,
  type Limit,
  MAX_RETENTION_DAYS,
  type Setup,
  TRAVEL_PROFILE_ID,
} from '../model/setup';
import { HOUR } from '../model/time';
import type { ListId } from '../model/tracker-list';

export const TRIAL_LENGTH = 24 * HOUR;
export const FREE_PROFILES = 2;
export const FREE_RETENTION_DAYS = 7;

export type Tier = { kind: 'free' } | { kind: 'trial'; endsAt: number } | { kind: 'pro' };

/** All that the free tier lacks. What is not here is free. */
export const PAID_FEATURES = {
  lists: { name: 'Tracker lists', free: 'Top 50', pro: 'All', needsFilter: false },
  grades: { name: 'Privacy grades', free: null, pro: 'A to F', needsFilter: false },
  profiles: {
    name: 'Your own profiles',
    free: `${FREE_PROFILES}`,
    pro: 'No limit',
    needsFilter: true,
  },
  groups: { name: 'Groups', free: null, pro: 'Any', needsFilter: true },
  schedules: { name: 'Schedules', free: null, pro: 'Any', needsFilter: true },
  networkLimits: { name: 'Limits per network', free: null, pro: 'Any', needsFilter: true },
  history: {
    name: 'Reports',
    free: `${FREE_RETENTION_DAYS} days`,
    pro: `${MAX_RETENTION_DAYS} days`,
    needsFilter: true,
  },
} as const;

export type PaidFeature = keyof typeof PAID_FEATURES;

export const hasPaidFeatures = (tier: Tier): boolean => tier.kind !== 'free';

export const isPaidList = (id: ListId): boolean => id !== 'top50';

export const isPaidLimit = ({ scope }: Pick<Limit, 'scope'>): boolean => scope === 'network';

export const isBuiltInProfile = (id: string): boolean =>
  id === DEFAULT_PROFILE_ID || id === TRAVEL_PROFILE_ID;

const ownProfiles = (setup: Setup) => setup.profiles.filter(({ id }) => !isBuiltInProfile(id));

/** All of the user's own profiles but the oldest two. */
export const paidProfileIds = (setup: Setup): Set<string> =>
  new Set(
    ownProfiles(setup)
      .slice(FREE_PROFILES)
      .map(({ id }) => id),
  );

export const isNextProfilePaid = (setup: Setup): boolean =>
  ownProfiles(setup).length >= FREE_PROFILES;

export const retentionDaysOf = ({ settings }: Setup, tier: Tier): number =>
  hasPaidFeatures(tier)
    ? settings.retentionDays
    : Math.min(settings.retentionDays, FREE_RETENTION_DAYS);
