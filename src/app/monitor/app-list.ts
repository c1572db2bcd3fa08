import { LIVE, type Scope } from '../../history/scope';
import { appNameOf } from '../../policy/apps';
import type { App } from '../app';
import { type GradedApp, gradedApps } from '../grades';

export type ListedApp = Omit<GradedApp, 'blocked' | 'lastSeenAt'>;

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

const ORDERS = {
  trackers: (a, b) => b.trackerCount - a.trackerCount,
  grade: (a, b) => compareText(b.grade ?? '', a.grade ?? '') || b.trackerCount - a.trackerCount,
  traffic: (a, b) => (b.bytes ?? 0) - (a.bytes ?? 0) || b.contacts - a.contacts,
  // Hermes's collator crosses into native code for each pair, which thousands of apps would feel.
  name: (a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()),
} satisfies Record<string, (a: ListedApp, b: ListedApp) => number>;

export type AppOrder = keyof typeof ORDERS;

export const sortApps = (apps: readonly ListedApp[], order: AppOrder): ListedApp[] =>
  [...apps].sort(ORDERS[order]);

export function searchApps(apps: readonly ListedApp[], text: string): readonly ListedApp[] {
  const sought = text.trim().toLowerCase();
  if (sought === '') return apps;
  const byName = new Set(apps.filter(({ name }) => name.toLowerCase().includes(sought)));
  const byId = apps.filter((app) => !byName.has(app) && app.id.toLowerCase().includes(sought));
  return [...byName, ...byId];
}

/** An app whose Internet is off stays listed after its traffic has gone, or it could not be freed. */
export async function listedApps(app: App, scope: Scope): Promise<ListedApp[]> {
  const seen = await gradedApps(app, scope);
  if (scope.source !== LIVE) return seen;
  const { setup } = app.state;
  const seenIds = new Set(seen.map(({ id }) => id));
  const noTraffic = { grade: null, contacts: 0, bytes: 0, trackerCount: 0 };
  const silenced = setup.apps
    .filter(({ id, internetBlocked }) => internetBlocked && !seenIds.has(id))
    .map(({ id }) => ({ id, name: appNameOf(setup, id), ...noTraffic }));
  return [...seen, ...silenced];
}
