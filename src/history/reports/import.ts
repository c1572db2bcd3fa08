import { and, eq, ne, sql } from 'drizzle-orm';
import { InputError } from '../../model/errors';
import type { PickedFile } from '../../model/picked-file';
import { formatBytes, formatCount, MEGABYTE } from '../../model/quantities';
import { type LocalDay, momentOf } from '../../model/time';
import { type Booking, book } from '../book';
import type { Db } from '../connection';
import { endpointReader, type ReadEndpoint } from '../destination';
import type { History } from '../history';
import { CHUNK_BYTES, readLines } from '../json-lines';
import { reports } from '../schema';
import { looksLikeReport, type NetworkRecord, parseReportLine } from './record';
import { dropReport, type Report } from './reports';
import { withoutUtf16 } from './utf16';

export const MAX_REPORT_BYTES = 200 * MEGABYTE;
/** Pairs of an app and a destination. A screen may hold them all in memory. */
export const MAX_REPORT_ROUTES = 200_000;
const MAX_NAMED_BAD_LINES = 1000;

interface BadLines {
  badLines: number;
  /** The numbers of the first thousand, counted from 1. */
  badLineNumbers: number[];
}

export interface ImportResult extends BadLines {
  report: Report;
  /** The same content was imported before. Nothing changed, and `report` is the earlier one. */
  isDuplicate: boolean;
}

type OnProgress = (share: number) => void;

async function refuseWrongFile(file: PickedFile): Promise<void> {
  if (file.size > MAX_REPORT_BYTES) {
    throw new InputError(
      `“${file.name}” is too large. A report can be up to ${formatBytes(MAX_REPORT_BYTES)}.`,
    );
  }
  if (!looksLikeReport(await file.read(0, CHUNK_BYTES))) {
    throw new InputError(`“${file.name}” is not an App Privacy Report.`);
  }
}

function refuseManyRoutes({ name }: PickedFile, count: number): void {
  if (count <= MAX_REPORT_ROUTES) return;
  const most = formatCount(MAX_REPORT_ROUTES);
  throw new InputError(`“${name}” is too large. A report can name up to ${most} destinations.`);
}

/** New routes are numbered on from it, which counts them without a scan. */
async function lastRouteId(db: Db): Promise<number> {
  const [[id] = []] = await db.values<[number | null]>(sql`select max(id) from routes`);
  return id ?? 0;
}

function lackOfRecords({ name }: PickedFile, { badLineNumbers: [first] }: BadLines): InputError {
  const cause = first ? ` Line ${first} is not a record as iOS writes it.` : '';
  return new InputError(`“${name}” holds no network activity.${cause}`);
}

/** Hands the file's network records to `store`, a chunk at a time. */
async function readRecords(
  file: PickedFile,
  store: (records: NetworkRecord[]) => Promise<void>,
  onProgress?: OnProgress,
): Promise<BadLines> {
  const badLineNumbers: number[] = [];
  let badLines = 0;
  let lineNumber = 0;
  for await (const { lines, end } of readLines((offset, length) => file.read(offset, length))) {
    const parsed = lines.map(parseReportLine);
    for (const line of parsed) {
      lineNumber += 1;
      if (line !== 'bad') continue;
      badLines += 1;
      if (badLines <= MAX_NAMED_BAD_LINES) badLineNumbers.push(lineNumber);
    }
    await store(parsed.filter((line) => typeof line === 'object'));
    onProgress?.(Math.min(1, end / file.size));
  }
  return { badLines, badLineNumbers };
}

async function startReport({ clock }: History, db: Db, name: string): Promise<Report> {
  const { at, day } = momentOf(clock);
  const empty = { firstAt: Number.MAX_SAFE_INTEGER, lastAt: 0, records: 0, contacts: 0 };
  const [report] = await db
    .insert(reports)
    .values({ name, importedAt: at, importedDay: day, ...empty })
    .returning();
  if (!report) throw new Error('The report was not stored');
  return report;
}

function addToSummary(report: Report, record: NetworkRecord): void {
  report.records += 1;
  report.contacts += record.hits;
  report.firstAt = Math.min(report.firstAt, record.firstAt);
  report.lastAt = Math.max(report.lastAt, record.lastAt);
}

const bookingOf = (record: NetworkRecord, day: LocalDay, readEndpoint: ReadEndpoint): Booking => ({
  appId: record.appId,
  endpoint: readEndpoint(record.domain, null),
  networkId: null,
  day,
  at: record.lastAt,
  contacts: record.hits,
  blocked: 0,
  bytes: 0,
  isFromPage: record.isFromPage,
});

/** Compares what was stored, so neither the file's name nor how it was saved matters. */
async function findSameReport(db: Db, report: Report): Promise<Report | undefined> {
  const content = sql`select app_id, destination, contacts, page_only, last_seen_at from routes`;
  const [same] = await db
    .select()
    .from(reports)
    .where(
      and(
        ne(reports.id, report.id),
        eq(reports.contacts, report.contacts),
        eq(reports.firstAt, report.firstAt),
        sql`not exists (
          ${content} where source = ${report.id} except ${content} where source = ${reports.id}
        )`,
      ),
    );
  return same;
}

/** Imports all of the file as a source of its own, or nothing. A wrong file is an `InputError`. */
export async function importReport(
  history: History,
  picked: PickedFile,
  onProgress?: OnProgress,
): Promise<ImportResult> {
  const file = await withoutUtf16(picked);
  await refuseWrongFile(file);
  const readEndpoint = endpointReader(await history.countries());
  return history.jobs.runExclusive(() =>
    history.connection.transaction(async (db) => {
      const report = await startReport(history, db, file.name);
      const lastIdBefore = await lastRouteId(db);
      const store = async (records: NetworkRecord[]) => {
        for (const record of records) addToSummary(report, record);
        const bookings = records.map((each) => bookingOf(each, report.importedDay, readEndpoint));
        await book(db, report.id, bookings, history.classify);
        refuseManyRoutes(file, (await lastRouteId(db)) - lastIdBefore);
      };
      const badLines = await readRecords(file, store, onProgress);
      if (report.records === 0) throw lackOfRecords(file, badLines);

      const same = await findSameReport(db, report);
      if (same) await dropReport(db, report.id);
      else await db.update(reports).set(report).where(eq(reports.id, report.id));
      return { report: same ?? report, isDuplicate: same !== undefined, ...badLines };
    }),
  );
}
