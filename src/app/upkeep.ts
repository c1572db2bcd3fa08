import { SECOND } from '../model/time';
import { followPurchase } from './account/entitlements';
import { followTrialNotice } from './account/trial-notice';
import { finishWipe } from './account/wipe';
import type { App } from './app';
import { followPhone } from './catch-up';
import { followDailyTotals } from './daily-totals';
import { finishRestore } from './files/backup';
import { followSource } from './files/source';
import { followHistory } from './follow-history';
import { openApp } from './open-app';
import type { Ports } from './ports';
import { enforceRetention } from './retention';
import { keepListsFresh } from './shield/refresh';
import { keepSafariRules } from './shield/safari';

const ROUND_EVERY = SECOND;

/** Runs in every round, so it returns at once when it has nothing to do. */
type Chore = (app: App) => Promise<void>;

const CHORES: Chore[] = [
  finishRestore,
  finishWipe,
  followPhone,
  followPurchase,
  followTrialNotice,
  followHistory,
  enforceRetention,
  followSource,
  followDailyTotals,
  keepListsFresh,
  keepSafariRules,
];

/** Does every chore once, in order, and then throws the first failure. */
export async function doChores(app: App): Promise<void> {
  const errors: unknown[] = [];
  for (const chore of CHORES) await chore(app).catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

/** Repeats the chores, none waiting for another, until the returned function is called. */
export function startUpkeep(app: App): () => void {
  const busy = new Set<Chore>();
  const errors = new Map<Chore, unknown>();

  async function attempt(chore: Chore): Promise<void> {
    if (busy.has(chore)) return;
    busy.add(chore);
    await chore(app).then(
      () => errors.delete(chore),
      (error) => errors.set(chore, error),
    );
    if (errors.has(chore)) app.ports.reportError(errors.get(chore));
    busy.delete(chore);
    app.update({ upkeepError: errors.values().next().value ?? null });
  }

  const round = () => Promise.all(CHORES.map(attempt));
  const doubt = () => app.update({ isNetworkInDoubt: true, isPurchaseInDoubt: true });
  const { network, entitlements } = app.ports;
  const subscriptions = [network.onChange(doubt), entitlements?.onChange(doubt)];
  const timer = setInterval(round, ROUND_EVERY);
  doubt();
  round();
  return () => {
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe?.();
  };
}

const running = new WeakMap<Ports, Promise<App>>();

/** The screens and a background task may share a process, and each store has to have one writer. */
export function runningApp(ports: Ports): Promise<App> {
  const app = running.get(ports) ?? openApp(ports);
  running.set(ports, app);
  app.catch(() => running.delete(ports));
  return app;
}

/** For the moments that iOS grants while the app is closed. */
export const runInBackground = async (ports: Ports): Promise<void> =>
  doChores(await runningApp(ports));
