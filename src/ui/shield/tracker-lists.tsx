import { format } from 'date-fns/format';
import { activeLists, offeredLists } from '../../app/shield/lists';
import { refreshLists, switchList } from '../../app/shield/refresh';
import type { AppState } from '../../app/state';
import { countOf } from '../../model/quantities';
import { wallClockDate } from '../../model/time';
import { isCommunityList, LIST_NAMES, type ListId } from '../../model/tracker-list';
import { isPaidList } from '../../policy/tiers';
import { PausedChip } from '../control/parts/notices';
import { ProgressBar } from '../kit/bars';
import { FieldError } from '../kit/field';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useToast } from '../kit/toast';
import { SwitchRow } from '../kit/toggle';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { ProChip, usePaid } from '../shell/paid';
import { useTimeOf } from '../shell/times';
import { facts } from '../traffic/words';

const DESCRIPTIONS: Record<ListId, string> = {
  top50: 'The loudest trackers',
  full: 'All trackers this app knows',
  hagezi: 'Ads, trackers and scams',
  easyprivacy: 'Trackers on websites',
};

interface ListStatus {
  isEnabled: boolean;
  count?: number;
  updatedAt?: number;
  progress?: number;
  failure?: string;
}

function statusOf({ setup, lists, downloads, listProgress }: AppState, id: ListId): ListStatus {
  const status = { isEnabled: setup.enabledLists.includes(id), count: lists[id]?.index.count };
  if (!isCommunityList(id)) return { ...status, updatedAt: downloads.bundled?.installedAt };
  return {
    ...status,
    updatedAt: downloads.copies[id]?.fetchedAt,
    progress: listProgress[id],
    failure: downloads.failures[id]?.message,
  };
}

function describeFailure(name: string, { count, progress, failure }: ListStatus) {
  if (!failure || progress !== undefined) return undefined;
  return count
    ? `${name} was not refreshed. ${failure} The last good copy stays in use.`
    : `${name} was not downloaded. ${failure} The app will try again.`;
}

function ListRow({ id }: { id: ListId }) {
  const app = useApp();
  const attempt = useAttempt();
  const timeOf = useTimeOf();
  const { isUnlocked, offerUpgrade } = usePaid('lists');
  const status = useAppState((state) => statusOf(state, id));
  const { isEnabled, count, updatedAt, progress } = status;
  const name = LIST_NAMES[id];
  const isLocked = isPaidList(id) && !isUnlocked;
  const isOn = isEnabled && !isLocked;
  const day = updatedAt ? format(wallClockDate(app.ports.clock, updatedAt), 'd MMM yyyy') : null;
  const date = updatedAt && isCommunityList(id) ? `${day}, ${timeOf(updatedAt)}` : day;
  const copy = count ? facts(countOf(count, 'domain'), date) : 'Not downloaded';
  return (
    <>
      <SwitchRow
        title={name}
        subtitle={`${DESCRIPTIONS[id]}\n${copy}`}
        value={isOn}
        onChange={(on) => (isLocked ? offerUpgrade() : attempt(() => switchList(app, id, on)))}
      >
        {isLocked && (isEnabled ? <PausedChip /> : <ProChip />)}
        {isOn && progress !== undefined && (
          <ProgressBar label={`Refreshing ${name}`} fraction={progress} />
        )}
      </SwitchRow>
      {isOn && <FieldError message={describeFailure(name, status)} />}
    </>
  );
}

function RefreshRow() {
  const app = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  const isBusy = useAppState(({ listProgress }) => Object.keys(listProgress).length > 0);
  async function refresh() {
    await refreshLists(app);
    const fetched = activeLists(app.state).filter(isCommunityList);
    const { failures } = app.state.downloads;
    if (fetched.length === 0) toast('The built-in lists update with the app');
    else if (!fetched.some((id) => failures[id])) toast('Your lists are up to date');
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
    <Section title="Tracker lists" footer={canFetch ? ABOUT_COMMUNITY_LISTS : undefined}>
      {offeredLists(app).map((id) => (
        <ListRow key={id} id={id} />
      ))}
      {canFetch && <RefreshRow />}
    </Section>
  );
}
