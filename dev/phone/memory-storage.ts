import type { KeyValueStore } from '../../src/app/ports';
import type { Files } from '../../src/filter/shared-files';

/** The shared folder as the filter has it. */
export interface FilterFiles extends Files {
  append(path: string, bytes: Uint8Array): Promise<void>;
}

export function memoryFiles(): FilterFiles {
  const files = new Map<string, { buffer: Uint8Array; size: number }>();
  const contentOf = (path: string) => files.get(path)?.buffer.subarray(0, files.get(path)?.size);
  return {
    read: async (path) => contentOf(path)?.slice() ?? null,
    readRange: async (path, offset, length) =>
      contentOf(path)?.slice(offset, offset + length) ?? new Uint8Array(),
    async replace(path, bytes) {
      files.set(path, { buffer: new Uint8Array(bytes), size: bytes.length });
    },
    async append(path, bytes) {
      const file = files.get(path) ?? { buffer: new Uint8Array(), size: 0 };
      const size = file.size + bytes.length;
      const buffer = size <= file.buffer.length ? file.buffer : new Uint8Array(2 * size);
      if (buffer !== file.buffer) buffer.set(file.buffer);
      buffer.set(bytes, file.size);
      files.set(path, { buffer, size });
    },
    list: async (folder) =>
      [...files]
        .filter(([path]) => path.startsWith(folder) && path.lastIndexOf('/') === folder.length)
        .map(([path, { size }]) => ({ name: path.slice(folder.length + 1), size })),
    async remove(path) {
      files.delete(path);
    },
  };
}

export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    trim() {},
  };
}
