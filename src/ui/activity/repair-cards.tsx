import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Timer from 'lucide-react-native/icons/timer';
import { explain } from '../../insights/explain';
import type { Suspect } from '../../insights/repair';
import { countOf } from '../../model/quantities';
import { MINUTE } from '../../model/time';
import { appNameOf } from '../../policy/apps';
import { changeApp } from '../../policy/edits/apps';
import { ruleId } from '../../policy/rule-id';
import { Button, SmallButton } from '../kit/button';
import { CategoryChip, Chip } from '../kit/chip';
import { Inline } from '../kit/layout';
import { Row } from '../kit/row';
import { Padded, Section } from '../kit/section';
import { useEdit } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { useTimeOf } from '../shell/times';
import { facts } from '../traffic/words';
import { useRuleLink } from './use-rule-link';
import { lookOf } from './verdict-look';

export function ObstacleCard({ appId, rule }: { appId: string; rule: string }) {
  const setup = useAppState((state) => state.setup);
  const edit = useEdit();
  const link = useRuleLink(rule, appId);
  const verdict = { blocked: true, rule };
  const { icon, tone } = lookOf(verdict);
  const { label, sentence } = explain(setup, appId, verdict);
  const reconnect = {
    label: 'Turn Internet on',
    onPress: () =>
      edit(
        changeApp(appId, { internetBlocked: false }),
        `Internet is on for ${appNameOf(setup, appId)}`,
      ),
  };
  const action = rule === ruleId('appBlock') ? reconnect : link;
  return (
    <Section>
      <Row icon={icon} tone={tone} title={label} subtitle={sentence} />
      <Padded>{action && <Button {...action} />}</Padded>
    </Section>
  );
}

interface SuspectRowProps {
  suspect: Suspect;
  wasTried?: boolean;
  onTry?(): void;
}

export function SuspectRow({ suspect, wasTried, onTry }: SuspectRowProps) {
  const { clock } = useApp().ports;
  const { destination, tries, lastAt, reasons, category } = suspect;
  const age = clock.now() - lastAt;
  const when = age < MINUTE ? 'just now' : `${formatDistanceStrict(0, age)} ago`;
  const blocks = facts(`Blocked ${when}`, tries > 1 && countOf(tries, 'time'));
  return (
    <Row
      dense
      title={destination}
      subtitle={[blocks, ...(onTry ? reasons.slice(0, 1) : reasons)].join('\n')}
      accessory={
        onTry && <SmallButton label="Try" spokenLabel={`Try ${destination}`} onPress={onTry} />
      }
    >
      <Inline gap="xs">
        <CategoryChip category={category} />
        {wasTried && <Chip label="Did not help" />}
      </Inline>
    </Row>
  );
}

interface TrialCardProps {
  domain: string;
  until: number;
  hasNext: boolean;
  onKeep(): void;
  onNext(): void;
  onStop(): void;
}

export function TrialCard({ domain, until, hasNext, onKeep, onNext, onStop }: TrialCardProps) {
  const timeOf = useTimeOf();
  return (
    <Section>
      <Row
        icon={Timer}
        tone="orange"
        dense
        title={domain}
        subtitle={`Allowed until ${timeOf(until)}`}
        accessory={<SmallButton label="Stop" tone="gray" onPress={onStop} />}
      />
      <Padded>
        <Button label="It works now: keep allowed" onPress={onKeep} />
        <Button
          label={hasNext ? 'Still broken: try the next' : 'Still broken'}
          variant="tinted"
          onPress={onNext}
        />
      </Padded>
    </Section>
  );
}
