import { CATEGORIES, type Category } from '../../model/category';
import { CATEGORY_TONES } from '../theme';
import type { Part } from './bars';

export const CATEGORY_NAMES: Record<Category, string> = {
  advertising: 'Advertising',
  analytics: 'Analytics',
  fingerprinting: 'Fingerprinting',
  telemetry: 'Telemetry',
  firstParty: 'First-party',
  unknown: 'Other',
};

/** Counts by category, for a split bar, a legend or a donut. */
export const categoryParts = (counts: Partial<Record<Category, number>>): Part[] =>
  CATEGORIES.map((category) => ({
    label: CATEGORY_NAMES[category],
    tone: CATEGORY_TONES[category],
    value: counts[category] ?? 0,
  })).filter(({ value }) => value > 0);
