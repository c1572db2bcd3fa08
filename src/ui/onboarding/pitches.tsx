import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import FileSearch from 'lucide-react-native/icons/file-search';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ExportSteps } from '../import/export-steps';
import { Pitch, type Point } from './pitch';

const TRIAL: Point = {
  icon: Gift,
  tone: 'purple',
  title: 'Pro is free for 24 hours',
  text: 'Then grades, the longer lists, groups, schedules and network limits pause until you buy it. Nothing is charged automatically.',
};

const IMPORT: Point = {
  icon: FileSearch,
  tone: 'blue',
  title: 'Import your App Privacy Report',
  text: 'iOS can record who your apps talk to for a week. Open that report here to see companies and grades.',
};

const SAFARI: Point = {
  icon: Compass,
  tone: 'green',
  title: 'Block trackers in Safari',
  text: 'The Safari blocker works on every iPhone, and never sees the pages you visit.',
};

export const WelcomePitch = () => (
  <Pitch
    icon={ShieldCheck}
    tone="blue"
    title="Privacy Blocker"
    text="Know what your apps do online."
    points={[
      {
        icon: Eye,
        tone: 'blue',
        title: 'See who your apps talk to',
        text: 'Every company, domain and country, app by app.',
      },
      {
        icon: Hand,
        tone: 'orange',
        title: 'Silence any of them',
        text: 'The loudest trackers are blocked from the start.',
      },
      {
        icon: Lock,
        tone: 'green',
        title: 'It all stays on this iPhone',
        text: 'No account and no VPN. Your traffic is never read or uploaded.',
      },
    ]}
  />
);

export const GrantedPitch = () => (
  <Pitch
    icon={ShieldCheck}
    tone="green"
    title="Filtering is on"
    text="It keeps working when this app is closed."
    points={[
      {
        icon: Clock,
        tone: 'blue',
        title: 'Use your apps as usual',
        text: 'Their connections show up here as they happen.',
      },
      TRIAL,
    ]}
  />
);

export const RefusedPitch = () => (
  <Pitch
    icon={ShieldOff}
    tone="orange"
    title="Filtering is off"
    text="Without it, no app is measured or blocked. You can turn it on at any time."
    points={[IMPORT, SAFARI, TRIAL]}
  />
);

export const CannotFilterPitch = ({ inFull = false }) => (
  <Pitch
    icon={Smartphone}
    tone="gray"
    title="This phone cannot filter"
    text="iOS runs content filters only on supervised phones, children’s accounts and development builds. Imported reports and the Safari blocker work on all."
    points={inFull ? [SAFARI, TRIAL] : []}
  >
    {inFull && <ExportSteps />}
  </Pitch>
);
