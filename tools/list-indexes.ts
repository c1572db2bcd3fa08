import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fullList, TOP_50 } from '../src/catalog/trackers';
import { buildListIndex } from '../src/filter/list-index';
import { isPublicSuffix } from '../src/model/host';

/** Labels from the top level down. `$` marks the end of a suffix. */
interface SuffixTree {
  [label: string]: SuffixTree;
}

function suffixesIn(tree: SuffixTree, labels: string[] = []): string[] {
  return Object.entries(tree).flatMap(([label, below]) =>
    label === '$' ? labels.join('.') : suffixesIn(below, [label, ...labels]),
  );
}

/** tldts, which the app asks, cannot list its suffixes. tldjs can, and tldts has the last word. */
function suffixRules(): string[] {
  const folder = dirname(createRequire(import.meta.url).resolve('tldjs'));
  const { rules } = JSON.parse(readFileSync(join(folder, 'rules.json'), 'utf8'));
  return suffixesIn(rules).filter((rule) => isPublicSuffix(rule.replace('*', 'a')));
}

export const buildSuffixIndex = (): Uint8Array => buildListIndex(suffixRules());

export const buildSuffixRules = (): string => JSON.stringify({ rules: suffixRules().join(' ') });

export const buildTop50Index = (): Uint8Array => buildListIndex(TOP_50);

export const buildFullIndex = (): Uint8Array => buildListIndex(fullList());
