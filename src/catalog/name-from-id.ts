import { words } from './data/listing';
import { isEnglishWord, splitWords } from './split-words';

const DOMAIN_ENDING = /^(?:(?:[a-z]{2}|com|org|net|edu|gov|biz|info|mobi|xyz|air|dev|pro)\.){0,2}/;
const FILLER = new Set(
  words(`app apps application appstore mobile mobil client universal prod production release www
    com org net io`),
);
// Five digits in a row, or digits and letters in turns, come from an app builder, not a person.
const SERIAL_NUMBER = /\d{5}|\d[a-z]{1,3}\d+[a-z]|^\d+$/i;
const PLATFORM = /iOS|IOS|i[Pp]hone|i[Pp]ad\b|\bios(?=app|\b)/g;
// The ends of the first words in `RoadTrip`, `Level2`, `BBCNews` and `100doors`.
const WORD_END = /[a-z]{2}(?=[A-Z\d])|[A-Z]{2}(?=[A-Z][a-z])|\d(?=[A-Za-z][a-z]{2})/g;
const ABBREVIATION = /^[b-df-hj-np-tv-xz\d]{2,5}$/;
const LONGEST_VAGUE_NAME = 4;

function capitalise(word: string): string {
  if (ABBREVIATION.test(word)) return word.toUpperCase();
  return word === word.toLowerCase() ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

const isFiller = (word: string) => FILLER.has(word.toLowerCase());

function readLabel(label: string): string {
  if (isFiller(label) || SERIAL_NUMBER.test(label)) return '';
  const spaced = label.replace(/[-_]/g, ' ').replace(PLATFORM, ' ').replace(WORD_END, '$& ');
  const parts = words(spaced).flatMap(splitWords);
  while (isFiller(parts.at(-1) ?? '')) parts.pop();
  return parts.map(capitalise).join(' ');
}

const letters = (name: string) => name.toLowerCase().replaceAll(' ', '');
const repeats = (name: string, part: string) => letters(name).includes(letters(part));

/** `com.acme.roadtrip.ios` reads "Road Trip". The maker is added to a vague or taken name. */
export function nameFromId(appId: string, isTaken: (name: string) => boolean): string {
  const [maker, ...rest] = appId
    .replace(DOMAIN_ENDING, '')
    .split('.')
    .map(readLabel)
    .filter(Boolean);
  if (!maker) return appId;

  const product = rest.filter((part, at) => !repeats(rest[at + 1] ?? '', part)).join(' ');
  if (repeats(product, maker)) return product;
  if (repeats(maker, product)) return maker;
  const isVague = letters(product).length <= LONGEST_VAGUE_NAME || isEnglishWord(product);
  return isVague || isTaken(product) ? `${maker} ${product}` : product;
}
