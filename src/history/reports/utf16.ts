import type { PickedFile } from '../../model/picked-file';

const BYTE_ORDER_MARK = 0xfeff;
const LAST_ASCII = 0x7f;
const QUESTION_MARK = 0x3f;

function codeUnitsOf(bytes: Uint8Array, isLittleEndian: boolean): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const length = Math.floor(bytes.length / 2);
  return Array.from({ length }, (_, at) => view.getUint16(2 * at, isLittleEndian));
}

/**
 * Reads a file that an editor saved again as UTF-16 as the ASCII that a report's bundle ids, hosts
 * and times are written in. Any other file is returned as it is.
 */
export async function withoutUtf16(file: PickedFile): Promise<PickedFile> {
  const start = await file.read(0, 2);
  const isLittleEndian = [true, false].find(
    (each) => codeUnitsOf(start, each)[0] === BYTE_ORDER_MARK,
  );
  if (isLittleEndian === undefined) return file;
  return {
    name: file.name,
    size: Math.floor(file.size / 2) - 1,
    async read(offset, length) {
      const units = codeUnitsOf(await file.read(2 * (offset + 1), 2 * length), isLittleEndian);
      return Uint8Array.from(units, (unit) => (unit > LAST_ASCII ? QUESTION_MARK : unit));
    },
  };
}
