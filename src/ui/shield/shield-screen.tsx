import Ban from 'lucide-react-native/icons/ban';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import SearchCheck from 'lucide-react-native/icons/search-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { canFilter } from '../../app/filter-health';
import { activeLists } from '../../app/shield/lists';
import type { AppState } from '../../app/state';
import { formatCount } from '../../model/quantities';
import { PauseNotices, PauseRow } from '../activity/pause';
import { IconTile } from '../kit/avatar';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { SafariRow } from './safari-row';
import { TrackerLists } from './tracker-lists';

function summaryOf(state: AppState) {
  const { health, install, lists } = state;
  // Lists overlap, so the longest is what can be said for certain.
  const counts = activeLists(state).flatMap((id) => lists[id]?.index.count ?? []);
  const inactive = (title: string, detail: string) => ({ title, detail, isBlocking: false });
  if (counts.length === 0) {
    return inactive('No list is blocking', 'Turn one on to block trackers in every app.');
  }
  if (health.kind !== 'running' && health.kind !== 'checking') {
    return inactive('Apps are not filtered', 'The Safari blocker can still use your lists.');
  }
  if (install.overrides.pauses.some(({ appId }) => appId === null)) {
    return inactive('The lists are paused', 'Your own blocks still hold.');
  }
  const count = formatCount(Math.max(...counts));
  const hasCommunityList = activeLists(state).some((id) => id in state.downloads.copies);
  return {
    title: `Blocking ${count}${hasCommunityList && counts.length > 1 ? '+' : ''} trackers`,
    detail: 'In all apps, even with this one closed.',
    isBlocking: true,
  };
}

function Summary() {
  const { isBlocking, ...words } = useAppState(summaryOf);
  const icon = isBlocking ? ShieldCheck : ShieldOff;
  return (
    <Headline
      {...words}
      leading={<IconTile icon={icon} tone={isBlocking ? 'green' : 'gray'} size={48} />}
    />
  );
}

const countOrNone = (count: number) => (count > 0 ? formatCount(count) : 'None');

export function ShieldScreen() {
  const stack = useStack();
  const hasFilter = useAppState(canFilter);
  const { domainBlocks, companyBlocks, allowlist } = useAppState(({ setup }) => setup);
  return (
    <Screen title="Shield">
      <Summary />
      <PauseNotices />
      {!hasFilter && (
        <Section>
          <SafariRow />
        </Section>
      )}
      <TrackerLists />
      {hasFilter && (
        <Section>
          <PauseRow />
        </Section>
      )}
      <Section title="Domains">
        <Row
          icon={Ban}
          tone="red"
          title="Domain Blocks"
          value={countOrNone(domainBlocks.length + companyBlocks.length)}
          onPress={() => stack.navigate('DomainBlocks')}
        />
        <Row
          icon={Check}
          tone="green"
          title="Allowlist"
          value={countOrNone(allowlist.length)}
          onPress={() => stack.navigate('Allowlist')}
        />
        <Row
          icon={LifeBuoy}
          tone="orange"
          title="Needed Domains"
          onPress={() => stack.navigate('NeededDomains')}
        />
        <Row
          icon={SearchCheck}
          title="Check a Domain"
          onPress={() => stack.navigate('CheckDomain')}
        />
      </Section>
      <Section title="Browsing and reports">
        {hasFilter && <SafariRow />}
        <Row
          icon={Globe}
          tone="indigo"
          title="Browser Report"
          onPress={() => stack.navigate('BrowserReport')}
        />
        <Row
          icon={ChartBar}
          tone="teal"
          title="Protection Report"
          onPress={() => stack.navigate('ProtectionReport')}
        />
      </Section>
    </Screen>
  );
}
