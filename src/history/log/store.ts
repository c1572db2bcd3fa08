import { sql } from 'drizzle-orm';
import type { Classify } from '../../catalog/classify';
import { book } from '../book';
import { isAmong, tableOf } from '../bulk';
import type { Db } from '../connection';
import { flows } from '../schema';
import { LIVE } from '../scope';
import { joinLines } from './join';
import type { LoggedFlow } from './line';

const ROUTE_KEY = 'app_id, destination, place';
const DETAILS = `ip, network_id, started_at, day, ended_at, bytes_in, bytes_out,
  blocked, block_reason, rule, counted, unjudged`;
const NEW_DETAILS = DETAILS.replace(/\w+/g, 'excluded.$&');

const rowOf = (flow: LoggedFlow) => [
  flow.logId,
  flow.appId,
  flow.endpoint.destination,
  flow.endpoint.place,
  flow.endpoint.ip,
  flow.networkId,
  flow.startedAt,
  flow.day,
  flow.endedAt,
  flow.bytesIn,
  flow.bytesOut,
  flow.blocked,
  flow.blockReason,
  flow.rule,
  flow.counted,
  flow.unjudged,
];

const writeFlows = (db: Db, changed: readonly LoggedFlow[]) =>
  db.run(sql`
    insert into flows (log_id, route_id, ${sql.raw(DETAILS)})
    select log_id, (
      select id from routes where (source, app_id, destination, place)
        = (${LIVE}, flow.app_id, flow.destination, flow.place)
    ), ${sql.raw(DETAILS)}
    from ${tableOf(`log_id, ${ROUTE_KEY}, ${DETAILS}`, changed.map(rowOf))} as flow where true
    on conflict do update
      set (route_id, ${sql.raw(DETAILS)}) = (excluded.route_id, ${sql.raw(NEW_DETAILS)})`);

async function readFlows(db: Db, logIds: string[]): Promise<LoggedFlow[]> {
  const rows = await db.values<[string]>(sql`
    select json_object(
      'logId', log_id, 'appId', app_id, 'networkId', network_id,
      'endpoint', json_object('destination', destination, 'kind', kind, 'ip', ip, 'place', place),
      'startedAt', started_at, 'day', day, 'endedAt', ended_at,
      'bytesIn', bytes_in, 'bytesOut', bytes_out, 'blockReason', block_reason, 'rule', rule,
      'blocked', json(iif(flows.blocked, 'true', 'false')),
      'counted', json(iif(counted, 'true', 'false')),
      'unjudged', json(iif(unjudged, 'true', 'false'))
    )
    from flows join routes on routes.id = route_id
    where ${isAmong(flows.logId, logIds)}`);
  return rows.map(([json]) => JSON.parse(json));
}

/** Stores parsed lines as flows and totals. Returns how many flows are new. */
export async function storeLines(
  db: Db,
  lines: readonly LoggedFlow[],
  classify: Classify,
): Promise<number> {
  const logIds = lines.flatMap(({ logId }) => logId ?? []);
  const stored = await readFlows(db, logIds);
  const joined = joinLines(lines, new Map(stored.map((flow) => [flow.logId, flow])));
  await book(db, LIVE, joined.bookings, classify);
  await writeFlows(db, joined.flows);
  return joined.bookings.reduce((sum, { contacts }) => sum + contacts, 0);
}
