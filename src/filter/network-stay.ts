import { type NetworkType, UNNAMED_NETWORKS } from '../model/network';
import type { NetworkStay } from './filter-state';

export const isNamed = (stay: Pick<NetworkStay, 'id' | 'type'>): boolean =>
  stay.id !== UNNAMED_NETWORKS[stay.type].id;

/** A new path is a new stay, which never inherits a name, nor an instant if the clock went back. */
export const afterPathChange = (
  stay: NetworkStay,
  type: NetworkType,
  id: string | null,
  at: number,
): NetworkStay => ({
  id: id ?? UNNAMED_NETWORKS[type].id,
  type,
  joinedAt: Math.max(at, stay.joinedAt + 1),
});

/** Learning the Wi-Fi's name is no change of network, but hearing another name is. */
export function afterLearningName(stay: NetworkStay, id: string, at: number): NetworkStay {
  if (stay.id === id || (stay.type !== 'wifi' && stay.type !== 'hotspot')) return stay;
  return isNamed(stay) ? afterPathChange(stay, stay.type, id, at) : { ...stay, id };
}

/** A flow keeps the network on which it opened, under the name that has been learned since. */
export const networkOfFlow = (openedOn: NetworkStay, current: NetworkStay): NetworkStay =>
  openedOn.joinedAt === current.joinedAt ? current : openedOn;
