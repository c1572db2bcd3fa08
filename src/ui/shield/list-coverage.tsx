import { activeLists, offeredLists } from '../../app/shield/lists';
import { type Coverage, percentOf } from '../../insights/coverage';
import { countOf, formatCount } from '../../model/quantities';
import { LIST_NAMES, type ListId } from '../../model/tracker-list';
import { ProgressBar } from '../kit/bars';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useOpenTab } from '../navigation/routes';
import { useApp, useAppState } from '../shell/app-context';

export const NO_VALUE = '—';

function CoverageRow({ id, coverage }: { id: ListId; coverage: Coverage }) {
  const isActive = useAppState((state) => activeLists(state).includes(id));
  const { trackerContacts, lists } = coverage;
  const title = LIST_NAMES[id];
  const list = lists[id];
  if (!list) return <Row title={title} value="Not downloaded" />;
  const percent = percentOf(list.caught, trackerContacts);
  if (percent === null) return <Row title={title} value={NO_VALUE} />;
  const gain = list.added > 0 ? `catch ${formatCount(list.added)} more` : 'add nothing';
  const subtitle = isActive
    ? `On · ${formatCount(list.caught)} of ${countOf(trackerContacts, 'contact')}`
    : `Off · turning it on would ${gain}`;
  return (
    <Row title={title} subtitle={subtitle} value={`${percent}%`}>
      <ProgressBar
        label={`${title} coverage`}
        fraction={percent / 100}
        tone={isActive ? 'green' : 'gray'}
      />
    </Row>
  );
}

export function ListCoverage({ coverage }: { coverage: Coverage }) {
  const app = useApp();
  const openTab = useOpenTab();
  return (
    <Section
      title="Caught by each list"
      action={{ label: 'Choose lists', onPress: () => openTab('Shield') }}
      footer="Only trackers that a list on this iPhone knows can be counted. The more lists you download, the stricter the test."
    >
      {offeredLists(app).map((id) => (
        <CoverageRow key={id} id={id} coverage={coverage} />
      ))}
    </Section>
  );
}
