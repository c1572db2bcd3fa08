import { sql } from 'drizzle-orm';
import type { Classify } from '../catalog/classify';
import type { LocalDay } from '../model/time';
import { tableOf } from './bulk';
import type { Db } from './connection';
import { type Endpoint, hostOf, LOCAL_PLACE } from './destination';
import { LIVE, type Source, UNKNOWN_NETWORK } from './scope';

/** An amount to add to the totals. A negative one takes back a contact that belongs elsewhere. */
export interface Booking {
  appId: string;
  endpoint: Endpoint;
  networkId: string | null;
  day: LocalDay;
  at: number;
  contacts: number;
  blocked: number;
  bytes: number;
  /** The user caused these contacts, by opening a page. Only a report can tell. */
  isFromPage?: boolean;
}

const COLUMNS = `source, app_id, destination, kind, place, company_id, category,
  network_id, day, at, contacts, blocked, bytes, page_only`;

const IS_LIVE = `new.source = ${LIVE}`;
const ITS_ROUTE = `(source, app_id, destination, place)
  = (new.source, new.app_id, new.destination, new.place)`;
const ADD_COUNTS = `contacts = contacts + new.contacts,
  blocked = blocked + new.blocked,
  bytes = bytes + new.bytes`;
const IS_EMPTIED = 'new.contacts < 0 and contacts = 0 and bytes = 0';

/** A row inserted into this view goes into every table of totals, which therefore always agree. */
export const BOOKINGS_VIEW = `
  create temp view if not exists bookings (${COLUMNS}) as select ${COLUMNS.replace(/\w+/g, 'null')};

  create temp trigger if not exists book instead of insert on bookings begin
    insert into routes (source, app_id, destination, kind, place, company_id, category,
      contacts, blocked, bytes, page_only, first_day, last_seen_at)
    values (new.source, new.app_id, new.destination, new.kind, new.place, new.company_id,
      new.category, new.contacts, iif(${IS_LIVE}, new.blocked, null),
      iif(${IS_LIVE}, new.bytes, null), new.page_only, new.day, new.at)
    on conflict do update set ${ADD_COUNTS},
      page_only = page_only and new.page_only,
      first_day = min(first_day, new.day),
      last_seen_at = max(last_seen_at, new.at);

    insert into route_days (day, route_id, contacts, blocked, bytes)
    select new.day, id, new.contacts, new.blocked, new.bytes
    from routes where ${IS_LIVE} and ${ITS_ROUTE}
    on conflict do update set ${ADD_COUNTS};

    insert into place_days (day, place, contacts, blocked, bytes)
    select new.day, new.place, new.contacts, new.blocked, new.bytes where ${IS_LIVE}
    on conflict do update set ${ADD_COUNTS};

    insert into usage_days (day, app_id, network_id, bytes, local_bytes)
    select new.day, new.app_id, new.network_id, new.bytes,
      iif(new.place = '${LOCAL_PLACE}', new.bytes, 0)
    where new.bytes > 0
    on conflict do update set
      bytes = bytes + new.bytes,
      local_bytes = local_bytes + excluded.local_bytes;

    delete from place_days where ${IS_EMPTIED} and day = new.day and place = new.place;
    delete from route_days
    where ${IS_EMPTIED} and day = new.day and route_id = (select id from routes where ${ITS_ROUTE});
    delete from routes where ${IS_EMPTIED} and ${ITS_ROUTE};
  end;
`;

const keyOf = ({ day, endpoint, isFromPage, appId, networkId }: Booking) =>
  `${day} ${endpoint.place} ${endpoint.destination} ${isFromPage} ${appId}\n${networkId ?? ''}`;

/** Adds up like bookings, which is cheaper here than in SQLite. */
function merged(bookings: readonly Booking[]): Booking[] {
  const sums = new Map<string, Booking>();
  for (const booking of bookings) {
    const key = keyOf(booking);
    const sum = sums.get(key);
    if (sum) {
      sum.contacts += booking.contacts;
      sum.blocked += booking.blocked;
      sum.bytes += booking.bytes;
      sum.at = Math.max(sum.at, booking.at);
    } else {
      sums.set(key, { ...booking });
    }
  }
  return [...sums.values()];
}

/** The one way into the totals. */
export async function book(
  db: Db,
  source: Source,
  bookings: readonly Booking[],
  classify: Classify,
): Promise<void> {
  const rows = merged(bookings).map((booking) => {
    const { appId, endpoint, networkId, day, at, contacts, blocked, bytes } = booking;
    const { companyId, category } = classify(appId, hostOf(endpoint));
    const route = [source, appId, endpoint.destination, endpoint.kind, endpoint.place];
    const amounts = [contacts, blocked, bytes, booking.isFromPage ?? false];
    return [...route, companyId, category, networkId ?? UNKNOWN_NETWORK, day, at, ...amounts];
  });
  await db.run(sql`insert into bookings select * from ${tableOf(COLUMNS, rows)}`);
}
