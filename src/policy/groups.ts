import { coveredBy } from '../catalog/covered-by';
import { READY_MADE_GROUPS } from '../catalog/services';
import type { Group, Profile, Setup } from '../model/setup';
import { enabledSchedules } from './schedules';

export const groupOf = ({ groups }: Setup, id: string | null | undefined) =>
  groups.find((group) => group.id === id);

export const groupsBlockedBy = ({ groups }: Setup, profile: Pick<Profile, 'blockedGroupIds'>) =>
  groups.filter(({ id }) => profile.blockedGroupIds.includes(id));

/** All that names the group. */
export const usesOfGroup = (setup: Setup, id: string) => ({
  profiles: setup.profiles.filter(({ blockedGroupIds }) => blockedGroupIds.includes(id)),
  schedules: setup.schedules.filter(
    ({ action, targetId }) => action === 'silenceGroup' && targetId === id,
  ),
});

export function groupsInUse({ groups, profiles, schedules }: Setup): Group[] {
  const ids = new Set([
    ...profiles.flatMap(({ blockedGroupIds }) => blockedGroupIds),
    ...enabledSchedules(schedules, 'silenceGroup').map(({ targetId }) => targetId),
  ]);
  return groups.filter(({ id }) => ids.has(id));
}

/**
 * The domains that groups begin to block with an edit. Those of the ready-made groups are left out:
 * whoever silences Social expects social apps to stop.
 */
export function domainsWorthAWarning(before: Setup, after: Setup): string[] {
  const expected = [...READY_MADE_GROUPS, ...groupsInUse(before)];
  const isExpected = coveredBy(expected.flatMap(({ domains }) => domains));
  const blocked = new Set(groupsInUse(after).flatMap(({ domains }) => domains));
  return [...blocked].filter((domain) => !isExpected(domain));
}
