import { returnToAutomatic } from '../../../app/control/profiles';
import { DEFAULT_PROFILE_ID, TRAVEL_PROFILE_ID } from '../../../model/setup';
import { blocksNothing, profileOf } from '../../../policy/profiles';
import { Notice } from '../../kit/notice';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { useStack } from '../../navigation/routes';
import { useAttempt } from '../../shell/actions';
import { useApp, useAppState } from '../../shell/app-context';
import { RuleHeadline } from '../parts/rule-headline';
import { useActiveProfile } from './profile-look';

export function ActiveProfileRow() {
  const stack = useStack();
  const { title, why, look } = useActiveProfile();
  return <Row {...look} title={title} subtitle={why} onPress={() => stack.navigate('Profiles')} />;
}

export function ActiveProfileHeadline() {
  const { title, why } = useActiveProfile();
  return <RuleHeadline rules="Profiles" title={title} detail={`${why}.`} />;
}

/** Travel starts empty, and nobody should switch to it and think that data is being saved. */
export function EmptyProfileNotice() {
  const stack = useStack();
  const { id } = useActiveProfile();
  const setup = useAppState((state) => state.setup);
  const profile = profileOf(setup, id);
  if (id === DEFAULT_PROFILE_ID || !profile || !blocksNothing(setup, profile)) return null;
  const setUp = () =>
    id === TRAVEL_PROFILE_ID
      ? stack.navigate('TravelSetup')
      : stack.navigate('ProfileEditor', { id });
  return (
    <Notice
      kind="warning"
      title="This profile blocks nothing yet"
      action={{ label: 'Set it up', onPress: setUp }}
    />
  );
}

/** Shown while a manual choice stands over networks and schedules. */
export function BackToAutomatic() {
  const app = useApp();
  const attempt = useAttempt();
  if (!useActiveProfile().isManual) return null;
  return (
    <Section>
      <Row
        kind="action"
        title="Back to automatic"
        subtitle="Let networks and schedules choose the profile"
        onPress={() => attempt(() => returnToAutomatic(app))}
      />
    </Section>
  );
}
