import Activity from 'lucide-react-native/icons/activity';
import Globe from 'lucide-react-native/icons/globe';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState } from 'react';
import { appDetailOf } from '../../app/monitor/app-detail';
import type { AppTotal } from '../../history/queries/apps';
import type { AppDestination } from '../../history/queries/destinations';
import type { Scope } from '../../history/scope';
import { isTrackerCategory } from '../../model/category';
import { countOf } from '../../model/quantities';
import { PauseNotices, PauseRow } from '../activity/pause';
import { Avatar } from '../kit/avatar';
import { HeaderButton } from '../kit/button';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { type ScreenProps, useStack } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { destinationKey, useAppName } from '../traffic/rows';
import { useSteadyOrder } from '../traffic/steady-order';
import { describeCounts } from '../traffic/words';
import { DomainRow } from './domain-row';
import { EditAppSheet } from './edit-app-sheet';
import { GradeCard } from './grade-card';
import { InternetToggle, useHasInternet } from './internet-toggle';

const DOMAINS = {
  title: 'Domains · switch on to block',
  footer: 'A switch affects only this app, and covers the domain’s subdomains too.',
};

/** Counted from the rows on show, so that the two always agree. */
function describeDomains(destinations: readonly AppDestination[]): string {
  const trackers = destinations.filter(({ category }) => isTrackerCategory(category)).length;
  const others = destinations.length - trackers;
  if (trackers === 0) return 'no trackers';
  const counted = countOf(trackers, 'tracker');
  return others > 0 ? `${counted} and ${countOf(others, 'other domain')}` : counted;
}

interface LeadProps {
  total: AppTotal;
  destinations: readonly AppDestination[];
  scope: Scope;
}

function Lead({ total, destinations, scope }: LeadProps) {
  const name = useAppName(total.appId);
  const period = usePeriod(scope);
  return (
    <Headline
      title={`Contacted ${describeDomains(destinations)}`}
      detail={`${describeCounts(total)}\n${period}`}
      leading={<Avatar name={name} size={56} />}
    />
  );
}

function Controls({ appId }: { appId: string }) {
  const stack = useStack();
  const hasInternet = useHasInternet(appId);
  return (
    <Section>
      <Row
        title="Internet"
        subtitle={hasInternet ? 'The app may connect' : 'Off. Open connections finish.'}
        icon={Globe}
        accessory={<InternetToggle appId={appId} />}
      />
      <Row
        title="Activity"
        icon={Activity}
        tone="orange"
        onPress={() => stack.navigate('Activity', { appId })}
      />
      <PauseRow appId={appId} />
      <Row
        title="This app isn’t working"
        icon={Wrench}
        tone="gray"
        onPress={() => stack.navigate('Repair', { appId })}
      />
    </Section>
  );
}

export function AppScreen({ route }: ScreenProps<'AppDetail'>) {
  const { appId } = route.params;
  const scope = useScope();
  const name = useAppName(appId);
  const [isEditing, setIsEditing] = useState(false);
  const answer = useAnswer(['app', appId, scope], (_, app) => appDetailOf(app, scope, appId));
  const { data } = answer;
  const { items, sortButton } = useSteadyOrder(data?.destinations, destinationKey, answer);

  const header = !answer.isPending && (
    <>
      <PauseNotices appId={appId} />
      {data?.total && <Lead total={data.total} destinations={items} scope={scope} />}
      {data?.total && <GradeCard grades={data.grades} />}
      <Controls appId={appId} />
    </>
  );
  const sections = useMemo(() => [{ ...DOMAINS, items }], [items]);
  return (
    <>
      <ListScreen
        title={name}
        actions={
          <>
            {sortButton}
            <HeaderButton label="Edit" onPress={() => setIsEditing(true)} />
          </>
        }
        header={header}
        sections={sections}
        keyOf={destinationKey}
        renderItem={(destination) => <DomainRow appId={appId} destination={destination} />}
        empty={<NoTraffic scope={scope} answer={answer} />}
      />
      {isEditing && <EditAppSheet appId={appId} onClose={() => setIsEditing(false)} />}
    </>
  );
}
