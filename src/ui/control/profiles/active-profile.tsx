import { returnToAutomatic } from '../../../app/control/profiles';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { useStack } from '../../navigation/routes';
import { useAttempt } from '../../shell/actions';
import { useApp } from '../../shell/app-context';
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
        subtitle="The profile that you chose stands over networks and schedules."
        onPress={() => attempt(() => returnToAutomatic(app))}
      />
    </Section>
  );
}
