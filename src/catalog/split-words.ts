import english from '../../generated/english-words.json';
import { words } from './data/listing';
import { lazy } from './lazy';

const LONGEST_WORD = 16;
const COMMON_IN_APP_NAMES = `app apps my go of tv fm pro lite mini tech web hub gym spa cab cafe vpn
  pdf wifi online emoji selfie sudoku mahjong`;

const dictionary = lazy(() => new Set(words(`${english.words} ${COMMON_IN_APP_NAMES}`)));

export const isEnglishWord = (text: string): boolean => dictionary().has(text.toLowerCase());

/**
 * Cuts `roadtrip` into the fewest English words. Text that is not made of them stays whole, and so
 * does text with capitals, whose author has already shown where its words begin.
 */
export function splitWords(text: string): string[] {
  const bestUpTo = new Map<number, string[]>([[0, []]]);
  for (let start = 0; start < text.length; start++) {
    const before = bestUpTo.get(start);
    if (!before) continue;
    for (let end = start + 1; end <= Math.min(text.length, start + LONGEST_WORD); end++) {
      const word = text.slice(start, end);
      // A tie keeps the earlier cut: "tank stars", not "tanks tars".
      const isBetter = before.length + 1 < (bestUpTo.get(end)?.length ?? Infinity);
      if (isBetter && dictionary().has(word)) bestUpTo.set(end, [...before, word]);
    }
  }
  return bestUpTo.get(text.length) ?? [text];
}
