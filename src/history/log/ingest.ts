import { not, sql } from 'drizzle-orm';
import { listSegments, segmentPath } from '../../filter/shared-files';
import type { LocalDay } from '../../model/time';
import { isAmong } from '../bulk';
import { endpointReader } from '../destination';
import type { History } from '../history';
import { readLines } from '../json-lines';
import { logPositions } from '../schema';
import { lineParser } from './line';
import { storeLines } from './store';

export interface IngestOptions {
  /** Segments from before this many wipes are deleted unread. */
  wipeCount: number;
  /** Lines from earlier days are dropped. */
  oldestDay: LocalDay;
  /** Called after each chunk, with the share of the unread log that is done, from 0 to 1. */
  onProgress?(share: number): void;
}

export interface IngestResult {
  /** New flows. A close line adds none. */
  flows: number;
  badLines: number;
  changed: boolean;
}

interface LogFile {
  path: string;
  size: number;
  isGrowing: boolean;
}

/** The lines past each file's stored position, in chunks. */
async function* unreadChunks({ connection, files }: History, log: LogFile[]) {
  const positions = new Map(
    await connection.borrow((db) =>
      db.values<[string, number]>(sql`select path, position from log_positions`),
    ),
  );
  const unread = log.map((file) => {
    const position = positions.get(file.path) ?? 0;
    // A file that shrank was begun again. Their ids keep any repeated lines from counting twice.
    return { ...file, from: position > file.size ? 0 : position };
  });
  const total = unread.reduce((sum, { size, from }) => sum + size - from, 0);

  let done = 0;
  for (const { path, size, from, isGrowing } of unread) {
    const read = (offset: number, length: number) => files.readRange(path, offset, length);
    for await (const { lines, end } of readLines(read, { from, isGrowing })) {
      yield { path, lines, position: end, share: Math.min(1, (done + end - from) / total) };
    }
    done += size - from;
  }
}

async function storeUnread(history: History, log: LogFile[], options: IngestOptions) {
  const result: IngestResult = { flows: 0, badLines: 0, changed: false };
  let parse: ReturnType<typeof lineParser> | undefined;
  for await (const { path, lines, position, share } of unreadChunks(history, log)) {
    parse ??= lineParser(history.clock, endpointReader(await history.countries()));
    const parsed = lines.filter((line) => line !== '').map(parse);
    const good = parsed.filter((line) => line !== null);
    const kept = good.filter(({ day }) => day >= options.oldestDay);
    result.flows += await history.connection.transaction(async (db) => {
      await db.run(sql`replace into log_positions values (${path}, ${position})`);
      return storeLines(db, kept, history.classify);
    });
    result.badLines += parsed.length - good.length;
    result.changed ||= kept.length > 0;
    options.onProgress?.(share);
  }
  return result;
}

/** A position must outlive its file, or a kill in between would have the file read again. */
async function removeFinished({ connection, files }: History, log: LogFile[]): Promise<void> {
  const finished = log.filter(({ isGrowing }) => !isGrowing);
  if (finished.length === 0) return;
  for (const { path } of finished) await files.remove(path);
  await forgetRemovedSegments({ connection, files });
}

export async function forgetRemovedSegments({
  connection,
  files,
}: Pick<History, 'connection' | 'files'>): Promise<void> {
  const paths = (await listSegments(files)).map(segmentPath);
  await connection.borrow((db) =>
    db.delete(logPositions).where(not(isAmong(logPositions.path, paths))),
  );
}

/** Moves what is new in the flow log into history. With nothing new, it only lists one folder. */
export function ingestLog(history: History, options: IngestOptions): Promise<IngestResult> {
  return history.jobs.runExclusive(async () => {
    const segments = await listSegments(history.files);
    const listing = JSON.stringify([options.wipeCount, segments]);
    if (listing === history.ingestedListing) return { flows: 0, badLines: 0, changed: false };

    const log: LogFile[] = [];
    for (const segment of segments) {
      const path = segmentPath(segment);
      if (segment.wipeCount < options.wipeCount) await history.files.remove(path);
      else log.push({ path, size: segment.size, isGrowing: segment === segments.at(-1) });
    }
    const result = await storeUnread(history, log, options);
    await removeFinished(history, log);
    history.ingestedListing = listing;
    return result;
  });
}
