import { createHash, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { download } from '../../src/lists/download';
import {
  isWebPage,
  MANIFEST_FILE,
  type Manifest,
  type Release,
  releaseFile,
  verifyManifest,
} from '../../src/lists/manifest';
import { indexList, MAX_LIST_BYTES } from '../../src/lists/parse';
import { addressSchema } from '../../src/model/config';
import { InputError, messageOf, parseInput } from '../../src/model/errors';
import { formatBytes, formatCount } from '../../src/model/quantities';
import { MINUTE } from '../../src/model/time';
import { COMMUNITY_LISTS, type CommunityListId, LIST_NAMES } from '../../src/model/tracker-list';
import { publicKeyOf, signManifest } from './signing';
import { UPSTREAMS } from './upstreams';

const LICENCE_TEXT = 'GPL-3.0.txt';
const RELEASE_FILE = new RegExp(`^(${COMMUNITY_LISTS.join('|')})-[0-9a-f]{16}\\.txt$`);
/** Lists change by a few percent a day. One that loses more than this was probably cut. */
const MOST_SHRINKAGE = 0.2;

interface PublishOptions {
  folder: string;
  key: KeyObject;
  /** An address or a path for each list. */
  sources: Record<CommunityListId, string>;
  allowShrinking?: boolean;
}

interface Edition {
  id: CommunityListId;
  text: Uint8Array;
  release: Release;
  domainCount: number;
  skippedLines: number;
}

async function readSource(source: string): Promise<Uint8Array> {
  if (/^https?:\/\//.test(source)) {
    const options = { fetch, maxBytes: MAX_LIST_BYTES, timeLimit: 2 * MINUTE };
    return download(parseInput(addressSchema, source), options);
  }
  if ((await stat(source)).size > MAX_LIST_BYTES) {
    throw new InputError(`It is larger than ${formatBytes(MAX_LIST_BYTES)}.`);
  }
  return readFile(source);
}

async function readPublished({ folder, key }: PublishOptions): Promise<Manifest | null> {
  const path = join(folder, MANIFEST_FILE);
  if (!existsSync(path)) return null;
  const bytes = await readFile(path);
  try {
    return verifyManifest(bytes, publicKeyOf(key));
  } catch {
    throw new InputError(`${path} was not signed with this key. Use its key, or another folder.`);
  }
}

async function checkNotShrunken({ id, domainCount }: Edition, publishedPath: string) {
  const before = (await indexList(id, await readFile(publishedPath))).domainCount;
  if (domainCount >= before * (1 - MOST_SHRINKAGE)) return;
  throw new InputError(
    `It shrank from ${formatCount(before)} to ${formatCount(domainCount)} domains. If that is right, add --allow-shrinking.`,
  );
}

async function readEdition(id: CommunityListId, options: PublishOptions, published?: Release) {
  const text = await readSource(options.sources[id]);
  if (isWebPage(text)) throw new InputError('It is a web page, not a list.');
  const { domainCount, skippedLines } = await indexList(id, text);
  if (skippedLines > domainCount) throw new InputError('Most of its lines are not in its format.');
  const release = { size: text.length, sha256: createHash('sha256').update(text).digest('hex') };
  const edition = { id, text, release, domainCount, skippedLines };
  if (published && !options.allowShrinking) {
    await checkNotShrunken(edition, join(options.folder, releaseFile(id, published)));
  }
  return edition;
}

function noticeOf({ id, release }: Edition): string {
  const { authors, licence, licenceAddress } = UPSTREAMS[id];
  return `${releaseFile(id, release)}: ${LIST_NAMES[id]}, republished unchanged.
By ${authors}.
Licence: ${licence}. See ${LICENCE_TEXT} and ${licenceAddress}
`;
}

/** The edition before stays, for phones that have just read its manifest. */
async function removeOldReleases(folder: string, kept: (Manifest | null)[]): Promise<void> {
  const inUse = COMMUNITY_LISTS.flatMap((id) =>
    kept.flatMap((manifest) => (manifest?.lists[id] ? releaseFile(id, manifest.lists[id]) : [])),
  );
  for (const name of await readdir(folder)) {
    if (RELEASE_FILE.test(name) && !inUse.includes(name)) await rm(join(folder, name));
  }
}

/** Writes the lists, their licences and a signed manifest. If a list is refused, it writes nothing. */
export async function publishLists(options: PublishOptions): Promise<Edition[]> {
  const { folder, key, sources } = options;
  const published = await readPublished(options);
  const editions = await Promise.all(
    COMMUNITY_LISTS.map((id) =>
      readEdition(id, options, published?.lists[id]).catch((error) => {
        throw new InputError(`${LIST_NAMES[id]} (${sources[id]}): ${messageOf(error)}`);
      }),
    ),
  );
  const manifest: Manifest = {
    version: 1,
    // Phones refuse a manifest that goes back in time, whatever this machine's clock says.
    publishedAt: Math.max(Date.now(), (published?.publishedAt ?? 0) + 1),
    lists: Object.fromEntries(editions.map(({ id, release }) => [id, release])),
  };

  // By rename, and the manifest last, since the folder may be being served.
  async function write(name: string, content: string | Uint8Array) {
    const path = join(folder, name);
    await writeFile(`${path}.part`, content);
    await rename(`${path}.part`, path);
  }
  await mkdir(folder, { recursive: true });
  for (const { id, release, text } of editions) await write(releaseFile(id, release), text);
  await write(LICENCE_TEXT, await readFile(new URL(LICENCE_TEXT, import.meta.url)));
  await write('LICENCES.txt', editions.map(noticeOf).join('\n'));
  await write(MANIFEST_FILE, signManifest(manifest, key));
  await removeOldReleases(folder, [manifest, published]);
  return editions;
}
