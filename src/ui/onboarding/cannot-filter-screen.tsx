import Compass from 'lucide-react-native/icons/compass';
import FileSearch from 'lucide-react-native/icons/file-search';
import { enableFilter } from '../../app/onboarding';
import { ExportSteps } from '../import/export-steps';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { useToast } from '../kit/toast';
import type { ScreenProps } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';
import { CannotFilterPitch } from './pitches';

export function CannotFilterScreen({ navigation }: ScreenProps<'CannotFilter'>) {
  const app = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  async function tryAgain() {
    if ((await enableFilter(app)) === 'unsupported') toast('This phone still cannot filter');
    else navigation.goBack();
  }
  return (
    <Screen title="Filtering">
      <CannotFilterPitch />
      <Section>
        <Row
          icon={FileSearch}
          title="Import an App Privacy Report"
          onPress={() => navigation.navigate('ImportReport')}
        />
        <Row
          icon={Compass}
          tone="green"
          title="Block trackers in Safari"
          subtitle="It works on every iPhone"
          onPress={() => navigation.navigate('SafariBlocker')}
        />
      </Section>
      <ExportSteps />
      <Section>
        <Row title="Try filtering again" kind="action" onPress={() => attempt(tryAgain)} />
      </Section>
    </Screen>
  );
}
