import { eq } from 'drizzle-orm';
import type { AppDomain } from '../../model/setup';
import { fetchMany } from '../bulk';
import type { History } from '../history';
import { routes } from '../schema';

/** Every first-party host that an app has contacted, in any source. */
export const ownHosts = (history: History): Promise<AppDomain[]> =>
  history.connection.borrow((db) =>
    fetchMany(
      db,
      db
        .selectDistinct({ appId: routes.appId, domain: routes.destination })
        .from(routes)
        .where(eq(routes.category, 'firstParty')),
    ),
  );
