import { enableFilter } from '../../app/onboarding';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { useToast } from '../kit/toast';
import { type ScreenProps, useOpenTab } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';
import { CannotFilterPitch } from './pitches';

export function CannotFilterScreen({ navigation }: ScreenProps<'CannotFilter'>) {
  const app = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  const openTab = useOpenTab();
  async function tryAgain() {
    if ((await enableFilter(app)) === 'unsupported') toast('This phone still cannot filter');
    else navigation.goBack();
  }
  return (
    <Screen title="Filtering">
      <CannotFilterPitch />
      <Section>
        <Row
          title="Import an App Privacy Report"
          onPress={() => navigation.navigate('ImportReport')}
        />
        <Row title="Set up the Safari blocker" onPress={() => openTab('Shield')} />
        <Row title="Try filtering again" kind="action" onPress={() => attempt(tryAgain)} />
      </Section>
    </Screen>
  );
}
