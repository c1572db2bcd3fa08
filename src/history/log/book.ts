import { and, eq } from 'drizzle-orm';
import type { Classify } from '../../catalog/classify';
import type { LocalDay } from '../../model/time';
import { adding, insertMany, isAmong } from '../bulk';
import type { Db } from '../connection';
import { type Endpoint, hostOf, LOCAL_PLACE } from '../destination';
import { addToRoutes, findRouteIds } from '../routes';
import { placeDays, routeDays, routes, usageDays } from '../schema';
import { LIVE, UNKNOWN_NETWORK } from '../scope';

interface Routed {
  appId: string;
  endpoint: Endpoint;
}

/** An amount to add to the live totals. */
export interface Booking extends Routed {
  networkId: string | null;
  day: LocalDay;
  at: number;
  contacts: number;
  blocked: number;
  bytes: number;
}

export type RouteIdOf = (routed: Routed) => number;

const routeKey = ({ appId, endpoint }: Routed) =>
  `${endpoint.place} ${endpoint.destination} ${appId}`;

/** One booking for each key, with the sums and the latest time of those that share it. */
function sumBy(bookings: readonly Booking[], keyOf: (booking: Booking) => string): Booking[] {
  const sums = new Map<string, Booking>();
  for (const booking of bookings) {
    const key = `${booking.day} ${keyOf(booking)}`;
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

async function bookRoutes(db: Db, sums: Booking[], classify: Classify): Promise<RouteIdOf> {
  const rows = sums.map(({ appId, endpoint, day, at, contacts, blocked, bytes }) => {
    const { destination, kind, place } = endpoint;
    const { companyId, category } = classify(appId, hostOf(endpoint));
    return {
      source: LIVE,
      appId,
      destination,
      kind,
      place,
      companyId,
      category,
      contacts,
      blocked,
      bytes,
      pageOnly: false,
      firstDay: day,
      lastSeenAt: at,
    };
  });
  await addToRoutes(db, rows);
  const ids = await findRouteIds(db, rows);
  const idsByKey = new Map(sums.map((sum, position) => [routeKey(sum), ids[position]]));
  return (routed) => {
    const id = idsByKey.get(routeKey(routed));
    if (id === undefined) throw new Error('Nothing was booked to this route');
    return id;
  };
}

async function bookRouteDays(db: Db, sums: Booking[], routeIdOf: RouteIdOf): Promise<void> {
  const rows = sums.map((sum) => ({ ...sum, routeId: routeIdOf(sum) }));
  await insertMany(db, routeDays, rows).onConflictDoUpdate({
    target: [routeDays.day, routeDays.routeId],
    set: adding(routeDays.contacts, routeDays.blocked, routeDays.bytes),
  });
}

async function bookPlaces(db: Db, bookings: readonly Booking[]): Promise<void> {
  const sums = sumBy(bookings, ({ endpoint }) => endpoint.place);
  const rows = sums.map((sum) => ({ ...sum, place: sum.endpoint.place }));
  await insertMany(db, placeDays, rows).onConflictDoUpdate({
    target: [placeDays.day, placeDays.place],
    set: adding(placeDays.contacts, placeDays.blocked, placeDays.bytes),
  });
}

async function bookUsage(db: Db, bookings: readonly Booking[]): Promise<void> {
  const isLocal = ({ endpoint }: Booking) => endpoint.place === LOCAL_PLACE;
  const sums = sumBy(
    bookings.filter(({ bytes }) => bytes > 0),
    (booking) => `${isLocal(booking)} ${booking.appId}\n${booking.networkId ?? UNKNOWN_NETWORK}`,
  );
  const rows = sums.map((sum) => ({
    ...sum,
    networkId: sum.networkId ?? UNKNOWN_NETWORK,
    localBytes: isLocal(sum) ? sum.bytes : 0,
  }));
  await insertMany(db, usageDays, rows).onConflictDoUpdate({
    target: [usageDays.day, usageDays.appId, usageDays.networkId],
    set: adding(usageDays.bytes, usageDays.localBytes),
  });
}

/** Removes the totals whose last contact has moved elsewhere. */
async function dropEmptied(db: Db, sums: Booking[], routeIdOf: RouteIdOf): Promise<void> {
  const reduced = sums.filter(({ contacts }) => contacts < 0);
  if (reduced.length === 0) return;
  const days = reduced.map(({ day }) => day);
  const ids = reduced.map(routeIdOf);
  const isEmpty = (table: typeof routes | typeof routeDays | typeof placeDays) =>
    and(eq(table.contacts, 0), eq(table.bytes, 0));
  await db.delete(routes).where(and(isAmong(routes.id, ids), isEmpty(routes)));
  await db.delete(placeDays).where(and(isAmong(placeDays.day, days), isEmpty(placeDays)));
  await db
    .delete(routeDays)
    .where(and(isAmong(routeDays.day, days), isAmong(routeDays.routeId, ids), isEmpty(routeDays)));
}

/** The one way into the live totals, which is why they always agree with each other. */
export async function book(
  db: Db,
  bookings: readonly Booking[],
  classify: Classify,
): Promise<RouteIdOf> {
  const sums = sumBy(bookings, routeKey);
  const routeIdOf = await bookRoutes(db, sums, classify);
  await bookRouteDays(db, sums, routeIdOf);
  await bookPlaces(db, sums);
  await bookUsage(db, bookings);
  await dropEmptied(db, sums, routeIdOf);
  return routeIdOf;
}
