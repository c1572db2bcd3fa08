import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import type { Files } from '../../src/filter/shared-files';

/** The shared folder on a real disk, where the Swift filter can reach it. */
export function diskFiles(root: string): Files {
  const at = (...path: string[]) => join(root, ...path);
  const read = async (path: string) =>
    fs.existsSync(at(path)) ? new Uint8Array(fs.readFileSync(at(path))) : null;
  return {
    read,
    readRange: async (path, offset, length) =>
      (await read(path))?.slice(offset, offset + length) ?? new Uint8Array(),
    async replace(path, bytes) {
      fs.mkdirSync(dirname(at(path)), { recursive: true });
      fs.writeFileSync(at('draft'), bytes);
      fs.renameSync(at('draft'), at(path));
    },
    list: async (folder) =>
      (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []).map((name) => ({
        name,
        size: fs.statSync(at(folder, name)).size,
      })),
    remove: async (path) => fs.rmSync(at(path), { force: true }),
  };
}
