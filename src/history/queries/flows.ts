import { and, eq, gt, sql } from 'drizzle-orm';
import type { Category } from '../../model/category';
import type { Flow } from '../../model/flow';
import { fetchMany } from '../bulk';
import { hostOf, LOCAL_PLACE, UNKNOWN_PLACE } from '../destination';
import type { History } from '../history';
import { flows, routes } from '../schema';

const FLOWS_PER_STEP = 2000;

export interface StoredFlow extends Flow {
  companyId: string | null;
  category: Category;
  local: boolean;
}

function flowsAfter(history: History, lastId: number) {
  const { appId, destination, kind, place, companyId, category } = routes;
  const { id, logId, ip, networkId, bytesIn, bytesOut, startedAt, blockReason } = flows;
  const ofRoute = { appId, destination, kind, place, companyId, category };
  const ofFlow = { id, logId, ip, networkId, bytesIn, bytesOut, startedAt, blockReason };
  return history.connection.borrow((db) =>
    fetchMany(
      db,
      db
        .select({ ...ofRoute, ...ofFlow, blocked: sql<number>`${flows.blocked}` })
        .from(flows)
        .innerJoin(routes, eq(routes.id, flows.routeId))
        .where(and(gt(id, lastId), eq(flows.counted, true)))
        .orderBy(id)
        .limit(FLOWS_PER_STEP),
    ),
  );
}

/** Every stored connection, in the order of the log. */
export async function* allFlows(history: History): AsyncGenerator<StoredFlow> {
  let lastId = 0;
  for (let isDone = false; !isDone;) {
    const page = await flowsAfter(history, lastId);
    isDone = page.length < FLOWS_PER_STEP;
    for (const flow of page) {
      lastId = flow.id;
      const local = flow.place === LOCAL_PLACE;
      yield {
        id: flow.logId ?? String(flow.id),
        appId: flow.appId,
        domain: hostOf(flow),
        ip: flow.ip,
        countryCode: local || flow.place === UNKNOWN_PLACE ? null : flow.place,
        networkId: flow.networkId,
        bytesIn: flow.bytesIn,
        bytesOut: flow.bytesOut,
        startedAt: flow.startedAt,
        blocked: flow.blocked === 1,
        blockReason: flow.blockReason,
        companyId: flow.companyId,
        category: flow.category,
        local,
      };
    }
  }
}
