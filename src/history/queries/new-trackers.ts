import { type SQL, sql } from 'drizzle-orm';
import { TRACKER_CATEGORIES } from '../../model/category';
import type { History } from '../history';
import { LIVE, type Scope } from '../scope';

/** An app that began to contact a company's trackers. */
export interface NewTracker {
  appId: string;
  companyId: string;
  contacts: number;
}

/** Which routes are compared, and which of those are the baseline. */
function comparisonFor({ source, fromDay, toDay }: Scope): { isCompared: SQL; isEarlier: SQL } {
  if (source === LIVE) {
    return {
      isCompared: sql`source = ${LIVE} and first_day <= ${toDay}`,
      isEarlier: sql`first_day < ${fromDay}`,
    };
  }
  const previous = sql`(
    select id from reports
    where (last_at, id) < (select last_at, id from reports where id = ${source})
    order by last_at desc, id desc limit 1
  )`;
  return {
    isCompared: sql`source in (${source}, ${previous})`,
    isEarlier: sql`source != ${source}`,
  };
}

/**
 * What first appeared within the scope's days, or in a report since the report before it. An app
 * with no earlier contacts is left out, because nothing shows that it changed. Most contacts first.
 */
export async function newTrackers(history: History, scope: Scope): Promise<NewTracker[]> {
  const { isCompared, isEarlier } = comparisonFor(scope);
  const rows = await history.connection.borrow((db) =>
    db.values<[string, string, number]>(sql`
      select app_id, company_id, sum(contacts) as total from routes
      where ${isCompared} and company_id is not null and category in ${TRACKER_CATEGORIES}
      group by app_id, company_id
      having not max(${isEarlier}) and total > 0 and exists (
        select 1 from routes as earlier
        where earlier.app_id = routes.app_id and ${isCompared} and ${isEarlier} and contacts > 0
      )
      order by total desc, app_id, company_id`),
  );
  return rows.map(([appId, companyId, contacts]) => ({ appId, companyId, contacts }));
}
