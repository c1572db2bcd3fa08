import { Mutex } from 'async-mutex';
import type { Classify } from '../catalog/classify';
import { openCountryTable } from '../catalog/country-table';
import type { Files } from '../filter/shared-files';
import type { BundledData } from '../model/bundled-data';
import type { Clock } from '../model/time';
import { type Connection, connect } from './connection';
import type { Database } from './database';
import type { CountryOf } from './destination';
import { prepareDatabase } from './prepare';
import { reclassify } from './reclassify';

export interface HistoryOptions {
  database: Database;
  files: Files;
  clock: Clock;
  bundled: BundledData;
  classify: Classify;
  /** Differs whenever `classify` would answer differently. */
  classifierVersion: string;
  /** Whether the 60-second rule may go beyond "May be needed" and let this host through. */
  canBeNeeded(appId: string, host: string): boolean;
}

/** What the functions of this folder work on. Other code only passes it along. */
export interface History extends Omit<HistoryOptions, 'bundled' | 'classifierVersion'> {
  connection: Connection;
  /** Held through each writing job, so that a wipe or purge never lands inside an ingest. */
  jobs: Mutex;
  /** Of the classifier that the stored routes are known to follow. */
  classifierVersion: string | null;
  countries(): Promise<CountryOf>;
  /** The log's listing when it was last read to its end. */
  ingestedListing: string | null;
}

/** Throws an `UnreadableHistoryError` for a damaged file, or one from a newer version. */
export async function openHistory({
  bundled,
  classifierVersion,
  ...options
}: HistoryOptions): Promise<History> {
  let countryOf: CountryOf | undefined;
  const history: History = {
    ...options,
    connection: connect(options.database),
    jobs: new Mutex(),
    async countries() {
      countryOf ??= openCountryTable(await bundled.read('countries'));
      return countryOf;
    },
    classifierVersion: null,
    ingestedListing: null,
  };
  await history.connection.borrow((db) => prepareDatabase(options.database, db));
  await reclassify(history, options.classify, classifierVersion);
  return history;
}
