import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import worldCountries from 'world-countries';
import { CODES_BYTES, HEADER_BYTES, KEY_BYTES } from '../src/catalog/country-table';

const NO_COUNTRY = '--';
const ADDRESS_BYTES = { ipv4: 4, ipv6: 16 };
const RANGE = /^(\d+),(\d+),([A-Z]{2})$/gm;

type Family = keyof typeof KEY_BYTES;

interface Run {
  start: bigint;
  code: string;
}

/** Where several ranges share one key, the first of them decides. */
function readRuns(csv: string, family: Family): Run[] {
  const droppedBits = BigInt(8 * (ADDRESS_BYTES[family] - KEY_BYTES[family]));
  const runs: Run[] = [];
  const begin = (start: bigint, code: string) => {
    if (runs.at(-1)?.code !== code) runs.push({ start, code });
  };
  let next = 0n;
  for (const [, first = '', last = '', code = ''] of csv.matchAll(RANGE)) {
    const start = BigInt(first) >> droppedBits;
    const end = BigInt(last) >> droppedBits;
    if (end < next) continue;
    if (start > next) begin(next, NO_COUNTRY);
    begin(start > next ? start : next, code);
    next = end + 1n;
  }
  if (next < 1n << BigInt(8 * KEY_BYTES[family])) begin(next, NO_COUNTRY);
  return runs;
}

function encodeRuns(runs: Run[], family: Family, codes: string[]): Buffer {
  const keyBytes = KEY_BYTES[family];
  const numbers = new Map(codes.map((code, number) => [code, number]));
  const rows = Buffer.alloc(runs.length * (keyBytes + 1));
  const key = Buffer.alloc(8);
  runs.forEach(({ start, code }, row) => {
    const at = row * (keyBytes + 1);
    key.writeBigUInt64BE(start);
    key.copy(rows, at, key.length - keyBytes);
    rows.writeUInt8(numbers.get(code) ?? 0, at + keyBytes);
  });
  return rows;
}

/** Compiles ascending `first,last,code` lines, with addresses as decimal numbers. */
export function encodeCountryTable(csv: Record<Family, string>): Uint8Array {
  const ipv4 = readRuns(csv.ipv4, 'ipv4');
  const ipv6 = readRuns(csv.ipv6, 'ipv6');
  const codes = [...new Set([NO_COUNTRY, ...[...ipv4, ...ipv6].map((run) => run.code)])];
  const head = Buffer.alloc(HEADER_BYTES + CODES_BYTES);
  head.writeUInt32BE(ipv4.length, 0);
  head.writeUInt32BE(ipv6.length, 4);
  head.write(codes.join(''), HEADER_BYTES);
  return Buffer.concat([head, encodeRuns(ipv4, 'ipv4', codes), encodeRuns(ipv6, 'ipv6', codes)]);
}

function readDbIpRanges(family: Family): string {
  const file = `@ip-location-db/dbip-country/dbip-country-${family}-num.csv`;
  return readFileSync(createRequire(import.meta.url).resolve(file), 'latin1');
}

export const buildCountryTable = (): Uint8Array =>
  encodeCountryTable({ ipv4: readDbIpRanges('ipv4'), ipv6: readDbIpRanges('ipv6') });

export function buildCountryNames(): string {
  const countries = worldCountries.map(({ cca2, name, latlng: [lat, lon] }) => ({
    code: cca2,
    name: name.common,
    lon,
    lat,
  }));
  return JSON.stringify(countries.sort((a, b) => a.name.localeCompare(b.name, 'en')));
}
