import { and, eq } from 'drizzle-orm';
import type { History } from '../history';
import { routes } from '../schema';
import type { Scope } from '../scope';
import { queryTotals, sumsOf } from './totals';

export interface AppHost {
  appId: string;
  host: string;
  contacts: number;
}

/** Each pair of an app and a named host, of one company or of all, in no order. */
export function appHosts(history: History, scope: Scope, companyId?: string): Promise<AppHost[]> {
  const only = and(
    eq(routes.kind, 'host'),
    companyId === undefined ? undefined : eq(routes.companyId, companyId),
  );
  return queryTotals(history, { scope, only }, (db, totals) =>
    db
      .select({ appId: totals.appId, host: totals.destination, contacts: sumsOf(totals).contacts })
      .from(totals)
      .groupBy(totals.appId, totals.destination),
  );
}
