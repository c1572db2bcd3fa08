import { SYSTEM_SERVICES } from '../../catalog/needed';
import type { AllowRow, BlockRow, Conditions, SkipRow } from '../../filter/snapshot';
import type { BlockReason } from '../../model/flow';
import type { NetworkType } from '../../model/network';
import type { Setup } from '../../model/setup';
import { isHotspot } from '../networks';

export const block = (when: Conditions, reason: BlockReason, rule: string): BlockRow => ({
  when,
  action: 'block',
  reason,
  rule,
});

export const allow = (when: Conditions, rule: string): AllowRow => ({
  when,
  action: 'allow',
  rule,
});

export const skip = (when: Conditions): SkipRow => ({ when, action: 'skip' });

/** What lockdown and caps on the whole device leave alone. */
export const essentials = (ownAppId: string): Conditions[] => [
  { local: true },
  { apps: [ownAppId, ...SYSTEM_SERVICES.flatMap(({ appIds }) => appIds)] },
  { hosts: SYSTEM_SERVICES.flatMap(({ domains }) => domains) },
];

/** Networks of these types, and those that the user has marked as hotspots. */
export function hotspotsAnd(networkTypes: NetworkType[], { networks }: Setup): Conditions[] {
  const marked = networks.filter(isHotspot);
  const byType: Conditions = { networkTypes: ['hotspot', ...networkTypes] };
  return marked.length > 0 ? [byType, { networks: marked.map(({ id }) => id) }] : [byType];
}
