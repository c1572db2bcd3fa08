import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from '../model/picked-file';

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const [asset] = assets ?? [];
  if (!asset) return null;

  // The picker hands over a copy, never the original. The open handle keeps it readable once it
  // is deleted, so that not even a crash leaves it behind.
  const copy = new File(asset.uri);
  const handle = copy.open(FileMode.ReadOnly);
  const { size } = copy;
  copy.delete();
  return {
    name: asset.name,
    size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
  };
}
