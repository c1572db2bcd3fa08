import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../model/picked-file';
import { takeCopy } from './take-copy';

export async function pickFile(): Promise<PickedFile | null> {
  // The picker hands over a copy as it is, never the original.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const [asset] = assets ?? [];
  return asset ? { ...takeCopy(new File(asset.uri)), name: asset.name } : null;
}
