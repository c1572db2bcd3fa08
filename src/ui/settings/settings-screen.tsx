import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import Hand from 'lucide-react-native/icons/hand';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { trialLeftOf } from '../../app/account/trial-left';
import type { AppState } from '../../app/state';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import type { ScreenProps } from '../navigation/routes';
import { useApp, useAppState } from '../shell/app-context';
import { ProTile } from './pro-tile';
import { RetentionRow } from './retention-screen';
import { WipeSection } from './wipe-section';

function describeTier(state: AppState) {
  const left = trialLeftOf(state);
  if (left) return { title: 'Pro trial', subtitle: `${left} left. Unlock Pro to keep it all.` };
  return state.tier.kind === 'pro'
    ? { title: 'Privacy Blocker Pro', subtitle: 'Everything is unlocked.' }
    : { title: 'Unlock Pro', subtitle: 'Every tracker list, grades, schedules and more.' };
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion, feedbackMailbox } = useApp().ports.config;
  return (
    <Screen title="Settings">
      <Section>
        <Row
          {...useAppState(describeTier)}
          leading={<ProTile size={48} />}
          onPress={() => navigation.navigate('Upgrade')}
        />
      </Section>
      <Section title="Your data" footer="History stays on this iPhone, and out of its backups.">
        <RetentionRow />
        <Row
          title="App Privacy Reports"
          icon={FileDown}
          tone="teal"
          onPress={() => navigation.navigate('ImportReport')}
        />
        <Row
          title="Back Up and Restore"
          icon={Archive}
          tone="green"
          onPress={() => navigation.navigate('Backup')}
        />
      </Section>
      <Section title="About" footer={`Privacy Blocker ${appVersion}`}>
        {feedbackMailbox && (
          <Row title="Send Feedback" icon={Mail} onPress={() => navigation.navigate('Feedback')} />
        )}
        <Row title="Privacy" icon={Hand} onPress={() => navigation.navigate('Privacy')} />
        <Row
          title="Licences"
          icon={ScrollText}
          tone="gray"
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
      <WipeSection />
    </Screen>
  );
}
