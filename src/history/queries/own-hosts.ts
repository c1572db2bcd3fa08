import { and, eq } from 'drizzle-orm';
import type { AppDomain } from '../../model/setup';
import { fetchMany } from '../bulk';
import type { History } from '../history';
import { routes } from '../schema';

/** Every first-party host that this app, or any, has contacted, in any source. */
export const ownHosts = (history: History, appId?: string): Promise<AppDomain[]> =>
  history.connection.borrow((db) =>
    fetchMany(
      db,
      db
        .selectDistinct({ appId: routes.appId, domain: routes.destination })
        .from(routes)
        .where(
          and(
            eq(routes.category, 'firstParty'),
            appId === undefined ? undefined : eq(routes.appId, appId),
          ),
        ),
    ),
  );
