import { countOf } from '../model/quantities';
import type { Setup } from '../model/setup';
import { LIST_NAMES } from '../model/tracker-list';
import { networkLabelOf } from './networks';
import { enabledSchedules } from './schedules';
import { isPaidLimit, isPaidList, type PaidFeature, paidProfileIds } from './tiers';

export interface PaidPart {
  feature: PaidFeature;
  /** "2 schedules". */
  amount: string;
  names: string[];
}

/** What of the user's setup is in use, and pauses on the free tier. */
export function paidPartsOf(setup: Setup): PaidPart[] {
  const nameById = (records: { id: string; name: string }[]) =>
    new Map(records.map(({ id, name }) => [id, name]));
  const namesFor = { profile: nameById(setup.profiles), silenceGroup: nameById(setup.groups) };
  const usedGroupIds = new Set([
    ...setup.profiles.flatMap(({ blockedGroupIds }) => blockedGroupIds),
    ...enabledSchedules(setup.schedules, 'silenceGroup').map(({ targetId }) => targetId),
  ]);

  const lists = setup.enabledLists.filter(isPaidList).map((id) => LIST_NAMES[id]);
  const profiles = [...paidProfileIds(setup)].flatMap((id) => namesFor.profile.get(id) ?? []);
  const groups = [...usedGroupIds].flatMap((id) => namesFor.silenceGroup.get(id) ?? []);
  const schedules = setup.schedules
    .filter(({ enabled }) => enabled)
    .flatMap(({ action, targetId }) => namesFor[action].get(targetId) ?? []);
  const limits = setup.limits
    .filter(isPaidLimit)
    .map(({ targetId }) => networkLabelOf(setup, targetId));

  const part = (feature: PaidFeature, noun: string, names: string[]): PaidPart => ({
    feature,
    amount: countOf(names.length, noun),
    names: [...new Set(names)],
  });
  return [
    part('lists', 'tracker list', lists),
    part('profiles', 'profile', profiles),
    part('groups', 'group', groups),
    part('schedules', 'schedule', schedules),
    part('networkLimits', 'network limit', limits),
  ].filter(({ names }) => names.length > 0);
}
