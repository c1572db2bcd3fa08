import { and, eq, gt } from 'drizzle-orm';
import type { Category } from '../../model/category';
import type { Flow } from '../../model/flow';
import { hostOf, LOCAL_PLACE, UNKNOWN_PLACE } from '../destination';
import type { History } from '../history';
import { flows, routes } from '../schema';

const FLOWS_PER_STEP = 2000;

export interface StoredFlow extends Flow {
  companyId: string | null;
  category: Category;
  local: boolean;
}

function flowsAfter(history: History, id: number) {
  const { appId, destination, kind, place, companyId, category } = routes;
  return history.connection.borrow((db) =>
    db
      .select({ flow: flows, route: { appId, destination, kind, place, companyId, category } })
      .from(flows)
      .innerJoin(routes, eq(routes.id, flows.routeId))
      .where(and(gt(flows.id, id), eq(flows.counted, true)))
      .orderBy(flows.id)
      .limit(FLOWS_PER_STEP),
  );
}

/** Every stored connection, in the order of the log. */
export async function* allFlows(history: History): AsyncGenerator<StoredFlow> {
  let lastId = 0;
  for (let isDone = false; !isDone;) {
    const page = await flowsAfter(history, lastId);
    isDone = page.length < FLOWS_PER_STEP;
    for (const { flow, route } of page) {
      lastId = flow.id;
      const local = route.place === LOCAL_PLACE;
      yield {
        id: flow.logId ?? String(flow.id),
        appId: route.appId,
        domain: hostOf(route),
        ip: flow.ip,
        countryCode: local || route.place === UNKNOWN_PLACE ? null : route.place,
        networkId: flow.networkId,
        bytesIn: flow.bytesIn,
        bytesOut: flow.bytesOut,
        startedAt: flow.startedAt,
        blocked: flow.blocked,
        blockReason: flow.blockReason,
        companyId: route.companyId,
        category: route.category,
        local,
      };
    }
  }
}
