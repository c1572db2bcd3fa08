import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildListIndex, openListIndex } from '../../src/filter/list-index';
import { covers } from '../../src/model/host';

const host = fc
  .array(fc.constantFrom('a', 'b', 'ab', 'ads', 'x-1'), { minLength: 1, maxLength: 4 })
  .map((labels) => labels.join('.'));

test('an index answers as a search through its list would', () => {
  fc.assert(
    fc.property(fc.array(host), fc.array(host), (domains, hosts) => {
      const index = openListIndex(buildListIndex(domains));
      expect(index.count).toBe(new Set(domains).size);
      for (const asked of hosts) {
        expect(index.covers(asked)).toBe(domains.some((domain) => covers(domain, asked)));
        expect(index.has(asked)).toBe(domains.includes(asked));
      }
    }),
  );
});

test('a large index holds all of its domains and none of their near misses', () => {
  const domains = Array.from({ length: 200_000 }, (_, number) => `t${number}.example.com`);
  const index = openListIndex(buildListIndex(domains));
  expect(domains.filter((domain) => !index.covers(`www.${domain}`))).toEqual([]);
  expect(domains.filter((domain) => index.covers(`x${domain}`))).toEqual([]);
});

test('a cut file is no index', () => {
  const bytes = buildListIndex(['a.example', 'b.example']);
  for (let length = 0; length < bytes.length; length++) {
    expect(openListIndex(bytes.slice(0, length))).toBeNull();
  }
});
