import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { addUp } from '../../app/monitor/add-up';
import { countWouldBeBlocked } from '../../app/monitor/would-block';
import { companyById } from '../../catalog/companies';
import { type AppTotal, companyApps } from '../../history/queries/apps';
import { companyDestinations, type SharedDestination } from '../../history/queries/destinations';
import { LIVE } from '../../history/scope';
import { countOf, formatCount } from '../../model/quantities';
import { Avatar } from '../kit/avatar';
import type { ListSection } from '../kit/grouped-list';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import { StatTile, StatTiles } from '../kit/stats';
import { Text } from '../kit/text';
import type { ScreenProps } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { SPACE } from '../theme';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { AppRow, DestinationRow, destinationKey } from '../traffic/rows';
import { useSteadyOrder } from '../traffic/steady-order';
import { companyNameOf, describeCounts, heardFrom } from '../traffic/words';
import { CompanyBlockControl } from './company-block';

/** A large company has hundreds of domains, which would bury its apps. */
const DOMAINS_AT_FIRST = 5;
const SHOW_ALL = 'show all';

type Line = SharedDestination | AppTotal | typeof SHOW_ALL;

function keyOf(line: Line): string {
  if (line === SHOW_ALL) return line;
  return 'appId' in line ? line.appId : destinationKey(line);
}

export function CompanyScreen({ route }: ScreenProps<'CompanyDetail'>) {
  const { companyId, days } = route.params;
  const scope = useScope(days);
  const period = usePeriod(scope);
  const isLive = scope.source === LIVE;
  const answer = useAnswer(['company', companyId, scope], async (history, app) => {
    const apps = await companyApps(history, scope, companyId);
    const { contacts, blocked } = addUp(apps);
    return {
      apps,
      domains: await companyDestinations(history, scope, companyId),
      contacts,
      blocked: isLive ? blocked : await countWouldBeBlocked(app, scope, companyId),
    };
  });
  const { data } = answer;
  const domains = useSteadyOrder<Line>(data?.domains, keyOf, answer);
  const apps = useSteadyOrder<Line>(data?.apps, keyOf, answer);
  const [showsAll, setShowsAll] = useState(false);
  const sections = useMemo((): ListSection<Line>[] => {
    const fits = showsAll || domains.items.length <= DOMAINS_AT_FIRST + 1;
    return [
      {
        title: 'Domains',
        items: fits ? domains.items : [...domains.items.slice(0, DOMAINS_AT_FIRST), SHOW_ALL],
      },
      { title: 'Apps that reach them', items: apps.items },
    ];
  }, [domains.items, apps.items, showsAll]);

  function renderLine(line: Line) {
    if (line === SHOW_ALL) {
      const title = `Show all ${countOf(domains.items.length, 'domain')}`;
      return <Row kind="action" title={title} onPress={() => setShowsAll(true)} />;
    }
    if ('appId' in line) return <AppRow appId={line.appId} subtitle={describeCounts(line)} />;
    return <DestinationRow destination={line} />;
  }

  const name = companyNameOf(companyId);
  const about = companyById(companyId)?.about;
  const header = data && (
    <>
      <Headline
        title={heardFrom(companyId, data.apps.length, period)}
        leading={<Avatar round name={name} size={56} />}
      />
      {about && (
        <Text variant="subhead" color="secondary" style={styles.about}>
          {about}
        </Text>
      )}
      <StatTiles>
        <StatTile
          label="Contacts"
          value={formatCount(data.contacts)}
          icon={ArrowLeftRight}
          tone="blue"
        />
        <StatTile
          label={isLive ? 'Blocked' : 'Would be blocked'}
          value={formatCount(data.blocked)}
          icon={Ban}
          tone="red"
        />
      </StatTiles>
      <CompanyBlockControl companyId={companyId} />
    </>
  );
  return (
    <ListScreen
      title={name}
      actions={domains.sortButton || apps.sortButton}
      header={header}
      sections={sections}
      keyOf={keyOf}
      renderItem={renderLine}
      empty={!data && <NoTraffic scope={scope} answer={answer} />}
    />
  );
}

const styles = StyleSheet.create({ about: { paddingHorizontal: SPACE.xs } });
