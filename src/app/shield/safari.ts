import { bytesToHex } from '@noble/hashes/utils.js';
import { shallow } from 'zustand/vanilla/shallow';
import { fullList, TOP_50 } from '../../catalog/trackers';
import { SAFARI_RULES_PATH } from '../../filter/shared-files';
import { readCopyText } from '../../lists/copies';
import { readList } from '../../lists/parse';
import { buildSafariRules, type SafariSource } from '../../lists/safari-rules';
import { messageOf } from '../../model/errors';
import { encodeText } from '../../model/text';
import { MINUTE } from '../../model/time';
import type { CommunityListId, ListId } from '../../model/tracker-list';
import type { App } from '../app';
import type { AppState } from '../state';
import { activeLists } from './lists';
import { type SafariFile, safariRecord } from './shield-state';

const RETRY_AFTER = 10 * MINUTE;

/** EasyPrivacy is written for web pages, and fits whole. Hagezi gets the room that is left. */
const MOST_VALUABLE_FIRST: ListId[] = ['top50', 'full', 'easyprivacy', 'hagezi'];

/** What Safari's rules are made from, in the order in which it gets room. */
export function safariInputsOf(state: Pick<AppState, 'setup' | 'tier' | 'lists'>) {
  const { allowlist, domainBlocks } = state.setup;
  const active = activeLists(state);
  return {
    allowlist,
    blocks: domainBlocks.flatMap(({ domain, scope }) => (scope === 'everywhere' ? domain : [])),
    lists: MOST_VALUABLE_FIRST.flatMap((id) => {
      const list = state.lists[id];
      return list && active.includes(id) ? { id, file: list.file, count: list.index.count } : [];
    }),
  };
}

function changeSafari(app: App, change: Partial<SafariFile>): void {
  const safari = { ...app.state.safari, ...change };
  safariRecord.save(app.ports.derived, safari);
  app.update({ safari });
}

function* domainsIn(id: CommunityListId, text: Uint8Array) {
  for (const { domains } of readList(id, text)) yield* domains;
}

async function domainsOf({ state, ports }: App, id: ListId): Promise<Iterable<string>> {
  if (id === 'top50') return TOP_50;
  if (id === 'full') return fullList();
  const copy = state.downloads.copies[id];
  const text = copy && (await readCopyText(ports.files, id, copy));
  return text ? domainsIn(id, text) : [];
}

async function rebuildIfOutdated(app: App): Promise<void> {
  const { files, safari, sha256, config } = app.ports;
  const { allowlist, blocks, lists } = safariInputsOf(app.state);
  const described = JSON.stringify([config.appVersion, allowlist, blocks, lists]);
  const inputs = bytesToHex(await sha256(encodeText(described)));
  const hasFile = (await files.readRange(SAFARI_RULES_PATH, 0, 1)).length > 0;
  if (hasFile && inputs === app.state.safari.inputs) return;

  const sources: SafariSource<'blocks' | ListId>[] = [
    { id: 'blocks', domains: blocks, thirdPartyOnly: false },
  ];
  for (const { id } of lists) {
    sources.push({ id, domains: await domainsOf(app, id), thirdPartyOnly: true });
  }
  const { bytes, ...contents } = await buildSafariRules(sources, allowlist);
  // Killed from here on, the app cannot know which rules Safari has, and builds them again.
  changeSafari(app, { inputs: null });
  await files.replace(SAFARI_RULES_PATH, bytes);
  await safari.reload();
  changeSafari(app, { inputs, ...contents });
}

/** For each running app, the parts of its state that Safari's rules were last checked against. */
const checkedAgainst = new WeakMap<App, unknown[]>();

/** The chore: hands Safari new rules when what they are made from has changed. */
export async function keepSafariRules(app: App): Promise<void> {
  const { setup, lists, tier, safariFailure } = app.state;
  const parts = [setup.allowlist, setup.domainBlocks, setup.enabledLists, lists, tier.kind];
  const now = app.ports.clock.now();
  const isRetryDue = safariFailure !== null && Math.abs(now - safariFailure.at) >= RETRY_AFTER;
  if (shallow(parts, checkedAgainst.get(app)) && !isRetryDue) return;
  checkedAgainst.set(app, parts);
  try {
    // A refresh that is under way would outdate the file, and could remove a text that it needs.
    await app.listsTurn.runExclusive(() => rebuildIfOutdated(app));
    app.update({ safariFailure: null });
  } catch (error) {
    app.update({ safariFailure: { message: messageOf(error), at: now } });
  }
}

/** Has the next round of upkeep try again. */
export function retrySafariRules(app: App): void {
  checkedAgainst.delete(app);
  app.update({ safariFailure: null });
}

/** Asks iOS whether the blocker is on, and remembers the day for the browser report. */
export async function checkSafariBlocker(app: App): Promise<boolean> {
  const isOn = await app.ports.safari.isEnabled();
  const { safari, moment } = app.state;
  if (isOn && safari.lastOnDay !== moment.day) changeSafari(app, { lastOnDay: moment.day });
  return isOn;
}
