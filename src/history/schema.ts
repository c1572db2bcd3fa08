import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CATEGORIES } from '../model/category';
import { BLOCK_REASONS } from '../model/flow';
import type { DestinationKind } from './destination';

// The tables as queries see them. Their keys and indexes are in migrations.ts.

const flag = () => integer({ mode: 'boolean' }).notNull();
const dailyCounts = () => ({
  contacts: integer().notNull(),
  blocked: integer().notNull(),
  bytes: integer().notNull(),
});

/** One app's traffic to one destination in one place, summed over all that its source holds. */
export const routes = sqliteTable('routes', {
  id: integer().primaryKey(),
  source: integer().notNull(),
  appId: text().notNull(),
  destination: text().notNull(),
  kind: text().$type<DestinationKind>().notNull(),
  place: text().notNull(),
  companyId: text(),
  category: text({ enum: CATEGORIES }).notNull(),
  contacts: integer().notNull(),
  /** Null in a report, like `bytes`. */
  blocked: integer(),
  bytes: integer(),
  /** Every contact came from a page that the user opened. Only a report can tell. */
  pageOnly: flag(),
  firstDay: integer().notNull(),
  lastSeenAt: integer().notNull(),
});

export const routeDays = sqliteTable('route_days', {
  day: integer().notNull(),
  routeId: integer().notNull(),
  ...dailyCounts(),
});

export const placeDays = sqliteTable('place_days', {
  day: integer().notNull(),
  place: text().notNull(),
  ...dailyCounts(),
});

export const usageDays = sqliteTable('usage_days', {
  day: integer().notNull(),
  appId: text().notNull(),
  networkId: text().notNull(),
  bytes: integer().notNull(),
  /** The part of `bytes` that stayed on the local network. */
  localBytes: integer().notNull(),
});

export const flows = sqliteTable('flows', {
  id: integer().primaryKey(),
  /** Joins a close line to its open line. */
  logId: text(),
  routeId: integer().notNull(),
  ip: text(),
  networkId: text(),
  startedAt: integer().notNull(),
  day: integer().notNull(),
  /** Null while the connection is open. */
  endedAt: integer(),
  bytesIn: integer().notNull(),
  bytesOut: integer().notNull(),
  blocked: flag(),
  blockReason: text({ enum: BLOCK_REASONS }),
  rule: text(),
  /** False for a close line without its open line, which brings bytes but no contact. */
  counted: flag(),
  /** A list's block that the 60-second rule has yet to look at. */
  unjudged: flag(),
});

export const judgements = sqliteTable('judgements', {
  appId: text().notNull(),
  host: text().notNull(),
  state: text({ enum: ['maybe', 'needed', 'harmless'] }).notNull(),
});

export const reports = sqliteTable('reports', {
  id: integer().primaryKey(),
  name: text().notNull(),
  importedAt: integer().notNull(),
  importedDay: integer().notNull(),
  /** The earliest and the latest contact in the report. */
  firstAt: integer().notNull(),
  lastAt: integer().notNull(),
  records: integer().notNull(),
  contacts: integer().notNull(),
});

export const logPositions = sqliteTable('log_positions', {
  path: text().primaryKey(),
  position: integer().notNull(),
});

/** One row: the classifier that gave the routes their company and category. */
export const classifier = sqliteTable('classifier', { version: text().notNull() });
