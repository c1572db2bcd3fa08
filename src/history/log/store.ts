import { eq, getTableColumns } from 'drizzle-orm';
import type { Classify } from '../../catalog/classify';
import { insertMany, isAmong, replacing } from '../bulk';
import type { Db } from '../connection';
import { flows, routes } from '../schema';
import { book } from './book';
import { joinLines } from './join';
import type { LoggedFlow } from './line';

async function findStored(db: Db, lines: readonly LoggedFlow[]) {
  const { appId, destination, kind, place } = routes;
  const logIds = lines.flatMap(({ logId }) => logId ?? []);
  const found = await db
    .select({
      ...getTableColumns(flows),
      appId,
      endpoint: { destination, kind, place, ip: flows.ip },
    })
    .from(flows)
    .innerJoin(routes, eq(routes.id, flows.routeId))
    .where(isAmong(flows.logId, logIds));
  return new Map(found.map((flow) => [flow.logId, flow]));
}

/** Stores parsed lines as flows and totals. Returns how many flows are new. */
export async function storeLines(
  db: Db,
  lines: readonly LoggedFlow[],
  classify: Classify,
): Promise<number> {
  const stored = await findStored(db, lines);
  const joined = joinLines(lines, stored);
  const routeIdOf = await book(db, joined.bookings, classify);

  const rows = joined.flows.map((flow) => ({
    ...flow,
    routeId: routeIdOf(flow),
    ip: flow.endpoint.ip,
  }));
  const { id, logId, ...changeable } = getTableColumns(flows);
  await insertMany(db, flows, rows).onConflictDoUpdate({
    target: logId,
    set: replacing(...Object.values(changeable)),
  });
  return joined.bookings.reduce((sum, { contacts }) => sum + contacts, 0);
}
