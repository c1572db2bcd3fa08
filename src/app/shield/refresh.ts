import { type Channel, fetchManifest, fetchRelease } from '../../lists/channel';
import { type Copy, removeUnusedFiles, writeCopy } from '../../lists/copies';
import type { InstalledLists } from '../../lists/installed';
import type { Manifest } from '../../lists/manifest';
import { indexList } from '../../lists/parse';
import { InputError, messageOf } from '../../model/errors';
import { DAY, HOUR, MINUTE } from '../../model/time';
import { COMMUNITY_LISTS, type CommunityListId, type ListId } from '../../model/tracker-list';
import { setListEnabled } from '../../policy/edits/domains';
import type { App } from '../app';
import { activeLists } from './lists';
import { type Downloads, downloadsRecord } from './shield-state';

const FIRST_RETRY = MINUTE;
const LONGEST_RETRY = 6 * HOUR;
const PROGRESS_STEPS = 20;

const isActive = (app: App, id: ListId) => activeLists(app.state).includes(id);

function changeDownloads(app: App, change: Partial<Downloads>): void {
  const downloads = { ...app.state.downloads, ...change };
  downloadsRecord.save(app.ports.settings, downloads);
  app.update({ downloads });
}

function showProgress(app: App, id: CommunityListId, share: number | undefined): void {
  const { listProgress } = app.state;
  const shown = share && Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
  if (shown !== listProgress[id]) app.update({ listProgress: { ...listProgress, [id]: shown } });
}

function recordCopy(app: App, id: CommunityListId, copy: Copy): void {
  const { [id]: _over, ...failures } = app.state.downloads.failures;
  changeDownloads(app, { copies: { ...app.state.downloads.copies, [id]: copy }, failures });
}

function recordFailure(app: App, id: CommunityListId, error: unknown): void {
  const { failures } = app.state.downloads;
  const message =
    error instanceof InputError ? error.message : `It could not be saved: ${messageOf(error)}`;
  const failure = { message, at: app.ports.clock.now(), count: (failures[id]?.count ?? 0) + 1 };
  changeDownloads(app, { failures: { ...failures, [id]: failure } });
}

async function fetchNewestManifest(app: App, channel: Channel): Promise<Manifest> {
  const { newest } = app.state.downloads;
  const { publicKey } = channel;
  const notBefore = newest?.publicKey === publicKey ? newest.publishedAt : 0;
  const manifest = await fetchManifest(channel, notBefore);
  changeDownloads(app, { newest: { publicKey, publishedAt: manifest.publishedAt } });
  return manifest;
}

/** Files, then the record, then the snapshot: wherever the app is killed, each names whole files. */
async function updateList(app: App, channel: Channel, id: CommunityListId, manifest: Manifest) {
  const release = manifest.lists[id];
  if (!release) throw new InputError('The server does not offer this list.');
  const fetchedAt = app.ports.clock.now();
  const current = app.state.downloads.copies[id];
  if (current?.sha256 === release.sha256) return recordCopy(app, id, { ...current, fetchedAt });

  const text = await fetchRelease(channel, id, release, (share) =>
    showProgress(app, id, share / 2),
  );
  const { index } = await indexList(id, text, (share) => showProgress(app, id, (1 + share) / 2));
  const written = await writeCopy(app.ports, id, { ...release, fetchedAt }, { text, index });
  recordCopy(app, id, written.copy);
  app.update({ lists: { ...app.state.lists, [id]: written.installed } });
  await app.publish();
}

/** Refreshes the active community lists that `isWanted` picks. Failures go to the state. */
function refresh(app: App, isWanted: (id: CommunityListId) => boolean): Promise<void> {
  return app.listsTurn.runExclusive(async () => {
    const { config, fetch, sha256 } = app.ports;
    const ids = COMMUNITY_LISTS.filter((id) => isActive(app, id) && isWanted(id));
    if (!config.lists || ids.length === 0) return;
    const channel = { ...config.lists, fetch, sha256 };
    const manifest = fetchNewestManifest(app, channel);
    for (const id of ids) showProgress(app, id, 0);
    try {
      // One after the other, so that neither uses up the other's time on a slow connection.
      for (const id of ids) {
        await manifest
          .then((fetched) =>
            isActive(app, id) ? updateList(app, channel, id, fetched) : undefined,
          )
          .catch((error) => recordFailure(app, id, error));
        showProgress(app, id, undefined);
      }
    } finally {
      app.update({ listProgress: {} });
    }
  });
}

// A clock that was set back must not put a refresh off.
const timeSince = (app: App, at: number) => Math.abs(app.ports.clock.now() - at);

function isOutdated(app: App, id: CommunityListId): boolean {
  const copy = app.state.downloads.copies[id];
  return !copy || timeSince(app, copy.fetchedAt) >= DAY;
}

function isDue(app: App, id: CommunityListId): boolean {
  const failure = app.state.downloads.failures[id];
  if (!failure) return isOutdated(app, id);
  const wait = Math.min(LONGEST_RETRY, FIRST_RETRY * 4 ** (failure.count - 1));
  return timeSince(app, failure.at) >= wait;
}

export const refreshLists = (app: App): Promise<void> => refresh(app, () => true);

/** A list that is turned on is fetched at once, however often it has failed before. */
export async function switchList(app: App, list: ListId, enabled: boolean): Promise<void> {
  await app.edit(setListEnabled(list, enabled));
  await refresh(app, (id) => id === list && isOutdated(app, id));
}

const tidied = new WeakSet<InstalledLists>();

/** Also clears away what a killed refresh or an earlier version of the app has left. */
async function tidyFiles(app: App): Promise<void> {
  const { lists, suffixes, downloads } = app.state;
  if (tidied.has(lists)) return;
  await app.publish();
  await removeUnusedFiles(app.ports.files, [suffixes, ...Object.values(lists)], downloads.copies);
  tidied.add(lists);
}

/** The chore: refreshes each active list daily, and less and less often while that fails. */
export async function keepListsFresh(app: App): Promise<void> {
  await refresh(app, (id) => isDue(app, id));
  await app.listsTurn.runExclusive(() => tidyFiles(app));
}
