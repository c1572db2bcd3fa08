import Plus from 'lucide-react-native/icons/plus';
import { limitStatusOf } from '../../../app/control/limits';
import { nameSome } from '../../../model/quantities';
import { limitSubjectOf, WARNING_PERCENT } from '../../../policy/compile/limits';
import { isPaidLimit } from '../../../policy/tiers';
import { HeaderButton } from '../../kit/button';
import { ListScreen } from '../../kit/list-screen';
import { EmptyState } from '../../kit/states';
import { useStack } from '../../navigation/routes';
import { PaidNotice } from '../../shell/paid';
import { NotificationsNotice } from '../parts/notices';
import { RuleHeadline } from '../parts/rule-headline';
import { type Situation, useSituation } from '../parts/situation';
import { LIMIT_LOOK } from './limit-look';
import { LimitRow } from './limit-row';

const HOW_IT_WORKS = `You are warned at ${WARNING_PERCENT}%. At the cap, connections are held until the period resets, at midnight.`;

function headlineOf(situation: Situation) {
  const { setup } = situation;
  const kinds = setup.limits.map((limit) => limitStatusOf(situation, limit).kind);
  const subjectsIn = (kind: string) => {
    const limits = setup.limits.filter((_, position) => kinds[position] === kind);
    return nameSome([...new Set(limits.map((limit) => limitSubjectOf(setup, limit)))]);
  };
  if (kinds.includes('reached')) {
    const detail = 'Raise or delete a limit to let its traffic through at once.';
    return { title: `${subjectsIn('reached')} reached the cap`, detail };
  }
  if (kinds.includes('warning'))
    return { title: `${subjectsIn('warning')} will soon reach the cap` };
  return { title: kinds.includes('ok') ? 'You are within your limits' : 'No limit applies now' };
}

export function LimitsScreen() {
  const stack = useStack();
  const situation = useSituation();
  const { limits } = situation.setup;
  const add = () => stack.navigate('LimitEditor');
  return (
    <ListScreen
      title="Limits"
      actions={<HeaderButton icon={Plus} label="Add limit" onPress={add} />}
      header={
        limits.length > 0 && (
          <>
            <RuleHeadline rules="Limits" {...headlineOf(situation)} />
            {limits.some(isPaidLimit) && (
              <PaidNotice
                feature="networkLimits"
                title="Limits on a network are part of Pro"
                message="Yours are kept, and resume when you unlock it."
              />
            )}
            <NotificationsNotice missed="a limit is near or reached" />
          </>
        )
      }
      sections={[{ items: limits, footer: HOW_IT_WORKS }]}
      keyOf={({ id }) => id}
      renderItem={(limit) => <LimitRow limit={limit} />}
      empty={
        <EmptyState
          icon={LIMIT_LOOK.icon}
          title="No limits"
          message="Cap the data of an app, a network or the whole iPhone, per day, week or month."
          action={{ label: 'Set a limit', onPress: add }}
        />
      }
    />
  );
}
