import type { Address } from '../model/address';

/*
 * The layout of countries.bin, big-endian:
 *   header   the number of IPv4 rows and of IPv6 rows, four bytes each
 *   codes    256 two-letter country codes; number 0 stands for no country
 *   rows     IPv4, then IPv6, ascending: the first address of a run, then its country's number
 * A run ends where the next begins. An IPv6 row holds only the network half of its address.
 */
export const HEADER_BYTES = 8;
export const CODES_BYTES = 256 * 2;
export const KEY_BYTES = { ipv4: 4, ipv6: 8 };

interface Section {
  offset: number;
  rows: number;
  keyBytes: number;
}

const rowAt = ({ offset, keyBytes }: Section, row: number) => offset + row * (keyBytes + 1);

function startsAfter(view: DataView, at: number, key: number[]): boolean {
  for (let index = 0; index < key.length; index++) {
    const difference = view.getUint8(at + index) - (key[index] ?? 0);
    if (difference !== 0) return difference > 0;
  }
  return false;
}

function countryNumber(view: DataView, section: Section, address: Address): number {
  const key = address.toByteArray().slice(0, section.keyBytes);
  let low = 0;
  let high = section.rows;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (startsAfter(view, rowAt(section, middle), key)) high = middle;
    else low = middle + 1;
  }
  return low === 0 ? 0 : view.getUint8(rowAt(section, low - 1) + section.keyBytes);
}

function readSections(view: DataView): Record<keyof typeof KEY_BYTES, Section> | null {
  const offset = HEADER_BYTES + CODES_BYTES;
  if (view.byteLength < offset) return null;
  const ipv4 = { offset, rows: view.getUint32(0), keyBytes: KEY_BYTES.ipv4 };
  const ipv6 = {
    offset: rowAt(ipv4, ipv4.rows),
    rows: view.getUint32(4),
    keyBytes: KEY_BYTES.ipv6,
  };
  return rowAt(ipv6, ipv6.rows) === view.byteLength ? { ipv4, ipv6 } : null;
}

/** Gives the two-letter code of an address's country. It searches the bytes where they lie. */
export function openCountryTable(bytes: Uint8Array): (address: Address) => string | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const sections = readSections(view);
  if (!sections) throw new Error('The country table is damaged');

  return (address) => {
    const country = countryNumber(view, sections[address.kind()], address);
    if (country === 0) return null;
    const at = HEADER_BYTES + country * 2;
    return String.fromCharCode(view.getUint8(at), view.getUint8(at + 1));
  };
}
