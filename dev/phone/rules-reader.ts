import { type ListIndex, openListIndex } from '../../src/filter/list-index';
import { Rules } from '../../src/filter/rules';
import { type Files, indexPath, SNAPSHOT_PATH } from '../../src/filter/shared-files';
import type { Snapshot } from '../../src/filter/snapshot';
import { decodeText } from '../../src/model/text';

/** Reads the rules as the filter does: from the shared files, keeping indexes that it has open. */
export async function readRules(files: Files, previous: Rules | null): Promise<Rules | null> {
  const bytes = await files.read(SNAPSHOT_PATH);
  if (!bytes) return previous;
  const snapshot: Snapshot = JSON.parse(decodeText(bytes));
  if (snapshot.revision === previous?.snapshot.revision) return previous;

  const listed = snapshot.verdicts.flat().flatMap(({ when }) => when.index ?? []);
  const indexes = new Map<string, ListIndex>();
  for (const name of new Set([snapshot.suffixIndex, ...listed])) {
    const index =
      previous?.indexes.get(name) ??
      openListIndex((await files.read(indexPath(name))) ?? new Uint8Array());
    if (index) indexes.set(name, index);
  }
  return new Rules(snapshot, indexes);
}
