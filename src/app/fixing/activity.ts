import { hostOf, LOCAL_PLACE } from '../../history/destination';
import {
  type ActivityCursor,
  type ActivityFilter,
  type ActivityRow,
  listActivity,
} from '../../history/queries/activity';
import { type RouteTotal, routeTotals } from '../../history/queries/route-totals';
import { LIVE, type Scope } from '../../history/scope';
import { mapInSlices } from '../../model/slices';
import type { App } from '../app';
import { namedApps } from '../monitor/named-apps';
import type { AppState } from '../state';
import { type Question, verdictNow } from './verdicts';

const REPORT_PAGE_SIZE = 2000;

export type ActivitySearch = Omit<ActivityFilter, 'textAppIds'>;

/** From a report, it has no bytes, and its verdict is what the standing rules would do. */
export type Entry = Omit<ActivityRow, 'bytes' | 'blockReason'> & { bytes: number | null };

interface EntryPage {
  rows: Entry[];
  next: ActivityCursor | null;
}

export const questionAbout = (row: RouteTotal | Entry): Question => ({
  appId: row.appId,
  host: hostOf(row),
  local: row.place === LOCAL_PLACE,
  networkId: 'networkId' in row ? row.networkId : null,
});

const entryOfReport = (state: AppState, total: RouteTotal): Entry => ({
  ...total,
  ...verdictNow(state, questionAbout(total), state.standing),
  key: JSON.stringify([total.appId, total.destination, total.place]),
  startedAt: total.lastSeenAt,
  count: total.contacts,
  ip: null,
  networkId: null,
});

/** A report has no single connections, so each app and destination stands at its last contact. */
async function reportPage(app: App, scope: Scope, filter: ActivityFilter, from: number) {
  const history = await app.history();
  const isSought = ({ blocked }: Entry) => filter.verdict !== (blocked ? 'allowed' : 'blocked');
  for (let skip = from; ;) {
    const totals = await routeTotals(history, scope, filter, { skip, limit: REPORT_PAGE_SIZE });
    const entries = await mapInSlices(totals, (total) => entryOfReport(app.state, total));
    const rows = entries.filter(isSought);
    skip += totals.length;
    if (totals.length < REPORT_PAGE_SIZE) return { rows, next: null };
    if (rows.length > 0) return { rows, next: { before: 0, skip } };
  }
}

async function appsNamed(app: App, text = ''): Promise<string[]> {
  const sought = text.trim().toLowerCase();
  const apps = sought ? await namedApps(app) : [];
  return apps.filter(({ name }) => name.toLowerCase().includes(sought)).map(({ id }) => id);
}

/** The newest first. */
export async function activityPage(
  app: App,
  scope: Scope,
  search: ActivitySearch,
  cursor: ActivityCursor | null,
): Promise<EntryPage> {
  const filter = { ...search, textAppIds: await appsNamed(app, search.text) };
  return scope.source === LIVE
    ? listActivity(await app.history(), scope, filter, cursor)
    : reportPage(app, scope, filter, cursor?.skip ?? 0);
}
