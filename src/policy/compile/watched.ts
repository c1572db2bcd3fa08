import type { Conditions, Row } from '../../filter/snapshot';
import { UNNAMED_NETWORKS } from '../../model/network';
import { DEFAULT_PROFILE_ID, type Limit, type Setup } from '../../model/setup';
import { enabledSchedules } from '../schedules';
import { isPaidLimit } from '../tiers';
import { appsWith } from './app-rules';
import { type CompileFacts, paid, paidIf } from './facts';
import { membersOf } from './groups';
import { scopeOf } from './limits';

function underCap(limit: Limit): Conditions {
  const when = { ...scopeOf(limit), unless: [{ local: true } as const] };
  if (!when.networks || limit.targetId === UNNAMED_NETWORKS.cellular.id) return when;
  // A Wi-Fi network's name may be learned after the flow has opened.
  const { wifi, hotspot } = UNNAMED_NETWORKS;
  return { ...when, networks: [...when.networks, wifi.id, hotspot.id] };
}

function underSchedules({ schedules, profiles, groups }: Setup): Conditions[] {
  const profileIds = enabledSchedules(schedules, 'profile').map(({ targetId }) => targetId);
  // The end of a window brings the default profile back.
  if (profileIds.length > 0) profileIds.push(DEFAULT_PROFILE_ID);
  const timed = profiles.filter(({ id }) => profileIds.includes(id));
  const groupIds = new Set([
    ...enabledSchedules(schedules, 'silenceGroup').map(({ targetId }) => targetId),
    ...timed.flatMap(({ blockedGroupIds }) => blockedGroupIds),
  ]);
  return [
    ...timed.map((profile) =>
      profile.lockdown ? { unless: [appsWith(profile, 'allow')] } : appsWith(profile, 'deny'),
    ),
    ...groups.filter(({ id }) => groupIds.has(id)).flatMap(membersOf),
  ];
}

/** iOS cannot withdraw an allow, so flows that a cap or a schedule could stop are kept in sight. */
export const watchedRows = (setup: Setup, facts: CompileFacts): Row[] => [
  ...setup.limits.flatMap((limit) =>
    paidIf(isPaidLimit(limit), facts, [{ when: underCap(limit) }]),
  ),
  ...paid(
    facts,
    underSchedules(setup).map((when) => ({ when })),
  ),
];
