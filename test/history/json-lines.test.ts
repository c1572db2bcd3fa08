import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CHUNK_BYTES,
  MAX_LINE_LENGTH,
  parseRecord,
  parseTime,
  readLines,
} from '../../src/history/json-lines';
import { pickedFile } from './support';

const EMPTY_RECORD = '{"text":""}';
const nearChunkEnd = fc
  .tuple(fc.constantFrom(1, 2), fc.integer({ min: -4, max: 2 }))
  .map(([chunks, more]) => 'a'.repeat(chunks * CHUNK_BYTES - EMPTY_RECORD.length + more));
const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constant('é'.repeat(16_000)),
  nearChunkEnd,
);

test('every line comes once and in its place, whatever the line ends and wherever chunks end', async () => {
  const lineEnd = fc.constantFrom('\n', '\r\n', '\r');
  await fc.assert(
    fc.asyncProperty(
      fc.array(text, { minLength: 1 }),
      lineEnd,
      fc.boolean(),
      async (texts, end, endsLast) => {
        const content = texts.map((each) => JSON.stringify({ text: each })).join(end);
        const found = [];
        for await (const { lines } of readLines(pickedFile(content + (endsLast ? end : '')).read)) {
          found.push(...lines.map((line) => parseRecord(line)?.text ?? null));
        }
        expect(found).toEqual(texts.map((each) => (each.length > MAX_LINE_LENGTH ? null : each)));
      },
    ),
  );
});

test.each([
  ['2028-02-29T00:00:00Z', Date.UTC(2028, 1, 29)],
  ['2027-03-31T23:30:00.250-02:00', Date.UTC(2027, 3, 1, 1, 30, 0, 250)],
  ['2027-03-01 12:00:00+00:00', Date.UTC(2027, 2, 1, 12)],
  ['2027-02-29T00:00:00Z', null],
  ['2027-04-31T00:00:00Z', null],
  ['1970-01-01T00:00:00Z', null],
])('the time %s is %s', (text, time) => {
  expect(parseTime(text)).toBe(time);
});
