import { formatCount, MEGABYTE } from '../model/quantities';

export const CAP_UNITS = ['MB', 'GB'] as const;
type CapUnit = (typeof CAP_UNITS)[number];

const BYTES_PER = { MB: MEGABYTE, GB: 1000 * MEGABYTE };
const MAX_GIGABYTES = 100_000;
const MAX_TYPED_LENGTH = 24;

const WITH_UNIT = /^(.*?)\s*([MG]B)?$/;
const NUMBER = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const WITH_THOUSANDS = /^\d{1,3}(?:[.,]\d{3})+(?:[.,]\d+)?$/;
const PLAIN_THOUSANDS_MARK = /(\d)[ '’](?=\d{3}(?!\d))/g;

/** A cap as a form holds it. */
export interface TypedCap {
  amount: string;
  unit: CapUnit;
}

/** The keypad has the digits of the phone's region. */
const inWesternDigits = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');

function problemWith(number: string, typed: string): string | null {
  if (THOUSANDS_OR_DECIMALS.test(number)) {
    const whole = number.replace(/[.,]/, '');
    return `“${number}” could mean thousands or decimals. Write ${whole}, or use at most two decimals`;
  }
  if (NUMBER.test(number)) return null;
  if (WITH_THOUSANDS.test(number)) return `Write “${number}” without thousands separators`;
  return `“${typed}” is not a number of MB or GB. Enter one such as 500 or 1.5`;
}

/** Takes "1,5" and "1.5". A unit typed after the number stands over the chosen one. */
export function readCap({ amount, unit }: TypedCap): { bytes: number } | { problem: string } {
  const typed = amount.trim();
  if (typed === '') return { problem: 'Enter a cap, such as 500 or 1.5' };
  if (typed.length > MAX_TYPED_LENGTH) return { problem: 'This is too long for a cap' };
  const [, marked = '', typedUnit] = WITH_UNIT.exec(inWesternDigits(typed).toUpperCase()) ?? [];
  const number = marked.replace(PLAIN_THOUSANDS_MARK, '$1');
  const problem = problemWith(number, typed);
  if (problem) return { problem };

  const size = BYTES_PER[CAP_UNITS.find((known) => known === typedUnit) ?? unit];
  const bytes = Math.round(Number(number.replace(',', '.')) * size);
  if (bytes <= 0) return { problem: 'Enter a cap above zero' };
  if (bytes <= MAX_GIGABYTES * BYTES_PER.GB) return { bytes };
  return { problem: `Enter a cap of at most ${formatCount(MAX_GIGABYTES)} GB` };
}

/** Spells a cap so that `readCap` gives back the same bytes. */
export function typedCapOf(bytes: number): TypedCap {
  const unit = bytes >= BYTES_PER.GB && bytes % (BYTES_PER.GB / 100) === 0 ? 'GB' : 'MB';
  const amount = String(bytes / BYTES_PER[unit]);
  return { amount: THOUSANDS_OR_DECIMALS.test(amount) ? `${amount}0` : amount, unit };
}
