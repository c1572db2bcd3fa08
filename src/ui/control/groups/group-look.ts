import type { LucideIcon } from 'lucide-react-native';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Layers from 'lucide-react-native/icons/layers';
import Play from 'lucide-react-native/icons/play';
import UsersRound from 'lucide-react-native/icons/users-round';
import { countOf } from '../../../model/quantities';
import type { Group } from '../../../model/setup';
import type { Tone } from '../../theme';
import { facts } from '../../traffic/words';

export const GROUP_LOOK = { icon: Layers, tone: 'teal' } as const;

const READY_MADE_LOOKS = new Map<string, { icon: LucideIcon; tone: Tone }>([
  ['social', { icon: UsersRound, tone: 'pink' }],
  ['video', { icon: Play, tone: 'purple' }],
  ['games', { icon: Gamepad2, tone: 'green' }],
]);

export const groupLook = ({ id }: Group) => READY_MADE_LOOKS.get(id) ?? GROUP_LOOK;

export const describeGroup = ({ domains, appIds }: Group): string =>
  facts(
    domains.length > 0 && countOf(domains.length, 'domain'),
    appIds.length > 0 && countOf(appIds.length, 'app'),
  ) || 'Empty';
