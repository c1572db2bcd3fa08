import { MAX_NAME_LENGTH, MAX_RECORDS, type Network } from '../../model/setup';
import type { Edit } from './edit';

/** Adds a network that the phone has joined. It never fails, since the user did not ask for it. */
export const rememberNetwork =
  ({ id, label, type }: Pick<Network, 'id' | 'label' | 'type'>): Edit =>
  (setup) => {
    if (setup.networks.length >= MAX_RECORDS) return setup;
    const name = label.slice(0, MAX_NAME_LENGTH).trim() || 'Wi-Fi';
    const network = { id, label: name, type, treatAsHotspot: false, profileId: null };
    return { ...setup, networks: [...setup.networks, network] };
  };
