import { NETWORK_TYPES, UNNAMED_NETWORKS } from '../model/network';
import type { Limit, Network, Setup } from '../model/setup';

export const networkLabelOf = ({ networks }: Pick<Setup, 'networks'>, id: string | null): string =>
  [...networks, ...NETWORK_TYPES.map((type) => UNNAMED_NETWORKS[type])].find(
    (network) => network.id === id,
  )?.label ?? 'Unknown network';

export const networkOf = ({ networks }: Setup, id: string | null) =>
  networks.find((network) => network.id === id);

export const isWifi = ({ type }: Pick<Network, 'type'>): boolean =>
  type === 'wifi' || type === 'hotspot';

export const isHotspot = ({ type, treatAsHotspot }: Network): boolean =>
  treatAsHotspot || type === 'hotspot';

export const isMobile = (network: Network): boolean =>
  network.type === 'cellular' || isHotspot(network);

export const limitsOnNetwork = ({ limits }: Setup, id: string): Limit[] =>
  limits.filter(({ scope, targetId }) => scope === 'network' && targetId === id);
