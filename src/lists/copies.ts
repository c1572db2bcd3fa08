import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { openListIndex } from '../filter/list-index';
import { type Files, INDEX_FOLDER, indexPath } from '../filter/shared-files';
import { COMMUNITY_LISTS, type CommunityListId } from '../model/tracker-list';
import type { Sha256 } from './channel';
import { type InstalledIndex, installIndex } from './installed';
import { type Release, releaseFile, releaseSchema, sha256Schema } from './manifest';

/** An index holds only hashes, and Safari's rules need names, so the verified text is kept too. */
const TEXT_FOLDER = 'lists';

/** A downloaded release, as it lies on the phone. */
export const copySchema = releaseSchema.extend({
  indexFile: z.string().regex(/^[\w-]+\.bin$/),
  indexSha256: sha256Schema,
  /** When the server last confirmed that it is the current one. */
  fetchedAt: z.number(),
});

export type Copy = z.output<typeof copySchema>;
export type Copies = Partial<Record<CommunityListId, Copy>>;

interface Storage {
  files: Files;
  sha256: Sha256;
}

const textPath = (id: CommunityListId, release: Release) =>
  `${TEXT_FOLDER}/${releaseFile(id, release)}`;

/** Writes new files beside those in use. Nothing points to them until the caller records them. */
export async function writeCopy(
  { files, sha256 }: Storage,
  id: CommunityListId,
  release: Release & Pick<Copy, 'fetchedAt'>,
  content: { text: Uint8Array; index: Uint8Array },
): Promise<{ copy: Copy; installed: InstalledIndex }> {
  await files.replace(textPath(id, release), content.text);
  const installed = await installIndex(files, id, content.index);
  const indexSha256 = bytesToHex(await sha256(content.index));
  return { copy: { ...release, indexFile: installed.file, indexSha256 }, installed };
}

/** Null if a file is missing or damaged, as on a phone that was restored from a backup. */
export async function openCopy(
  { files, sha256 }: Storage,
  id: CommunityListId,
  copy: Copy,
): Promise<InstalledIndex | null> {
  const path = indexPath(copy.indexFile);
  const [bytes, texts] = await Promise.all([files.read(path), files.list(TEXT_FOLDER)]);
  if (!bytes || bytesToHex(await sha256(bytes)) !== copy.indexSha256) {
    // The next download would otherwise take it for its own.
    await files.remove(path);
    return null;
  }
  const textSize = texts.find(({ name }) => name === releaseFile(id, copy))?.size;
  const index = openListIndex(bytes);
  return index && textSize === copy.size ? { file: copy.indexFile, index } : null;
}

export const readCopyText = (files: Files, id: CommunityListId, copy: Copy) =>
  files.read(textPath(id, copy));

async function keepOnly(files: Files, folder: string, kept: string[]): Promise<void> {
  for (const { name } of await files.list(folder)) {
    if (!kept.includes(name)) await files.remove(`${folder}/${name}`);
  }
}

/** Call it only once the filter has a snapshot that names no other index. */
export async function removeUnusedFiles(files: Files, indexes: InstalledIndex[], copies: Copies) {
  const indexFiles = indexes.map(({ file }) => file);
  const textFiles = COMMUNITY_LISTS.flatMap((id) =>
    copies[id] ? releaseFile(id, copies[id]) : [],
  );
  await keepOnly(files, INDEX_FOLDER, indexFiles);
  await keepOnly(files, TEXT_FOLDER, textFiles);
}
