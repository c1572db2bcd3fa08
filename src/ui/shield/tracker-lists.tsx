import { format } from 'date-fns/format';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import { activeLists, offeredLists } from '../../app/shield/lists';
import { refreshLists, switchList } from '../../app/shield/refresh';
import type { AppState } from '../../app/state';
import { countOf } from '../../model/quantities';
import { wallClockDate } from '../../model/time';
import { isCommunityList, LIST_NAMES, type ListId } from '../../model/tracker-list';
import { isPaidList } from '../../policy/tiers';
import { ProgressBar } from '../kit/bars';
import { Chip } from '../kit/chip';
import { Notice } from '../kit/notice';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useToast } from '../kit/toast';
import { SwitchRow } from '../kit/toggle';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { usePaid } from '../shell/paid';
import { facts } from '../traffic/words';

const DESCRIPTIONS: Record<ListId, string> = {
  top50: 'The loudest trackers',
  full: 'All trackers this app knows',
  hagezi: 'Ads, trackers and scams',
  easyprivacy: 'Trackers on websites',
};

function statusOf({ setup, lists, downloads, listProgress }: AppState, id: ListId) {
  const isFetched = isCommunityList(id);
  return {
    isEnabled: setup.enabledLists.includes(id),
    count: lists[id]?.index.count,
    updatedAt: isFetched ? downloads.copies[id]?.fetchedAt : downloads.bundled?.installedAt,
    progress: isFetched ? listProgress[id] : undefined,
  };
}

function ListRow({ id }: { id: ListId }) {
  const app = useApp();
  const attempt = useAttempt();
  const { isUnlocked, offerUpgrade } = usePaid('lists');
  const { isEnabled, count, updatedAt, progress } = useAppState((state) => statusOf(state, id));
  const isLocked = isPaidList(id) && !isUnlocked;
  const pattern = isCommunityList(id) ? 'd MMM yyyy, HH:mm' : 'd MMM yyyy';
  const date = updatedAt ? format(wallClockDate(app.ports.clock, updatedAt), pattern) : null;
  const copy = count ? facts(countOf(count, 'domain'), date) : 'Not downloaded';
  const lock = isEnabled ? { label: 'Paused', icon: Pause } : { label: 'Pro', icon: Lock };
  return (
    <SwitchRow
      title={LIST_NAMES[id]}
      subtitle={`${DESCRIPTIONS[id]}\n${copy}`}
      value={isEnabled && !isLocked}
      onChange={(on) => (isLocked ? offerUpgrade() : attempt(() => switchList(app, id, on)))}
    >
      {isLocked && <Chip {...lock} />}
      {progress !== undefined && (
        <ProgressBar label={`Refreshing ${LIST_NAMES[id]}`} fraction={progress} />
      )}
    </SwitchRow>
  );
}

const fetchedLists = (state: AppState) => activeLists(state).filter(isCommunityList);

const failedLists = (state: AppState) =>
  fetchedLists(state).filter((id) => state.downloads.failures[id]);

const isRefreshing = ({ listProgress }: AppState) => Object.keys(listProgress).length > 0;

/** Lists that failed for the same reason share a notice. */
function Failures() {
  const failed = useAppState((state) => (isRefreshing(state) ? [] : failedLists(state)));
  const { failures, copies } = useAppState(({ downloads }) => downloads);
  return [...new Set(failed.map((id) => failures[id]?.message))].map((reason) => {
    const ids = failed.filter((id) => failures[id]?.message === reason);
    const hasCopy = ids.some((id) => copies[id]);
    const names = ids.map((id) => LIST_NAMES[id]).join(' and ');
    return (
      <Notice
        key={reason}
        kind="error"
        title={`${names} could not be ${hasCopy ? 'refreshed' : 'downloaded'}`}
        message={`${reason} ${hasCopy ? 'The last good copy stays in use.' : 'The app will try again.'}`}
      />
    );
  });
}

function RefreshRow() {
  const app = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  const isBusy = useAppState(isRefreshing);
  async function refresh() {
    await refreshLists(app);
    if (fetchedLists(app.state).length === 0) toast('The built-in lists update with the app');
    else if (failedLists(app.state).length === 0) toast('Your lists are up to date');
  }
  return (
    <Row
      kind="action"
      title={isBusy ? 'Refreshing…' : 'Refresh lists'}
      disabled={isBusy}
      onPress={() => attempt(refresh)}
    />
  );
}

const ABOUT_COMMUNITY_LISTS =
  'Hagezi and EasyPrivacy are community lists. While on, they are fetched daily as signed public files. Nothing about your traffic is sent.';

export function TrackerLists() {
  const app = useApp();
  const canFetch = app.ports.config.lists !== undefined;
  return (
    <>
      <Failures />
      <Section title="Tracker lists" footer={canFetch ? ABOUT_COMMUNITY_LISTS : undefined}>
        {offeredLists(app).map((id) => (
          <ListRow key={id} id={id} />
        ))}
        {canFetch && <RefreshRow />}
      </Section>
    </>
  );
}
