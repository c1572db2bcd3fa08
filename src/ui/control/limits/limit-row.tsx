import Smartphone from 'lucide-react-native/icons/smartphone';
import { limitStatusOf } from '../../../app/control/limits';
import { formatBytes } from '../../../model/quantities';
import type { Limit, Setup } from '../../../model/setup';
import { limitSubjectOf } from '../../../policy/compile/limits';
import { networkOf } from '../../../policy/networks';
import { profileNameOf } from '../../../policy/profiles';
import { ProgressBar } from '../../kit/bars';
import { Chip } from '../../kit/chip';
import { Inline } from '../../kit/layout';
import { Row } from '../../kit/row';
import { Text } from '../../kit/text';
import { useStack } from '../../navigation/routes';
import { facts } from '../../traffic/words';
import { networkLook } from '../networks/network-look';
import { appLook } from '../parts/app-options';
import { PausedChip } from '../parts/notices';
import { useSituation } from '../parts/situation';
import { comingDay } from '../parts/words';
import { describeAllowance } from './limit-look';

const STATES = {
  ok: { label: 'OK', tone: 'green' },
  warning: { label: 'Warning', tone: 'orange' },
  reached: { label: 'Reached', tone: 'red' },
  waiting: { label: 'Waiting', tone: 'gray' },
} as const;

function lookOf(setup: Setup, { scope, targetId }: Limit) {
  if (scope === 'app') return appLook(setup, targetId ?? '');
  const network = scope === 'network' && networkOf(setup, targetId);
  return network ? networkLook(network) : ({ icon: Smartphone, tone: 'gray' } as const);
}

export function LimitRow({ limit }: { limit: Limit }) {
  const stack = useStack();
  const situation = useSituation();
  const { setup, moment } = situation;
  const { kind, usedBytes, resetsOn } = limitStatusOf(situation, limit);
  const row = {
    ...lookOf(setup, limit),
    title: limitSubjectOf(setup, limit),
    onPress: () => stack.navigate('LimitEditor', { id: limit.id }),
  };
  const allowance = facts(
    describeAllowance(limit),
    limit.profileId && `Only in ${profileNameOf(setup, limit.profileId)}`,
  );
  if (kind === 'paused') return <Row {...row} subtitle={allowance} badge={<PausedChip />} />;
  return (
    <Row {...row} subtitle={`${formatBytes(usedBytes)} of ${allowance}`}>
      <ProgressBar label="Used" fraction={usedBytes / limit.capBytes} tone={STATES[kind].tone} />
      <Inline>
        <Chip {...STATES[kind]} />
        <Text variant="footnote" color="secondary">
          Resets {comingDay(resetsOn, moment.day)}
        </Text>
      </Inline>
    </Row>
  );
}
