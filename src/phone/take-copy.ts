import { type File, FileMode } from 'expo-file-system';
import type { PickedFile } from '../model/picked-file';

/**
 * Deletes a copy that iOS made for the app. The open handle keeps it readable, and not even a crash
 * leaves it behind.
 */
export function takeCopy(copy: File): PickedFile {
  const handle = copy.open(FileMode.ReadOnly);
  const { name, size } = copy;
  copy.delete();
  return {
    name,
    size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
  };
}
