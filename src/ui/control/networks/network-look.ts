import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Link from 'lucide-react-native/icons/link';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Wifi from 'lucide-react-native/icons/wifi';
import type { NetworkStay } from '../../../filter/filter-state';
import { isNamed } from '../../../filter/network-stay';
import type { NetworkType } from '../../../model/network';
import type { Network, Setup } from '../../../model/setup';
import { isHotspot, isWifi, networkOf } from '../../../policy/networks';
import { facts } from '../../traffic/words';

export const NETWORK_LOOKS = {
  wifi: { icon: Wifi, tone: 'blue' },
  cellular: { icon: RadioTower, tone: 'green' },
  hotspot: { icon: Link, tone: 'teal' },
  ethernet: { icon: EthernetPort, tone: 'gray' },
} as const;

const TYPE_NAMES = {
  wifi: 'Wi-Fi',
  cellular: 'Cellular',
  hotspot: 'Hotspot',
  ethernet: 'Ethernet',
};

const typeOf = (network: Network): NetworkType => (isHotspot(network) ? 'hotspot' : network.type);

export const networkLook = (network: Network) => NETWORK_LOOKS[typeOf(network)];

/** The label of a network without a name says its type already. */
export const describeNetwork = (network: Network, isCurrent: boolean): string =>
  facts(
    (isNamed(network) || network.treatAsHotspot) && TYPE_NAMES[typeOf(network)],
    isWifi(network) && !isNamed(network) && 'Any Wi-Fi that iOS does not name',
    isCurrent && 'Current',
  );

/** "Home", or just "Wi-Fi". */
export const nameStay = (setup: Setup, stay: NetworkStay): string =>
  (isNamed(stay) && networkOf(setup, stay.id)?.label) || TYPE_NAMES[stay.type];
