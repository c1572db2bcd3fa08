import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState } from 'react';
import { canFilter } from '../../app/filter-health';
import {
  type AppOrder,
  type ListedApp,
  listedApps,
  searchApps,
  sortApps,
} from '../../app/monitor/app-list';
import { LIVE, type Scope } from '../../history/scope';
import { countOf, formatBytes, formatCount } from '../../model/quantities';
import { GradeBadge } from '../kit/avatar';
import { Headline } from '../kit/headline';
import { Column } from '../kit/layout';
import { ListScreen } from '../kit/list-screen';
import type { Option } from '../kit/picker';
import { SearchField } from '../kit/search-field';
import { Segmented } from '../kit/segmented';
import { EmptyState } from '../kit/states';
import { useTrailingValue } from '../kit/trailing-value';
import { useAnswer } from '../shell/answers';
import { useAppState, useScope } from '../shell/app-context';
import { usePaid } from '../shell/paid';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { AppRow } from '../traffic/rows';
import { useSteadyOrder } from '../traffic/steady-order';
import { facts } from '../traffic/words';
import { InternetToggle, useHasInternet } from './internet-toggle';

const idOf = ({ id }: ListedApp) => id;

const ordersFor = ({ source }: Scope): Option<AppOrder>[] => [
  { value: 'trackers', label: 'Trackers' },
  { value: 'grade', label: 'Grade' },
  { value: 'traffic', label: source === LIVE ? 'Data' : 'Contacts' },
  { value: 'name', label: 'Name' },
];

const ListedAppRow = memo(function ListedAppRow(app: ListedApp) {
  const { id, grade, trackerCount, contacts, bytes } = app;
  const hasInternet = useHasInternet(id);
  const hasFilter = useAppState(canFilter);
  const showsGrade = usePaid('grades').isUnlocked;
  return (
    <AppRow
      appId={id}
      subtitle={facts(
        hasInternet ? countOf(trackerCount, 'tracker') : 'Internet off',
        bytes === null ? countOf(contacts, 'contact') : formatBytes(bytes),
      )}
      badge={showsGrade && <GradeBadge grade={grade} />}
      accessory={hasFilter && <InternetToggle appId={id} />}
    />
  );
});

function Lead({ apps, scope }: { apps: readonly ListedApp[]; scope: Scope }) {
  const period = usePeriod(scope);
  const hint = useAppState(canFilter) ? ' The switch turns an app’s Internet on or off.' : '';
  const tracked = formatCount(apps.filter(({ trackerCount }) => trackerCount > 0).length);
  return (
    <Headline
      title={`${tracked} of ${countOf(apps.length, 'app')} contacted trackers`}
      detail={`Counted ${period}.${hint}`}
    />
  );
}

export function AppsScreen() {
  const scope = useScope();
  const grades = usePaid('grades');
  const [query, setQuery] = useState('');
  const [chosenOrder, setOrder] = useState<AppOrder>('trackers');
  const isLocked = (order: AppOrder) => order === 'grade' && !grades.isUnlocked;
  const order = isLocked(chosenOrder) ? 'trackers' : chosenOrder;

  const answer = useAnswer(['apps', scope], (_, app) => listedApps(app, scope));
  const { data } = answer;
  const ranked = useMemo(() => data && sortApps(data, order), [data, order]);
  const { items: apps, sortAgain, sortButton } = useSteadyOrder(ranked, idOf, answer);
  const sought = useTrailingValue(query);
  const sections = useMemo(() => [{ items: searchApps(apps, sought) }], [apps, sought]);

  function sortBy(chosen: AppOrder) {
    if (isLocked(chosen)) return grades.offerUpgrade();
    setOrder(chosen);
    sortAgain();
  }

  const header = apps.length > 0 && (
    <>
      <Lead apps={apps} scope={scope} />
      <Column>
        <SearchField label="Search apps" value={query} onChange={setQuery} />
        <Segmented label="Sort by" options={ordersFor(scope)} value={order} onChange={sortBy} />
      </Column>
    </>
  );
  return (
    <ListScreen
      title="Apps"
      actions={sortButton}
      header={header}
      sections={sections}
      keyOf={idOf}
      renderItem={(app) => <ListedAppRow {...app} />}
      empty={
        apps.length > 0 ? (
          <EmptyState
            icon={SearchX}
            title="No results"
            message="An app is listed once it has made a connection."
          />
        ) : (
          <NoTraffic scope={scope} answer={answer} />
        )
      }
    />
  );
}
