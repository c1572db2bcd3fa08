import { concatBytes } from '@noble/hashes/utils.js';
import { clear, createStore, promisifyRequest as done } from 'idb-keyval';
import type { FilterFiles } from '../phone/memory-storage';

// A file is the pieces that were written to it, each keyed by its path and the offset of its end.
type PieceKey = [path: string, end: number];

const withPieces = createStore('shared-folder', 'pieces');
const piecesOf = (path: string, after = -1) =>
  IDBKeyRange.bound([path, after], [path, Infinity], true);
const endOf = (cursor: IDBCursor) => (cursor.key as PieceKey)[1];

const write = (change: (pieces: IDBObjectStore) => unknown) =>
  withPieces('readwrite', async (pieces) => {
    await change(pieces);
    await done(pieces.transaction);
  });

/** The shared folder, in IndexedDB. */
export const storedFiles: FilterFiles = {
  async read(path) {
    const found = await withPieces('readonly', (pieces) => done(pieces.getAll(piecesOf(path))));
    return found.length > 0 ? concatBytes(...found) : null;
  },
  readRange: (path, offset, length) =>
    withPieces('readonly', async (pieces) => {
      const found: Uint8Array[] = [];
      const request = pieces.openCursor(piecesOf(path, offset));
      for (let cursor = await done(request); cursor; cursor = await done(request)) {
        const start = endOf(cursor) - cursor.value.length;
        found.push(cursor.value.subarray(Math.max(0, offset - start), offset + length - start));
        if (endOf(cursor) >= offset + length) break;
        cursor.continue();
      }
      return concatBytes(...found);
    }),
  replace: (path, bytes) =>
    write((pieces) => {
      pieces.delete(piecesOf(path));
      pieces.put(bytes, [path, bytes.length]);
    }),
  append: (path, bytes) =>
    write(async (pieces) => {
      const last = await done(pieces.openKeyCursor(piecesOf(path), 'prev'));
      if (bytes.length > 0) pieces.put(bytes, [path, (last ? endOf(last) : 0) + bytes.length]);
    }),
  async list(folder) {
    const inFolder = IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);
    const keys = await withPieces('readonly', (pieces) => done(pieces.getAllKeys(inFolder)));
    // Keys ascend, so the end that a path keeps is its size.
    return [...new Map(keys as PieceKey[])]
      .map(([path, size]) => ({ name: path.slice(folder.length + 1), size }))
      .filter(({ name }) => !name.includes('/'));
  },
  remove: (path) => write((pieces) => pieces.delete(piecesOf(path))),
};

export const eraseStoredFiles = () => clear(withPieces);
