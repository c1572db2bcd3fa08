import { type Entry, questionAbout } from '../../app/fixing/activity';
import { verdictNow } from '../../app/fixing/verdicts';
import { destinationLabel, UNKNOWN_PLACE } from '../../history/destination';
import { explain } from '../../insights/explain';
import { formatBytes, formatCount } from '../../model/quantities';
import { momentOf } from '../../model/time';
import { networkLabelOf } from '../../policy/networks';
import { Avatar } from '../kit/avatar';
import { CATEGORY_NAMES } from '../kit/categories';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Sheet } from '../kit/sheet';
import { placeNameOf } from '../map/places';
import { useApp, useAppState } from '../shell/app-context';
import { useTimeOf } from '../shell/times';
import { useAppName } from '../traffic/rows';
import { companyNameOf, dayNameOf } from '../traffic/words';
import { Remedies } from './remedies';
import { lookOf } from './verdict-look';

interface EntryProps {
  entry: Entry;
  isLive: boolean;
}

function Verdicts({ entry, isLive }: EntryProps) {
  const setup = useAppState((state) => state.setup);
  const now = useAppState((state) => verdictNow(state, questionAbout(entry)));
  const { sentence, isGone } = explain(setup, entry.appId, entry);
  const [thenLook, nowLook] = [lookOf(entry), lookOf(now)];
  return (
    <Section>
      <Row
        icon={thenLook.icon}
        tone={thenLook.tone}
        title={isLive ? thenLook.was : thenLook.wouldBe}
        subtitle={isGone ? `${sentence} That rule has since been removed.` : sentence}
      />
      {(now.blocked !== entry.blocked || (now.blocked && now.rule !== entry.rule)) && (
        <Row
          icon={nowLook.icon}
          tone={nowLook.tone}
          title={`${nowLook.wouldBe} now`}
          subtitle={explain(setup, entry.appId, now).sentence}
        />
      )}
    </Section>
  );
}

function Facts({ entry, isLive }: EntryProps) {
  const { clock } = useApp().ports;
  const timeOf = useTimeOf();
  const { setup, today } = useAppState(({ setup, moment }) => ({ setup, today: moment.day }));
  const { startedAt, place, networkId, bytes, count } = entry;
  const day = dayNameOf(momentOf(clock, startedAt).day, today);
  const facts = {
    Category: CATEGORY_NAMES[entry.category],
    [isLive ? 'Connections' : 'Contacts']: formatCount(count),
    [count > 1 ? 'Latest' : 'Time']: `${day}, ${timeOf(startedAt)}`,
    Data: bytes ? formatBytes(bytes) : null,
    Network: networkId && networkLabelOf(setup, networkId),
    Place: place !== UNKNOWN_PLACE && placeNameOf(place),
    Address: entry.kind === 'host' && entry.ip,
  };
  return (
    <Section title="Details">
      {Object.entries(facts).map(([title, value]) =>
        value ? <Row key={title} title={title} value={value} /> : null,
      )}
    </Section>
  );
}

export function EntrySheet({ onClose, ...props }: EntryProps & { onClose(): void }) {
  const { entry, isLive } = props;
  const { appId, companyId, blocked } = entry;
  const appName = useAppName(appId);
  const verb = isLive && blocked ? 'tried to reach' : 'contacted';
  return (
    <Sheet title={isLive ? 'Connection' : 'Contact'} closeLabel="Close" onClose={onClose}>
      <Headline
        leading={<Avatar name={appName} size={48} />}
        title={companyId ? `${appName} ${verb} ${companyNameOf(companyId)}` : appName}
        detail={destinationLabel(entry)}
      />
      <Verdicts {...props} />
      <Remedies question={questionAbout(entry)} onLeave={onClose} />
      <Facts {...props} />
    </Sheet>
  );
}
