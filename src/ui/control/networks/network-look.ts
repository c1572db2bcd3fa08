import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Link from 'lucide-react-native/icons/link';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Wifi from 'lucide-react-native/icons/wifi';
import type { NetworkType } from '../../../model/network';
import type { Network } from '../../../model/setup';
import { isHotspot } from '../../../policy/networks';
import { facts } from '../../traffic/words';

export const NETWORK_LOOKS = {
  wifi: { icon: Wifi, tone: 'blue' },
  cellular: { icon: RadioTower, tone: 'green' },
  hotspot: { icon: Link, tone: 'teal' },
  ethernet: { icon: EthernetPort, tone: 'gray' },
} as const;

const TYPE_NAMES = {
  wifi: 'Wi-Fi',
  cellular: 'Mobile data',
  hotspot: 'Hotspot',
  ethernet: 'Wired',
};

const typeOf = (network: Network): NetworkType => (isHotspot(network) ? 'hotspot' : network.type);

export const networkLook = (network: Network) => NETWORK_LOOKS[typeOf(network)];

export const describeNetwork = (network: Network, isCurrent: boolean): string =>
  facts(TYPE_NAMES[typeOf(network)], isCurrent && 'Current network');
