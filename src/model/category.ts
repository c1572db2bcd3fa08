export const TRACKER_CATEGORIES = [
  'advertising',
  'analytics',
  'fingerprinting',
  'telemetry',
] as const;
export type TrackerCategory = (typeof TRACKER_CATEGORIES)[number];

export const CATEGORIES = [...TRACKER_CATEGORIES, 'firstParty', 'unknown'] as const;
export type Category = (typeof CATEGORIES)[number];

export const isTrackerCategory = (category: Category): category is TrackerCategory =>
  category !== 'firstParty' && category !== 'unknown';
