import { words } from './data/listing';

const DOMAIN_ENDING =
  /^(?:[a-z]{2}|com|org|net|edu|gov|gob|asn|biz|info|mobi|xyz|app|air|dev|pro)$/;
const FILLER = new Set(
  words(`ios iphone ipad app apps application appstore mobile mobileapp iosapp iphoneapp client
    universal native prod production release main www com org net io`),
);
const GENERIC = new Set(
  words(`admin agent banking booking browser business calculator connect consumer customer delivery
    driver editor events games guide lite manager member messenger online parent partner passenger
    player portal premium provider radio reader rider scanner service social sports staff store
    student tracker travel video viewer`),
);
// Five digits in a row, or digits and letters in turns, come from an app builder, not a person.
const SERIAL_NUMBER = /\d{5}|\d[a-z]{1,3}\d+[a-z]|^\d+$/i;
const WORD = /\d+[a-z]{0,2}(?![a-z])|\d+|\p{Lu}+(?!\p{Ll})|\p{Lu}?[\p{Ll}\p{Lo}]+/gu;
const PLATFORM = /iOS|iPhone|iPad|iphone|ipad$/g;
const LONGEST_VAGUE_NAME = 4;

const isFiller = (word: string) => FILLER.has(word.toLowerCase());

function capitalise(word: string): string {
  const isAbbreviation = /^[b-df-hj-np-tv-xz]{2,5}$/.test(word);
  return isAbbreviation ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
}

function readLabel(label: string): string {
  if (isFiller(label) || SERIAL_NUMBER.test(label)) return '';
  const parts = label.replace(PLATFORM, ' ').match(WORD) ?? [];
  return parts
    .filter((word) => !isFiller(word))
    .map(capitalise)
    .join(' ');
}

const letters = (name: string) => name.toLowerCase().replaceAll(' ', '');

/** `com.acme.RoadTrip.ios` reads "Road Trip". The maker is added to a vague or taken name. */
export function nameFromId(appId: string, isTaken: (name: string) => boolean): string {
  const labels = appId.split('.');
  const start = labels.findIndex((label, at) => at === 2 || !DOMAIN_ENDING.test(label));
  const [maker, ...rest] = labels.slice(start).map(readLabel).filter(Boolean);
  if (!maker) return appId;

  const product = [...new Set(rest)].join(' ');
  if (letters(product).includes(letters(maker))) return product;
  if (letters(maker).includes(letters(product))) return maker;
  const isVague =
    letters(product).length <= LONGEST_VAGUE_NAME ||
    GENERIC.has(letters(product)) ||
    isTaken(product);
  return isVague ? `${maker} ${product}` : product;
}
