import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { FREE_PROFILES, isNextProfilePaid } from '../../../policy/tiers';
import { HeaderButton, SmallButton } from '../../kit/button';
import { Chip } from '../../kit/chip';
import { ListScreen } from '../../kit/list-screen';
import { Row } from '../../kit/row';
import { useStack } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { PaidNotice, usePaid } from '../../shell/paid';
import { NotificationsNotice, PausedChip } from '../parts/notices';
import { ActiveProfileHeadline, BackToAutomatic } from './active-profile';
import { type ShownProfile, useProfiles } from './use-profiles';

const PRECEDENCE =
  'Tap a profile to edit it. One that you activate stays on until the network changes. After that the network’s profile applies, then a schedule’s, then Default.';

function ProfileRow({ id, name, summary, look, isActive, isPaused, activate }: ShownProfile) {
  const stack = useStack();
  const row = {
    ...look,
    title: name,
    subtitle: summary,
    onPress: () => stack.navigate('ProfileEditor', { id }),
  };
  if (isPaused) return <Row {...row} badge={<PausedChip />} />;
  if (isActive) return <Row {...row} badge={<Chip label="Active" tone="green" icon={Check} />} />;
  return (
    <Row
      {...row}
      accessory={
        <SmallButton label="Activate" spokenLabel={`Activate ${name}`} onPress={activate} />
      }
    />
  );
}

export function ProfilesScreen() {
  const stack = useStack();
  const profiles = useProfiles();
  const { ifUnlocked } = usePaid('profiles');
  const isNextPaid = useAppState(({ setup }) => isNextProfilePaid(setup));
  const openEditor = () => stack.navigate('ProfileEditor');
  const add = () => (isNextPaid ? ifUnlocked(openEditor) : openEditor());
  return (
    <ListScreen
      title="Profiles"
      actions={<HeaderButton icon={Plus} label="Add profile" onPress={add} />}
      header={
        <>
          <ActiveProfileHeadline />
          <BackToAutomatic />
        </>
      }
      sections={[{ items: profiles, footer: PRECEDENCE }]}
      keyOf={({ id }) => id}
      renderItem={(profile) => <ProfileRow {...profile} />}
      footer={
        <>
          {isNextPaid && (
            <PaidNotice
              feature="profiles"
              title={`The free version has ${FREE_PROFILES} profiles of your own`}
              message="Newer ones are kept, and resume with Pro."
            />
          )}
          <NotificationsNotice missed="the profile switches" />
        </>
      }
    />
  );
}
