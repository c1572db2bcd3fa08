import type { LocalDay } from '../model/time';

export interface FileEntry {
  name: string;
  size: number;
}

/** The folder that the app and its extensions share. Paths are relative and use `/`. */
export interface Files {
  /** Null if there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** Shorter than `length` at the end of the file, and empty if there is no such file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces by rename, so that a reader sees the old file or the new, never a mix. */
  replace(path: string, bytes: Uint8Array): Promise<void>;
  /** Empty if there is no such folder. */
  list(folder: string): Promise<FileEntry[]>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
}

// Written by the app.
export const SNAPSHOT_PATH = 'rules/snapshot.json';
export const SAFARI_RULES_PATH = 'rules/safari.json';
export const INDEX_FOLDER = 'indexes';
export const indexPath = (name: string): string => `${INDEX_FOLDER}/${name}`;

// Written by the filter. The app only reads and deletes them.
export const FILTER_STATE_PATH = 'activity/state.json';
export const LEDGER_FOLDER = 'activity/ledger';
export const LOG_FOLDER = 'activity/log';
export const ledgerPath = (day: LocalDay): string => `${LEDGER_FOLDER}/${day}.json`;

/** One file of the flow log. Only the segment with the highest sequence is still appended to. */
export interface Segment {
  /** The time of creation, or one more than the last sequence if the clock went back. */
  sequence: number;
  day: LocalDay;
  /** The snapshot's count when the segment began, so that lines from before a wipe are known. */
  wipeCount: number;
}

export const segmentPath = ({ sequence, day, wipeCount }: Segment): string =>
  `${LOG_FOLDER}/${sequence}-${day}-${wipeCount}.jsonl`;

/** The log's segments, oldest first. */
export async function listSegments(files: Files): Promise<(Segment & { size: number })[]> {
  const segments = (await files.list(LOG_FOLDER)).flatMap(({ name, size }) => {
    const [matched, sequence, day, wipeCount] = /^(\d+)-(\d+)-(\d+)\.jsonl$/.exec(name) ?? [];
    if (!matched) return [];
    return { sequence: Number(sequence), day: Number(day), wipeCount: Number(wipeCount), size };
  });
  return segments.sort((a, b) => a.sequence - b.sequence);
}

/** Deletes the log segments and ledger pages of earlier days. */
export async function removeActivityBefore(files: Files, oldestDay: LocalDay): Promise<void> {
  for (const segment of await listSegments(files)) {
    if (segment.day < oldestDay) await files.remove(segmentPath(segment));
  }
  for (const { name } of await files.list(LEDGER_FOLDER)) {
    if (Number.parseInt(name, 10) < oldestDay) await files.remove(`${LEDGER_FOLDER}/${name}`);
  }
}
