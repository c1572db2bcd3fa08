import suffixes from '../../generated/suffix-rules.json';
import { lazy } from '../catalog/lazy';
import { ListIndexBuilder, openListIndex } from '../filter/list-index';
import { InputError } from '../model/errors';
import { isPublicSuffix, normaliseHost } from '../model/host';
import { formatBytes, MEGABYTE } from '../model/quantities';
import { inSlices } from '../model/slices';
import type { CommunityListId } from '../model/tracker-list';

export const MAX_LIST_BYTES = 32 * MEGABYTE;
const MAX_LINE_LENGTH = 4096;
const BATCH_BYTES = 8192;

// Nearly every entry is spelled like this, and testing for it costs a third of normalising.
const PLAIN_DOMAIN = /^(?:[a-z0-9_-]+\.)+[a-z]+$/;
const MAX_LABEL_LENGTH = 63;

interface Syntax {
  /** Matches blank lines too. */
  comment: RegExp;
  /** The part of a line that should be a domain. */
  entryOf(line: string): string;
}

const SYNTAXES: Record<CommunityListId, Syntax> = {
  hagezi: { comment: /^\s*(#|$)/, entryOf: (line) => line },
  easyprivacy: {
    comment: /^\s*([![]|$)/,
    entryOf: (line) => (line.startsWith('||') && line.endsWith('^') ? line.slice(2, -1) : ''),
  },
};

export interface IndexedList {
  /** The bytes of the index file. */
  index: Uint8Array;
  /** Distinct domains. */
  domainCount: number;
  /** Neither comments nor domains: other kinds of rule, addresses and public suffixes. */
  skippedLines: number;
}

interface Batch {
  domains: string[];
  skippedLines: number;
  /** How much of the list has been read, from 0 to 1. */
  share: number;
}

/** Asking `isPublicSuffix` about every line would double the time that a list takes. */
const suffixTest = lazy(() => {
  const rules = suffixes.rules.split(' ');
  const named = new Set(rules);
  const wildcards = new Set(rules.flatMap((rule) => (rule.startsWith('*.') ? rule.slice(2) : [])));
  return (domain: string) =>
    (named.has(domain) || wildcards.has(domain.slice(domain.indexOf('.') + 1))) &&
    isPublicSuffix(domain);
});

function readLines(lines: string[], { comment, entryOf }: Syntax) {
  const isSuffix = suffixTest();
  const domains: string[] = [];
  let skippedLines = 0;
  for (const line of lines) {
    const entry = entryOf(line);
    const isPlain = entry.length <= MAX_LABEL_LENGTH && PLAIN_DOMAIN.test(entry);
    const domain = isPlain ? entry : normaliseHost(entryOf(line.trim()));
    if (domain !== null && (isPlain ? !isSuffix(domain) : !isPublicSuffix(domain))) {
      domains.push(domain);
    } else if (!comment.test(line)) skippedLines++;
  }
  return { domains, skippedLines };
}

/** The list's normalised domains in order, a few hundred at a time. */
export function* readList(id: CommunityListId, bytes: Uint8Array): Generator<Batch> {
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let start = 0; start < bytes.length; start += BATCH_BYTES) {
    const end = Math.min(bytes.length, start + BATCH_BYTES);
    const stream = end < bytes.length;
    const text = unfinished + decoder.decode(bytes.subarray(start, end), { stream });
    const lines = text.replaceAll('\r', '\n').split('\n');
    if (stream) unfinished = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH);
    yield { ...readLines(lines, SYNTAXES[id]), share: end / bytes.length };
  }
}

function* indexing(batches: Iterable<Batch>, onProgress?: (share: number) => void) {
  const builder = new ListIndexBuilder();
  let skippedLines = 0;
  for (const batch of batches) {
    for (const domain of batch.domains) builder.add(domain);
    skippedLines += batch.skippedLines;
    onProgress?.(batch.share);
    yield;
  }
  return { index: yield* builder.finish(), skippedLines };
}

/** Builds a list's index from its text, in slices. Throws an `InputError` if it is no such list. */
export async function indexList(
  id: CommunityListId,
  bytes: Uint8Array,
  onProgress?: (share: number) => void,
): Promise<IndexedList> {
  if (bytes.length > MAX_LIST_BYTES) {
    throw new InputError(`The list is larger than ${formatBytes(MAX_LIST_BYTES)}.`);
  }
  const { index, skippedLines } = await inSlices(indexing(readList(id, bytes), onProgress));
  const domainCount = openListIndex(index)?.count ?? 0;
  if (domainCount === 0) throw new InputError('The list holds no domains.');
  return { index, domainCount, skippedLines };
}
