import ipaddr from 'ipaddr.js';
import { InputError } from '../model/errors';
import { domainSchema, isPublicSuffix } from '../model/host';
import { formatBytes, formatCount, MEGABYTE } from '../model/quantities';
import { MAX_DOMAINS } from '../model/setup';

export const MAX_LIST_BYTES = 2 * MEGABYTE;
/** With repeats and invalid entries. */
const MAX_ENTRIES = 3 * MAX_DOMAINS;

const QUOTES = /["'“”‘’„]/g;
const COMMENT = /^(?:!|;\s|\[adblock|sep=.$)|(?:^|\s)\/\/|\s!|#/i;
/** Such a rule names the site on which it hides an element, which is not a site to block. */
const HIDING_RULE = /^[^\s#!]+#[@?$%]*#\S/;
const CONDITIONAL_RULE = /^@@|[\^/]\$|^\|\|\S*\$/;
const SEPARATORS = /[\s,;[\]]+/;
const BLOCKING_RULE = /^\|\|(.+)\^$/;
const LIST_MARK = /^(?:[-*•|]|\d+[.)])?$/;
const OWN_MACHINE = /^(?:localhost\d?(?:\.localdomain\d?)?|local|broadcasthost|ip6-[a-z]+)$/i;

export type GroupEntry =
  | { kind: 'new' | 'duplicate'; text: string; line: number }
  | { kind: 'invalid'; text: string; line: number; problem: string };

const isAddress = (word: string) => /^\d+(?:\.\d+){3}$|:/.test(word) && ipaddr.isValid(word);

/** A filter rule that does more than block a domain stays in one piece, and is refused as such. */
function wordsOf(rawLine: string): string[] {
  const line = rawLine.replace(QUOTES, '').trim();
  if (HIDING_RULE.test(line)) return [line];
  const [content = ''] = line.split(COMMENT, 1);
  if (CONDITIONAL_RULE.test(content)) return [content];
  const words = content.split(SEPARATORS).filter((word) => !LIST_MARK.test(word));
  const isHostsLine = words.length > 1 && isAddress(words[0] ?? '');
  return words.filter((word) => !OWN_MACHINE.test(word) && !(isHostsLine && word === words[0]));
}

function problemOf(word: string): string {
  if (isAddress(word)) return 'An address, not a domain';
  if (HIDING_RULE.test(word) || CONDITIONAL_RULE.test(word) || word.startsWith('||')) {
    return 'Only plain ||domain^ rules can be used';
  }
  return /[/:]/.test(word) ? 'Enter a domain only' : 'Not a domain';
}

function entryOf(text: string, line: number, known: ReadonlySet<string>): GroupEntry {
  const { data: domain } = domainSchema.safeParse(BLOCKING_RULE.exec(text)?.[1] ?? text);
  if (!domain) return { kind: 'invalid', text, line, problem: problemOf(text) };
  if (isPublicSuffix(domain)) {
    return { kind: 'invalid', text, line, problem: 'Shared by many unrelated sites' };
  }
  return { kind: known.has(domain) ? 'duplicate' : 'new', text: domain, line };
}

export function refuseLargeList(size: number): void {
  if (size <= MAX_LIST_BYTES) return;
  throw new InputError(`A list for a group can be ${formatBytes(MAX_LIST_BYTES)} at most.`);
}

/** Reads plain domains, hosts lines and `||domain^` rules for a group that holds `present`. */
export function readGroupEntries(text: string, present: readonly string[]): GroupEntry[] {
  refuseLargeList(text.length);
  if (text.includes('\0')) throw new InputError('This is not plain text. Save the list as UTF-8.');
  const known = new Set(present);
  const entries: GroupEntry[] = [];
  for (const [at, line] of text.split(/\r?\n|[\r\u2028]/).entries()) {
    for (const word of wordsOf(line)) {
      const entry = entryOf(word, at + 1, known);
      entries.push(entry);
      if (entry.kind === 'new') known.add(entry.text);
      if (known.size > MAX_DOMAINS || entries.length > MAX_ENTRIES) {
        const most = formatCount(MAX_DOMAINS);
        throw new InputError(`This list is too long. A group holds ${most} domains at most.`);
      }
    }
  }
  return entries;
}
