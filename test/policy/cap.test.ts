import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCap, typedCapOf } from '../../src/policy/cap';

test.each([
  ['10', 'MB', 10_000_000],
  ['1.5', 'GB', 1_500_000_000],
  ['1,5', 'GB', 1_500_000_000],
  [' 1,25 ', 'MB', 1_250_000],
  [',5', 'GB', 500_000_000],
  ['2.', 'GB', 2_000_000_000],
  ['0,500', 'GB', 500_000_000],
  ['4.35', 'GB', 4_350_000_000],
  ['1 500', 'MB', 1_500_000_000],
  ['1\u202f500,5', 'MB', 1_500_500_000],
  ['1,5 gb', 'MB', 1_500_000_000],
  ['500MB', 'GB', 500_000_000],
  ['١٫٥', 'GB', 1_500_000_000],
  ['１０', 'MB', 10_000_000],
])('reads “%s” %s', (amount, unit, bytes) => {
  expect(readCap({ amount, unit })).toEqual({ bytes });
});

test.each([
  ['', 'Enter a cap'],
  ['lots', '“lots” is not a number'],
  ['1e3', '“1e3” is not a number'],
  ['0x10', '“0x10” is not a number'],
  ['1.2.3', '“1.2.3” is not a number'],
  ['1 5', '“1 5” is not a number'],
  ['5 TB', '“5 TB” is not a number of MB or GB'],
  ['0', 'above zero'],
  ['-5', 'above zero'],
  ['0.0000000001', 'above zero'],
  ['1,500', '“1,500” could mean thousands or decimals. Write 1500'],
  ['1.500', '“1.500” could mean thousands or decimals. Write 1500'],
  ['1.500,5', 'without thousands separators'],
  ['999999999999', 'at most 100,000 GB'],
  ['9'.repeat(1_000_000), 'too long'],
])('refuses case %# by name', (amount, problem) => {
  expect(readCap({ amount, unit: 'MB' })).toEqual({ problem: expect.stringContaining(problem) });
});

test('a saved cap opens in the form as the same bytes', () => {
  const caps = fc.oneof(
    fc.integer({ min: 1, max: 1e14 }),
    fc.integer({ min: 1, max: 1e7 }).map((kilobytes) => kilobytes * 1000),
    fc.integer({ min: 1, max: 1e5 }).map((megabytes) => megabytes * 1e6),
  );
  fc.assert(
    fc.property(caps, (bytes) => {
      expect(readCap(typedCapOf(bytes))).toEqual({ bytes });
    }),
    { examples: [[1], [1_125_000], [1_125_000_000]] },
  );
});

test('any text gives a whole number of bytes above zero, or a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0015., -eGB\n') }), (amount) => {
      const cap = readCap({ amount, unit: 'GB' });
      expect('problem' in cap || (Number.isSafeInteger(cap.bytes) && cap.bytes > 0)).toBe(true);
    }),
  );
});
