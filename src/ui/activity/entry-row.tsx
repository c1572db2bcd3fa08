import type { Entry } from '../../app/fixing/activity';
import { destinationLabel } from '../../history/destination';
import { explain } from '../../insights/explain';
import { countOf } from '../../model/quantities';
import { appNameOf } from '../../policy/apps';
import { ruleId } from '../../policy/rule-id';
import { Avatar } from '../kit/avatar';
import { CategoryChip, Chip } from '../kit/chip';
import { Inline } from '../kit/layout';
import { Row } from '../kit/row';
import { useAppState } from '../shell/app-context';
import { useTimeOf } from '../shell/times';
import { facts } from '../traffic/words';
import { lookOf } from './verdict-look';

interface EntryRowProps {
  entry: Entry;
  isLive: boolean;
  onPress(): void;
}

export function EntryRow({ entry, isLive, onPress }: EntryRowProps) {
  const timeOf = useTimeOf();
  const setup = useAppState((state) => state.setup);
  const { appId, startedAt, count, category, blocked, rule } = entry;
  const appName = appNameOf(setup, appId);
  const { icon, was, wouldBe } = lookOf(entry);
  // The category says "First-party" already.
  const namesRule = rule !== null && rule !== ruleId('firstParty');
  return (
    <Row
      leading={<Avatar name={appName} />}
      dense
      title={destinationLabel(entry)}
      subtitle={facts(appName, timeOf(startedAt), count > 1 && countOf(count, 'time'))}
      onPress={onPress}
    >
      <Inline gap="xs">
        <Chip
          icon={icon}
          tone={blocked ? 'red' : 'gray'}
          label={facts(isLive ? was : wouldBe, namesRule && explain(setup, appId, entry).label)}
        />
        {category !== 'unknown' && <CategoryChip category={category} />}
      </Inline>
    </Row>
  );
}
