import { sql } from 'drizzle-orm';
import { DAY, type LocalDay, MINUTE } from '../../model/time';
import { book } from '../book';
import { tableOf } from '../bulk';
import type { Db } from '../connection';
import { UNKNOWN_ENDPOINT } from '../destination';
import type { History } from '../history';
import { LIVE } from '../scope';

const ENTRIES_PER_STEP = 1000;

/** The bytes, Local ones aside, that the filter counted for one day, app and network. */
export interface LedgerEntry {
  day: LocalDay;
  appId: string;
  networkId: string;
  bytes: number;
}

async function findShortfalls(db: Db, entries: readonly LedgerEntry[]): Promise<LedgerEntry[]> {
  const ledger = entries.map(({ day, appId, networkId, bytes }) => [day, appId, networkId, bytes]);
  const rows = await db.values<[LocalDay, string, string, number]>(sql`
    select day, app_id, network_id, counted - coalesce(bytes - local_bytes, 0) as missing
    from ${tableOf('day, app_id, network_id, counted', ledger)}
    left join usage_days using (day, app_id, network_id)
    where missing > 0`);
  return rows.map(([day, appId, networkId, bytes]) => ({ day, appId, networkId, bytes }));
}

/**
 * Books what the ledger has and the log lost under "Unknown destination", and says whether there
 * was any. Read the ledger, then ingest, then call this, so that no unread line is taken for lost.
 */
export function reconcile(history: History, entries: readonly LedgerEntry[]): Promise<boolean> {
  const startOf = (day: LocalDay) => day * DAY - history.clock.utcOffset(day * DAY) * MINUTE;
  return history.jobs.runExclusive(async () => {
    let changed = false;
    for (let start = 0; start < entries.length; start += ENTRIES_PER_STEP) {
      const step = entries.slice(start, start + ENTRIES_PER_STEP);
      const shortfalls = await history.connection.borrow((db) => findShortfalls(db, step));
      if (shortfalls.length === 0) continue;
      const bookings = shortfalls.map((shortfall) => ({
        ...shortfall,
        endpoint: UNKNOWN_ENDPOINT,
        at: startOf(shortfall.day),
        contacts: 0,
        blocked: 0,
      }));
      await history.connection.transaction((db) => book(db, LIVE, bookings, history.classify));
      changed = true;
    }
    return changed;
  });
}
