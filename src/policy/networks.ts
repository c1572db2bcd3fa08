import { NETWORK_TYPES, UNNAMED_NETWORKS } from '../model/network';
import type { Setup } from '../model/setup';

export const networkLabelOf = ({ networks }: Pick<Setup, 'networks'>, id: string | null): string =>
  [...networks, ...NETWORK_TYPES.map((type) => UNNAMED_NETWORKS[type])].find(
    (network) => network.id === id,
  )?.label ?? 'Unknown network';
