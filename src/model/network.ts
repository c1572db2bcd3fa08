import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { encodeText } from './text';

export const NETWORK_TYPES = ['wifi', 'cellular', 'hotspot', 'ethernet'] as const;
export type NetworkType = (typeof NETWORK_TYPES)[number];

/** The network that the phone is on when only its type is known. */
export const UNNAMED_NETWORKS = {
  wifi: { id: 'unnamed-wifi', label: 'Wi-Fi, name unknown' },
  hotspot: { id: 'unnamed-hotspot', label: 'Hotspot, name unknown' },
  cellular: { id: 'cellular', label: 'Cellular' },
  ethernet: { id: 'ethernet', label: 'Ethernet' },
} as const satisfies Record<NetworkType, { id: string; label: string }>;

export const wifiNetworkId = (ssid: string): string =>
  bytesToHex(sha256(encodeText(ssid))).slice(0, 16);
