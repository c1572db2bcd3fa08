/**
 * A set of domains that is used straight from its file. All numbers are little-endian 32-bit words:
 *
 *     magic, version, bucket bits, entry count, digest
 *     the first entry of each bucket, then the entry count again
 *     a hash and an independent check hash for each entry, grouped by the hash's top bits
 *
 * Hashing runs right to left, so one pass over a host yields the hash of every domain above it.
 */
export interface ListIndex {
  readonly count: number;
  /** Differs between different lists, so it can name the file. */
  readonly digest: number;
  /** Whether the list holds `host` or a domain above it. */
  covers(host: string): boolean;
  has(domain: string): boolean;
}

const MAGIC = 0x4942504e;
const VERSION = 1;
const HEADER_WORDS = 5;
const SEED = 0x2545f491;
const MULTIPLIER = 0x9e3779b1 | 0;
const CHECK_MULTIPLIER = 0x85ebca6b | 0;
const DOT = 46;
const STEP_LENGTH = 4096;
const { imul } = Math;

function hashOf(domain: string): number {
  let hash = SEED;
  for (let at = domain.length - 1; at >= 0; at--) {
    hash = imul(hash ^ domain.charCodeAt(at), MULTIPLIER);
  }
  return hash;
}

function checkOf(host: string, from: number): number {
  let check = SEED;
  for (let at = host.length - 1; at >= from; at--) {
    check = imul(check ^ host.charCodeAt(at), CHECK_MULTIPLIER);
    check ^= check >>> 15;
  }
  return check;
}

/** Collects normalised domains one by one, so that a long list can be fed in slices. */
export class ListIndexBuilder {
  private readonly hashes: number[] = [];
  private readonly checks: number[] = [];

  /** `hashOf` and `checkOf` in one pass, which is most of the time that a list takes. */
  add(domain: string): void {
    let hash = SEED;
    let check = SEED;
    for (let at = domain.length - 1; at >= 0; at--) {
      const code = domain.charCodeAt(at);
      hash = imul(hash ^ code, MULTIPLIER);
      check = imul(check ^ code, CHECK_MULTIPLIER);
      check ^= check >>> 15;
    }
    this.hashes.push(hash);
    this.checks.push(check);
  }

  /** Returns the index's bytes, and yields wherever the caller may pause. */
  *finish(): Generator<void, Uint8Array> {
    const { hashes, checks } = this;
    const bucketBits = Math.max(1, 31 - Math.clz32(hashes.length));
    const buckets = 1 << bucketBits;
    const { heads, next, count } = yield* this.chainDistinct(bucketBits);
    const entriesAt = HEADER_WORDS + buckets + 1;
    const words = new Int32Array(entriesAt + 2 * count);
    let written = 0;
    let digest = 0;
    for (let bucket = 0; bucket < buckets; bucket++) {
      if (bucket % STEP_LENGTH === 0) yield;
      for (let entry = heads[bucket] ?? -1; entry !== -1; entry = next[entry] ?? -1) {
        const check = checks[entry] ?? 0;
        words[entriesAt + 2 * written] = hashes[entry] ?? 0;
        words[entriesAt + 2 * written + 1] = check;
        digest ^= check;
        written++;
      }
      words[HEADER_WORDS + bucket + 1] = written;
    }
    words.set([MAGIC, VERSION, bucketBits, count, digest]);
    return new Uint8Array(words.buffer);
  }

  /** Links each bucket's entries into a chain, leaving out repeats. */
  private *chainDistinct(bucketBits: number) {
    const { hashes, checks } = this;
    const heads = new Int32Array(1 << bucketBits).fill(-1);
    const next = new Int32Array(hashes.length);
    let count = 0;
    for (let entry = 0; entry < hashes.length; entry++) {
      if (entry % STEP_LENGTH === 0) yield;
      const hash = hashes[entry] ?? 0;
      const bucket = hash >>> (32 - bucketBits);
      const head = heads[bucket] ?? -1;
      let twin = head;
      while (twin !== -1 && (hashes[twin] !== hash || checks[twin] !== checks[entry])) {
        twin = next[twin] ?? -1;
      }
      if (twin !== -1) continue;
      next[entry] = head;
      heads[bucket] = entry;
      count++;
    }
    return { heads, next, count };
  }
}

export function buildListIndex(domains: Iterable<string>): Uint8Array {
  const builder = new ListIndexBuilder();
  for (const domain of domains) builder.add(domain);
  const steps = builder.finish();
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Null if the bytes are not a whole index of this version. They must start on a word boundary. */
export function openListIndex(bytes: Uint8Array): ListIndex | null {
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.byteLength >> 2);
  const [magic, version, bucketBits = 0, count = 0, digest = 0] = words;
  const entriesAt = HEADER_WORDS + 2 ** bucketBits + 1;
  const isWhole = bucketBits > 0 && count >= 0 && bytes.byteLength === 4 * (entriesAt + 2 * count);
  if (magic !== MAGIC || version !== VERSION || !isWhole) return null;
  const shift = 32 - bucketBits;

  function holds(hash: number, host: string, from: number): boolean {
    const bucket = HEADER_WORDS + (hash >>> shift);
    const end = words[bucket + 1] ?? 0;
    for (let entry = (words[bucket] ?? 0) >>> 0; entry < end && entry < count; entry++) {
      const at = entriesAt + 2 * entry;
      if (words[at] === hash && words[at + 1] === checkOf(host, from)) return true;
    }
    return false;
  }

  function covers(host: string): boolean {
    let hash = SEED;
    for (let at = host.length - 1; at >= 0; at--) {
      const code = host.charCodeAt(at);
      if (code === DOT && holds(hash, host, at + 1)) return true;
      hash = imul(hash ^ code, MULTIPLIER);
    }
    return holds(hash, host, 0);
  }

  return { count, digest: digest >>> 0, covers, has: (domain) => holds(hashOf(domain), domain, 0) };
}
