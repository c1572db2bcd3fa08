import { expect, test } from 'vitest';
import { formatBytes } from '../../src/model/quantities';

test.each([
  [0, '0 KB'],
  [999, '< 1 KB'],
  [1540, '1.54 KB'],
  [999_600, '1 MB'],
  [1_500_000, '1.5 MB'],
  [5e9, '5 GB'],
])('%i bytes read as %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});
