import type { PickedFile } from '../model/picked-file';
import { decodeText } from '../model/text';
import { DAY } from '../model/time';

export const MAX_LINE_LENGTH = 16_384;
/** About 500 lines: what a phone parses and books without a visible pause. */
export const CHUNK_BYTES = 131_072;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
/** Stands for a line that was too long to hold, and fails to parse like any other bad one. */
const OVERLONG_LINE = '?';
// Control characters and halves of surrogate pairs would not come back from SQLite as they went in.
const UNSTORABLE = /[\p{Cc}\p{Cs}]/u;
const ISO_DATE = /^\d{4}-\d\d-\d\d[T ]\d/;
const SHORTEST_MONTH = 28;

export type JsonRecord = Record<string, unknown>;

export interface LineChunk {
  /** Trimmed, which also drops a byte-order mark. Blank lines are kept, for numbering. */
  lines: string[];
  /** The offset just past these lines. */
  end: number;
}

export function splitLines(bytes: Uint8Array): string[] {
  const lines = decodeText(bytes).split(/\r\n?|\n/);
  if (lines.at(-1) === '') lines.pop();
  return lines.map((line) => line.trim());
}

// A carriage return in the last byte may be the first half of a line end.
const lengthOfWholeLines = (bytes: Uint8Array) =>
  bytes.lastIndexOf(LINE_FEED) + 1 || bytes.lastIndexOf(CARRIAGE_RETURN, -2) + 1;

/** Reads whole lines in bounded memory. In a file that `isGrowing`, a last line must have its end. */
export async function* readLines(
  read: PickedFile['read'],
  { from = 0, isGrowing = false } = {},
): AsyncGenerator<LineChunk> {
  let end = from;
  let isInOverlongLine = false;
  for (let isLast = false; !isLast;) {
    const bytes = await read(end, CHUNK_BYTES);
    isLast = bytes.length < CHUNK_BYTES;
    const takesRest = isLast && !isGrowing;
    const length = takesRest ? bytes.length : lengthOfWholeLines(bytes);
    if (length === 0 && !takesRest) {
      isInOverlongLine = true;
      // The last byte is read again, in case it is a carriage return.
      end += bytes.length - 1;
      continue;
    }
    const lines = splitLines(bytes.subarray(0, length));
    if (isInOverlongLine) lines[0] = OVERLONG_LINE;
    isInOverlongLine = false;
    end += length;
    if (lines.length > 0) yield { lines, end };
  }
}

/** Null unless the line holds one JSON object. */
export function parseRecord(line: string): JsonRecord | null {
  if (line.length > MAX_LINE_LENGTH || !line.startsWith('{')) return null;
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

// Plain checks, since zod costs several times as much per line without a JIT.

export const isName = (value: unknown, maxLength: number): value is string =>
  typeof value === 'string' && value !== '' && value.length <= maxLength && !UNSTORABLE.test(value);

export const isOptionalText = (value: unknown): value is string | null | undefined =>
  value == null || typeof value === 'string';

export const isCount = (value: unknown, max: number): value is number =>
  typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= max;

/** `Date.parse` would read 30 February as a day in March. */
function startsWithRealDate(text: string): boolean {
  if (!ISO_DATE.test(text)) return false;
  const day = Number(text.slice(8, 10));
  return day <= SHORTEST_MONTH || new Date(text.slice(0, 10)).getUTCDate() === day;
}

/** An ISO 8601 time as milliseconds since 1970. Null if it is still 1969 in some time zone. */
export function parseTime(value: unknown): number | null {
  const time =
    typeof value === 'string' && startsWithRealDate(value)
      ? Date.parse(value.replace(' ', 'T'))
      : Number.NaN;
  return time >= DAY ? time : null;
}
