import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { diskFiles } from '../../../dev/node/disk-files';
import { indexPath, SNAPSHOT_PATH } from '../../../src/filter/shared-files';
import { encodeText } from '../../../src/model/text';
import { spawnSwiftFilter } from '../../../tools/filter-tool';
import { INDEX_FILES } from '../../support/compiled';

export const writeSnapshot = (files, snapshot) =>
  files.replace(SNAPSHOT_PATH, encodeText(JSON.stringify(snapshot)));

export async function withIndexes(files) {
  for (const [name, bytes] of Object.entries(INDEX_FILES)) {
    await files.replace(indexPath(name), bytes);
  }
  return files;
}

/** A shared folder that holds the test lists, until the test ends. */
export async function sharedFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'filter-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return { folder, files: await withIndexes(diskFiles(folder)) };
}

export async function startSwiftFilter() {
  const { folder, files } = await sharedFolder();
  const child = spawnSwiftFilter(folder);
  const answers = createInterface(child.stdout)[Symbol.asyncIterator]();
  const stop = () => void child.kill();
  onTestFinished(stop);

  async function play(steps) {
    child.stdin.write(`${JSON.stringify(steps)}\n`);
    const { value, done } = await answers.next();
    if (done) throw new Error('The Swift filter has crashed');
    return JSON.parse(value);
  }
  return { files, play, stop };
}
