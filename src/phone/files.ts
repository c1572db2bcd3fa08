import { Directory, File, FileMode } from 'expo-file-system';
import { netFilter } from '../../modules/net-filter/net-filter';
import type { Files } from '../filter/shared-files';

function readRangeOf(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** The filter may remove a file at any moment, so its absence is checked after a failure. */
async function unlessMissing<Entry extends File | Directory, Result>(
  entry: Entry,
  use: (entry: Entry) => Result | Promise<Result>,
): Promise<Result | null> {
  try {
    return entry.exists ? await use(entry) : null;
  } catch (error) {
    if (entry.exists) throw error;
    return null;
  }
}

export function filesUnder(root: string): Files {
  const fileAt = (path: string) => new File(root, path);
  return {
    read: (path) => unlessMissing(fileAt(path), (file) => file.bytes()),
    async readRange(path, offset, length) {
      const bytes = await unlessMissing(fileAt(path), (file) => readRangeOf(file, offset, length));
      return bytes ?? new Uint8Array();
    },
    replace: (path, bytes) => netFilter.replaceFile(fileAt(path).uri, bytes),
    async list(folder) {
      const entries = await unlessMissing(new Directory(root, folder), (found) => found.list());
      return (entries ?? []).map(({ name, size }) => ({ name, size: size ?? 0 }));
    },
    async remove(path) {
      await unlessMissing(fileAt(path), (file) => file.delete());
    },
  };
}
