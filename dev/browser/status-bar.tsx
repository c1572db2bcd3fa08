import { format } from 'date-fns/format';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Cable from 'lucide-react-native/icons/cable';
import Link from 'lucide-react-native/icons/link';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { usePhoneState, usePhoneTime } from './device-context';

const NETWORK_ICONS = { wifi: Wifi, cellular: Signal, hotspot: Link, ethernet: Cable };

/** The simulated phone's time and network, and its home indicator. */
export function StatusBar() {
  const { network, isOffline, uses24HourClock } = usePhoneState();
  const NetworkIcon = isOffline ? Plane : NETWORK_ICONS[network.type];
  return (
    <div aria-hidden>
      <div className="status-bar">
        {format(usePhoneTime(), uses24HourClock ? 'HH:mm' : 'h:mm')}
        <div className="island" />
        <div className="signals">
          <NetworkIcon size={18} strokeWidth={2.5} />
          <BatteryFull size={24} />
        </div>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
