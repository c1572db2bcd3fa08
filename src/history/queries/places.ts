import { desc, type SQL } from 'drizzle-orm';
import type { Db } from '../connection';
import type { Place } from '../destination';
import type { History } from '../history';
import { placeDays } from '../schema';
import { LIVE, type Scope } from '../scope';
import { type Counts, isLiveIn, queryTotals, sumsOf, type Totals } from './totals';

export interface PlaceTotal extends Counts {
  place: Place;
}

const sumByPlace = (db: Db, table: Totals | typeof placeDays, only?: SQL) =>
  db
    .select({ place: table.place, ...sumsOf(table) })
    .from(table)
    .where(only)
    .groupBy(table.place)
    .orderBy(({ bytes, contacts, place }) => [desc(bytes), desc(contacts), place]);

/** Each country, with Local and unknown among them so that the totals add up. Most bytes first. */
export const listPlaces = (history: History, scope: Scope): Promise<PlaceTotal[]> =>
  scope.source === LIVE
    ? history.connection.borrow((db) => sumByPlace(db, placeDays, isLiveIn(scope, placeDays.day)))
    : queryTotals(history, { scope }, sumByPlace);
