import { gt, sql } from 'drizzle-orm';
import type { Classify } from '../catalog/classify';
import { tableOf } from './bulk';
import type { Db } from './connection';
import { hostOf } from './destination';
import type { History } from './history';
import { classifier, routes } from './schema';

const ROUTES_PER_STEP = 500;

async function reclassifyRoutes(db: Db, classify: Classify): Promise<void> {
  const { id, appId, destination, kind, companyId, category } = routes;
  for (let lastId: number | undefined = 0; lastId !== undefined;) {
    const after: number = lastId;
    const page = await db
      .select({ id, appId, destination, kind, companyId, category })
      .from(routes)
      .where(gt(id, after))
      .orderBy(id)
      .limit(ROUTES_PER_STEP);
    const changes = page.flatMap((route) => {
      const fresh = classify(route.appId, hostOf(route));
      const isSame = fresh.companyId === route.companyId && fresh.category === route.category;
      return isSame ? [] : [[route.id, fresh.companyId, fresh.category]];
    });
    await db.run(sql`
      update routes set company_id = fresh.company_id, category = fresh.category
      from ${tableOf('id, company_id, category', changes)} as fresh where routes.id = fresh.id`);
    lastId = page.at(-1)?.id;
  }
}

/** Redoes every stored company and category if `version` is new, and says whether it was. */
export function reclassify(
  history: History,
  classify: Classify,
  version: string,
): Promise<boolean> {
  return history.jobs.runExclusive(async () => {
    if (version === history.classifierVersion) return false;
    const isNew = await history.connection.transaction(async (db) => {
      const [stored] = await db.select().from(classifier);
      if (stored?.version === version) return false;
      await reclassifyRoutes(db, classify);
      await db.delete(classifier);
      await db.insert(classifier).values({ version });
      return true;
    });
    history.classify = classify;
    history.classifierVersion = version;
    return isNew;
  });
}
