export const MEGABYTE = 1_000_000;

const MOST_NAMED = 3;
const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const wholeNumber = new Intl.NumberFormat('en');
const threeDigits = new Intl.NumberFormat('en', { maximumSignificantDigits: 3 });

export const formatCount = (count: number): string => wholeNumber.format(count);

/** "1 app", "1,200 apps". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** In decimal units, as carriers bill: "1.5 MB". */
export function formatBytes(bytes: number): string {
  if (bytes < 1000) return bytes === 0 ? '0 KB' : '< 1 KB';
  let amount = bytes / 1000;
  let unit = 0;
  for (; amount >= 999.5 && unit < BYTE_UNITS.length - 1; unit += 1) amount /= 1000;
  return `${threeDigits.format(amount)} ${BYTE_UNITS[unit]}`;
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** "A", "A and B", "A, B, C and 4 more". */
export function nameSome(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  const named = more > 0 ? [...names.slice(0, MOST_NAMED), `${formatCount(more)} more`] : names;
  return [named.slice(0, -1).join(', '), named.at(-1)].filter(Boolean).join(' and ');
}
