import { LIVE } from '../../history/scope';
import { NO_OVERRIDES } from '../../policy/overrides';
import type { App } from '../app';
import { forgetImportOutcome } from '../files/reports';
import type { KeyValueStore } from '../ports';
import {
  dailyTotalsRecord,
  findingsRecord,
  type Install,
  installRecord,
  setupRecord,
} from '../records';
import { downloadsRecord } from '../shield/shield-state';

export type WipeExtent = NonNullable<Install['pendingWipe']>;

/** More than the one memory page to which MMKV trims its file. */
const FILLER_LENGTH = 64 * 1024;

/** MMKV only appends, and even `clearAll` leaves its first page as it was. So it is overwritten. */
function eraseStore(store: KeyValueStore, keptKey?: string): void {
  for (const key of store.getAllKeys()) if (key !== keptKey) store.remove(key);
  store.trim();
  store.set('filler', ' '.repeat(FILLER_LENGTH));
  store.remove('filler');
  store.trim();
}

async function eraseSetup(app: App): Promise<void> {
  const { settings } = app.ports;
  eraseStore(settings, installRecord.key);
  const { top50, full } = app.state.lists;
  app.update({
    setup: setupRecord.load(settings),
    downloads: downloadsRecord.load(settings),
    lists: { top50, full },
    isNetworkInDoubt: true,
  });
  // Should the rest fail, another try must not erase what the user has set up since.
  await app.changeInstall({ overrides: NO_OVERRIDES, pendingWipe: 'history' });
}

async function eraseActivity(app: App): Promise<void> {
  const { derived } = app.ports;
  await app.emptyHistory();
  eraseStore(derived);
  app.changeFindings({ ...findingsRecord.load(derived), network: app.state.findings.network });
  app.update({ source: LIVE, dailyTotals: dailyTotalsRecord.load(derived), meters: [] });
  forgetImportOutcome(app);
  app.noteHistoryChange();
}

async function erasePending(app: App): Promise<void> {
  if (!app.state.install.pendingWipe) return;
  // A full disk may refuse the new rules, and is all the more reason to go on. They follow later.
  await app.tryToPublish();
  try {
    if (app.state.install.pendingWipe === 'everything') await eraseSetup(app);
  } finally {
    await eraseActivity(app);
  }
  await app.changeInstall({ pendingWipe: null });
  await app.ports.filter.wake();
}

/** The trial and the purchase stay. The raised count makes the filter forget what it holds. */
export const wipeData = (app: App, extent: WipeExtent): Promise<void> =>
  app.historyTurn.runExclusive(() => {
    const { install: before } = app.state;
    const install = { ...before, wipeCount: before.wipeCount + 1, pendingWipe: extent };
    installRecord.save(app.ports.settings, install);
    app.update({ install });
    return erasePending(app);
  });

/** The chore that completes a wipe which failed, or during which the app was ended. */
export async function finishWipe(app: App): Promise<void> {
  if (app.state.install.pendingWipe) await app.historyTurn.runExclusive(() => erasePending(app));
}
