import { expect, test } from 'vitest';
import { gradedTrackers, gradingOf } from '../../src/insights/grade';

const trackers = (counts) =>
  Object.entries(counts).flatMap(([category, length]) =>
    Array.from({ length }, (_, n) => ({ host: `${category}${n}.example`, category })),
  );
const nothing = () => false;
const LOUD = { host: 'ad.doubleclick.net', category: 'advertising' };

test.each([
  [{}, 100, 'A'],
  [{ fingerprinting: 1 }, 90, 'A'],
  [{ advertising: 1, telemetry: 1 }, 89, 'B'],
  [{ analytics: 5 }, 75, 'B'],
  [{ advertising: 1, fingerprinting: 1, analytics: 1, telemetry: 1 }, 74, 'C'],
  [{ advertising: 5 }, 60, 'C'],
  [{ advertising: 4, telemetry: 3 }, 59, 'D'],
  [{ fingerprinting: 6 }, 40, 'D'],
  [{ advertising: 7, analytics: 1 }, 39, 'F'],
  [{ fingerprinting: 30 }, 0, 'F'],
])('%o scores %i, which is %s', (counts, score, grade) => {
  expect(gradingOf(trackers(counts), nothing)).toMatchObject({ score, grade, unblocked: counts });
});

test('a blocked tracker costs nothing', () => {
  const grading = gradingOf(trackers({ advertising: 3 }), (host) => !host.includes('0'));
  expect(grading).toMatchObject({ score: 92, grade: 'A' });
});

test('trying to reach a Top 50 tracker holds an app at B, and never lifts it there', () => {
  expect(gradingOf([LOUD], () => true)).toMatchObject({ score: 100, grade: 'B', isCapped: true });
  const worse = gradingOf([LOUD, ...trackers({ fingerprinting: 3 })], nothing);
  expect(worse).toMatchObject({ grade: 'C', isCapped: false });
});

test('trackers of opened pages count only against a browser', () => {
  const fromPage = [{ ...LOUD, pageOnly: true }];
  expect(gradedTrackers(fromPage, false)).toEqual([]);
  expect(gradedTrackers(fromPage, true)).toEqual(fromPage);
});
