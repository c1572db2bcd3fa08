import { isOnTop50 } from '../catalog/trackers';
import type { RecentBlock } from '../history/queries/recent-blocks';
import { HOUR, MINUTE } from '../model/time';

/** A host that an app was kept from. */
export interface Evidence extends RecentBlock {
  isNeeded: boolean;
}

export interface Suspect extends Evidence {
  /** What speaks for it as the cause, the strongest first. */
  reasons: string[];
}

interface Clue {
  weight: number;
  holds(block: Evidence, age: number): boolean;
  reason?: string;
}

const RETRIES = 3;

const CLUES: Clue[] = [
  { weight: 60, holds: ({ isNeeded }) => isNeeded, reason: 'The app needs it' },
  {
    weight: 25,
    holds: ({ wentQuiet, learned }) => wentQuiet || learned === 'maybe',
    reason: 'The app went quiet afterwards',
  },
  {
    weight: 20,
    holds: ({ tries }, age) => tries >= RETRIES && age < HOUR,
    reason: 'The app keeps trying it',
  },
  { weight: 15, holds: ({ blockReason }) => blockReason === 'domain', reason: 'Your own block' },
  { weight: 10, holds: ({ category }) => category === 'unknown', reason: 'Not a known tracker' },
  { weight: 15, holds: (_, age) => age < 10 * MINUTE },
  { weight: 15, holds: (_, age) => age < HOUR },
  // Apps are built to go on without these, since so many people block them.
  { weight: -15, holds: ({ category }) => category === 'advertising' },
  { weight: -20, holds: ({ destination }) => isOnTop50(destination) },
];

/** The likeliest cause of a broken app first. */
export function rankSuspects(blocks: readonly Evidence[], now: number): Suspect[] {
  return blocks
    .map((block) => {
      const clues = CLUES.filter(({ holds }) => holds(block, now - block.lastAt));
      const score = clues.reduce((sum, { weight }) => sum + weight, 0);
      return { ...block, score, reasons: clues.flatMap(({ reason }) => reason ?? []) };
    })
    .sort((a, b) => b.score - a.score || b.lastAt - a.lastAt);
}
