import { type ListIndex, openListIndex } from '../filter/list-index';
import { type Files, INDEX_FOLDER, indexPath } from '../filter/shared-files';
import type { ListId } from '../model/tracker-list';

/** An index that the filter can find under `file`. */
export interface InstalledIndex {
  file: string;
  index: ListIndex;
}

/** The lists that are on the phone, enabled or not. */
export type InstalledLists = Partial<Record<ListId, InstalledIndex>>;

/** The name follows the content, so a file that the filter has mapped is never written again. */
export async function installIndex(
  files: Files,
  name: string,
  bytes: Uint8Array,
): Promise<InstalledIndex> {
  const index = openListIndex(bytes);
  if (!index) throw new Error(`The index of ${name} is damaged`);
  const file = `${name}-${index.count}-${index.digest.toString(16)}.bin`;
  const present = await files.list(INDEX_FOLDER);
  if (!present.some((entry) => entry.name === file && entry.size === bytes.length)) {
    await files.replace(indexPath(file), bytes);
  }
  return { file, index };
}
