import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { type Protection, protectionOf } from '../../app/monitor/protection';
import { Row, type RowProps } from '../kit/row';
import { useOpenTab } from '../navigation/routes';
import { useAppState } from '../shell/app-context';

// Each takes two short lines, so that nothing below moves when one gives way to another.
const LOOKS: Record<Protection, RowProps> = {
  protected: {
    title: 'Protected',
    subtitle: 'The filter is running on your rules',
    icon: ShieldCheck,
    tone: 'green',
  },
  checking: {
    title: 'Checking the filter…',
    subtitle: 'Waiting for it to confirm your rules',
    icon: ShieldEllipsis,
    tone: 'gray',
  },
  paused: {
    title: 'Protection is paused',
    subtitle: 'Trackers get through for now',
    icon: ShieldAlert,
    tone: 'orange',
  },
  noLists: {
    title: 'No tracker list is on',
    subtitle: 'Only your own blocks apply',
    icon: ShieldAlert,
    tone: 'orange',
  },
  off: {
    title: 'No protection in apps',
    subtitle: 'The filter is not running',
    icon: ShieldOff,
    tone: 'gray',
  },
};

export function ProtectionRow() {
  const openTab = useOpenTab();
  return <Row {...LOOKS[useAppState(protectionOf)]} onPress={() => openTab('Shield')} />;
}
