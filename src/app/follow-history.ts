import { readFilterState, readLedger } from '../filter/filter-state';
import type { History } from '../history/history';
import { judgeBlocks, learnedNeeded } from '../history/learned';
import { ingestLog } from '../history/log/ingest';
import { reconcile } from '../history/log/reconcile';
import { reclassify } from '../history/reclassify';
import type { App } from './app';
import { classifierOf } from './history-setup';
import { keepIfEqual } from './keep-if-equal';
import { oldestDayOf } from './retention';

async function readLog(app: App, history: History): Promise<boolean> {
  const { changed, badLines } = await ingestLog(history, {
    wipeCount: app.state.install.wipeCount,
    oldestDay: oldestDayOf(app.state),
    onProgress: (share) =>
      app.update({ catchUpShare: share < 1 ? Math.floor(share * 100) / 100 : null }),
  }).finally(() => app.update({ catchUpShare: null }));
  app.changeFindings({ badLogLines: app.state.findings.badLogLines + badLines });
  return changed;
}

/** Where the log overflowed, the ledger still has the totals. It must be read before the log. */
async function readLogAndLedger(app: App, history: History): Promise<boolean> {
  const evictions = (await readFilterState(app.ports.files))?.evictedSegments ?? 0;
  if (evictions === app.state.findings.reconciledEvictions) return readLog(app, history);
  const pages = await readLedger(app.ports.files, app.state.install.wipeCount);
  await readLog(app, history);
  const entries = pages
    .filter(({ day }) => day >= oldestDayOf(app.state))
    .flatMap(({ day, entries }) => entries.map((entry) => ({ day, ...entry })));
  await reconcile(history, entries);
  app.changeFindings({ reconciledEvictions: evictions });
  return true;
}

/** Takes in what the filter has logged, and learns from it which domains apps need. */
export const followHistory = (app: App): Promise<void> =>
  app.historyTurn.runExclusive(async () => {
    const history = await app.history();
    const loggedUpTo = app.ports.clock.now();
    const { classify, classifierVersion } = classifierOf(app.state.setup);
    const changes = [
      await reclassify(history, classify, classifierVersion),
      await readLogAndLedger(app, history),
      await judgeBlocks(history, loggedUpTo),
    ];
    if (changes.includes(true)) app.noteHistoryChange();
    const learned = await learnedNeeded(history);
    app.changeFindings({ learnedNeeded: keepIfEqual(app.state.findings.learnedNeeded, learned) });
    await app.publish();
  });
