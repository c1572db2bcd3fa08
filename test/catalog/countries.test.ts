import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { describe, expect, test } from 'vitest';
import { countryByCode } from '../../src/catalog/countries';
import { CODES_BYTES, HEADER_BYTES, openCountryTable } from '../../src/catalog/country-table';
import { parseAddress } from '../../src/model/address';
import { encodeCountryTable } from '../../tools/countries';

const bundled = readFileSync('generated/countries.bin');

describe('the bundled table', () => {
  test.each([
    ['8.8.8.8', 'US'],
    ['1.0.0.255', 'AU'],
    ['1.0.1.0', 'CN'],
    ['133.11.0.1', 'JP'],
    ['64:ff9b::133.11.0.1', 'JP'],
    ['2001:200::1', 'JP'],
    ['2a01:4f8::1', 'DE'],
    ['10.0.0.1', null],
    ['255.255.255.255', null],
    ['::1', null],
  ])('places %s in %s', (address, code) => {
    expect(openCountryTable(bundled)(parseAddress(address))).toBe(code);
  });

  test('is read at any offset in a buffer', () => {
    const shifted = Buffer.concat([Buffer.alloc(1), bundled]).subarray(1);
    expect(openCountryTable(shifted)(parseAddress('8.8.8.8'))).toBe('US');
  });

  test.each([0, 5, -1])('is refused when cut off at %i', (end) => {
    expect(() => openCountryTable(bundled.subarray(0, end))).toThrow('damaged');
  });

  test('holds only countries that have a name and a place', () => {
    const codes = bundled.toString('latin1', HEADER_BYTES, HEADER_BYTES + CODES_BYTES);
    expect(codes.match(/[A-Z]{2}/g).filter((code) => !countryByCode(code))).toEqual([]);
    expect(countryByCode('JP')).toEqual({ code: 'JP', name: 'Japan', lon: 138, lat: 36 });
  });
});

test.each([
  ['ipv4', 4],
  ['ipv6', 16],
])('any %s ranges, with any gaps, are found again from edge to edge', (family, length) => {
  const shift = BigInt(8 * length - 4);
  const sixteenths = fc.array(fc.constantFrom('DE', 'JP', null), { minLength: 16, maxLength: 16 });
  fc.assert(
    fc.property(sixteenths, (codes) => {
      const lines = codes.flatMap((code, at) =>
        code ? `${BigInt(at) << shift},${(BigInt(at + 1) << shift) - 1n},${code}` : [],
      );
      const table = encodeCountryTable({ ipv4: '', ipv6: '', [family]: lines.join('\n') });
      const countryAt = (first, rest) =>
        openCountryTable(table)(ipaddr.fromByteArray([first, ...Array(length - 1).fill(rest)]));
      expect(codes.map((_, at) => countryAt(at * 16, 0))).toEqual(codes);
      expect(codes.map((_, at) => countryAt(at * 16 + 15, 255))).toEqual(codes);
    }),
  );
});
