import Activity from 'lucide-react-native/icons/activity';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { canFilter } from '../../app/filter-health';
import {
  type CompanyTotal,
  listCompanies,
  type Overview,
  overview,
} from '../../history/queries/dashboard';
import { LIVE, type Scope } from '../../history/scope';
import { countOf } from '../../model/quantities';
import { PauseNotices } from '../activity/pause';
import { Donut } from '../charts/donut';
import { ActiveProfileRow } from '../control/profiles/active-profile';
import { SourceSwitcher } from '../import/source-switcher';
import { HeaderButton } from '../kit/button';
import { categoryParts } from '../kit/categories';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import type { ScreenProps } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useAppState, useScope } from '../shell/app-context';
import { SafariRow } from '../shield/safari-row';
import { NoTraffic, useAwaitsReport } from '../traffic/no-traffic';
import { RangePicker, usePeriod, useRange } from '../traffic/range';
import { facts, heardFrom } from '../traffic/words';
import { BlockedToday, WouldBeBlocked } from './blocked-count';
import { CatchingUp } from './catching-up';
import { TopCompanies } from './companies';
import { News } from './news';
import { ProtectionRow } from './protection-row';
import { TierBadge } from './tier-badge';

interface Summary {
  scope: Scope;
  totals: Overview;
  companies: CompanyTotal[];
}

function Lead({ scope, totals, companies: [top] }: Summary) {
  const period = usePeriod(scope);
  return (
    <Headline
      title={
        top
          ? heardFrom(top.companyId, top.appCount, period)
          : `No known company heard from your apps ${period}`
      }
      detail={facts(
        countOf(totals.appCount, 'app'),
        countOf(totals.companyCount, 'company', 'companies'),
        countOf(totals.contacts, 'contact'),
      )}
    />
  );
}

/** Where no filter can run, Safari's blocker is all the protection there is. */
function ProtectionRows() {
  if (!useAppState(canFilter)) return <SafariRow />;
  return (
    <>
      <ProtectionRow />
      <ActiveProfileRow />
    </>
  );
}

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const [days, setDays] = useRange();
  const scope = useScope(days);
  const isLive = scope.source === LIVE;
  const awaitsReport = useAwaitsReport();
  const answer = useAnswer(
    ['dashboard', scope],
    async (history): Promise<Summary> => ({
      scope,
      totals: await overview(history, scope),
      companies: await listCompanies(history, scope),
    }),
  );
  const summary = answer.data?.totals.contacts ? answer.data : null;

  return (
    <Screen
      title="Dashboard"
      besideTitle={<TierBadge />}
      actions={
        <HeaderButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SourceSwitcher />
      <PauseNotices />
      <CatchingUp />
      {summary && <Lead {...summary} />}
      <Section>
        {!awaitsReport && (isLive ? <BlockedToday /> : <WouldBeBlocked scope={scope} />)}
        <ProtectionRows />
      </Section>
      {isLive && !awaitsReport && <RangePicker days={days} onChange={setDays} />}
      {summary ? (
        <>
          <Section padded>
            <Donut unit="contacts" parts={categoryParts(summary.totals.byCategory)} />
          </Section>
          <TopCompanies companies={summary.companies} days={days} />
        </>
      ) : (
        <NoTraffic scope={scope} answer={answer} />
      )}
      <News />
      <Section>
        <Row
          title="Activity"
          subtitle="What is blocked, and why"
          icon={Activity}
          tone="orange"
          onPress={() => navigation.navigate('Activity')}
        />
        <Row
          title="Reports"
          subtitle="Data by app, network and country"
          icon={ChartColumn}
          tone="indigo"
          onPress={() => navigation.navigate('Reports')}
        />
      </Section>
    </Screen>
  );
}
