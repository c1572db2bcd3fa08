import { wifiNetworkId } from '../../model/network';
import type { Network } from '../../model/setup';
import { limitsOnNetwork } from '../networks';
import { type Edit, withoutRecord } from './edit';

/** Adds a Wi-Fi network ahead of joining it, so that its profile is ready. */
export const addWifiNetwork =
  (ssid: string): Edit =>
  (setup) => ({
    ...setup,
    networks: [
      ...setup.networks,
      {
        id: wifiNetworkId(ssid),
        label: ssid,
        type: 'wifi',
        treatAsHotspot: false,
        profileId: null,
      },
    ],
  });

export const changeNetwork =
  (id: string, change: Partial<Omit<Network, 'id' | 'type'>>): Edit =>
  (setup) => ({
    ...setup,
    networks: setup.networks.map((network) =>
      network.id === id ? { ...network, ...change } : network,
    ),
  });

export const setHotspotProfile =
  (hotspotProfileId: string | null): Edit =>
  (setup) => ({ ...setup, hotspotProfileId });

export const forgetNetwork =
  (id: string): Edit =>
  (setup) => {
    const itsLimits = limitsOnNetwork(setup, id);
    return {
      ...setup,
      networks: withoutRecord(setup.networks, id),
      limits: setup.limits.filter((limit) => !itsLimits.includes(limit)),
    };
  };
