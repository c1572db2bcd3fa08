import { isOnTop50 } from '../catalog/trackers';
import type { TrackerHost } from '../history/queries/apps';
import type { TrackerCategory } from '../model/category';
import type { Grade } from '../model/grade';

export const FULL_SCORE = 100;

/** What each distinct, unblocked host takes off the score. */
export const PENALTIES: Record<TrackerCategory, number> = {
  advertising: 8,
  fingerprinting: 10,
  analytics: 5,
  telemetry: 3,
};

/** Below them all is F. */
const LOWEST_SCORES: readonly { grade: Grade; score: number }[] = [
  { grade: 'A', score: 90 },
  { grade: 'B', score: 75 },
  { grade: 'C', score: 60 },
  { grade: 'D', score: 40 },
];

export interface Grading {
  grade: Grade;
  score: number;
  /** How many hosts of each category the score paid for. */
  unblocked: Record<TrackerCategory, number>;
  /** The score is worth an A, but the app tried to reach a Top 50 tracker. */
  isCapped: boolean;
}

/** Pages that the user opened inside an app say nothing about that app, unless it is a browser. */
export const gradedTrackers = (trackers: readonly TrackerHost[], isBrowser: boolean) =>
  trackers.filter(({ pageOnly }) => isBrowser || !pageOnly);

/** `trackers` are distinct, and none is the app's own. */
export function gradingOf(
  trackers: readonly TrackerHost[],
  isBlocked: (host: string) => boolean,
): Grading {
  const unblocked = { advertising: 0, analytics: 0, fingerprinting: 0, telemetry: 0 };
  let score = FULL_SCORE;
  for (const { host, category } of trackers) {
    if (isBlocked(host)) continue;
    unblocked[category] += 1;
    score = Math.max(0, score - PENALTIES[category]);
  }
  const earned = LOWEST_SCORES.find((lowest) => score >= lowest.score)?.grade ?? 'F';
  const isCapped = earned === 'A' && trackers.some(({ host }) => isOnTop50(host));
  return { grade: isCapped ? 'B' : earned, score, unblocked, isCapped };
}
