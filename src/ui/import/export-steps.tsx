import Hourglass from 'lucide-react-native/icons/hourglass';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { Row } from '../kit/row';
import { Section } from '../kit/section';

export function ExportSteps() {
  return (
    <Section title="How to get an App Privacy Report">
      <Row
        icon={Settings}
        tone="gray"
        title="1. Turn it on in Settings"
        subtitle="Privacy & Security › App Privacy Report"
      />
      <Row
        icon={Hourglass}
        tone="orange"
        title="2. Use your apps for a while"
        subtitle="iOS records the last seven days."
      />
      <Row
        icon={Share}
        title="3. Share it with this app"
        subtitle="Tap Share on that page and choose Privacy Blocker, or save it to Files."
      />
    </Section>
  );
}
