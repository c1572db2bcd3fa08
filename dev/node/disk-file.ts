import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { InputError } from '../../src/model/errors';
import type { PickedFile } from '../../src/model/picked-file';
import { formatBytes } from '../../src/model/quantities';

export async function readDiskFile(path: string, maxBytes: number): Promise<PickedFile> {
  const name = basename(path);
  const found = await stat(path).catch(() => null);
  if (!found || found.isDirectory()) throw new InputError(`There is no file “${path}”.`);
  if (found.size > maxBytes) {
    throw new InputError(`“${name}” is too large. It can be up to ${formatBytes(maxBytes)}.`);
  }
  const bytes = await readFile(path);
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
