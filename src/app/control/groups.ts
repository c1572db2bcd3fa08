import { decodeText } from '../../model/text';
import { refuseLargeList } from '../../policy/group-entries';
import type { App } from '../app';

export interface ListFile {
  name: string;
  text: string;
}

/** Null if the user cancels. */
export async function openListFile(app: App): Promise<ListFile | null> {
  const file = await app.ports.pickFile();
  if (!file) return null;
  refuseLargeList(file.size);
  return { name: file.name, text: decodeText(await file.read(0, file.size)) };
}
