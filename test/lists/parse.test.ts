import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openListIndex } from '../../src/filter/list-index';
import { indexList, MAX_LIST_BYTES, readList } from '../../src/lists/parse';
import { isPublicSuffix, normaliseHost } from '../../src/model/host';
import { encodeText } from '../../src/model/text';

const domainsIn = (id, text) =>
  [...readList(id, encodeText(text))].flatMap((batch) => batch.domains);

test('a plain list is normalised, and counts each domain once', async () => {
  const text =
    '\ufeff# Title\r\n\r\n A.Example.NET. \r\na.example.net\rbücher.example\nx_y.example';
  expect(domainsIn('hagezi', text)).toEqual([
    'a.example.net',
    'a.example.net',
    'xn--bcher-kva.example',
    'x_y.example',
  ]);
  const { index, ...counts } = await indexList('hagezi', encodeText(text));
  expect(counts).toEqual({ domainCount: 3, skippedLines: 0 });
  expect(openListIndex(index).covers('cdn.a.example.net')).toBe(true);
  expect(openListIndex(index).covers('example.net')).toBe(false);
});

test.each([
  'com',
  'co.uk',
  'CO.UK',
  'github.io',
  'anything.ck',
  '203.0.113.9',
  '2001:db8::1',
  'https://a.example/x',
  'two words.example',
  `${'a'.repeat(64)}.example`,
])('%s is skipped', async (line) => {
  expect(await indexList('hagezi', encodeText(`${line}\nkept.example\n`))).toMatchObject({
    domainCount: 1,
    skippedLines: 1,
  });
});

test('only bare domain rules are kept from EasyPrivacy', async () => {
  const text = `[Adblock Plus 1.1]
! note
||a.example^
  ||B.example^ 
||c.example^$third-party
||d.example/p.gif^
@@||e.example^
||f.*.example^
||203.0.113.9^
g.example
##.banner`;
  expect(domainsIn('easyprivacy', text)).toEqual(['a.example', 'b.example']);
  expect((await indexList('easyprivacy', encodeText(text))).skippedLines).toBe(7);
});

test('an endless line costs only itself', () => {
  const text = `a.example\n${'x'.repeat(100_000)}.example\nb.example`;
  expect(domainsIn('hagezi', text)).toEqual(['a.example', 'b.example']);
});

test('an empty or oversized list is refused', async () => {
  await expect(indexList('hagezi', encodeText('# nothing\n'))).rejects.toThrow('no domains');
  await expect(indexList('hagezi', new Uint8Array(MAX_LIST_BYTES + 1))).rejects.toThrow('32 MB');
});

test('progress rises to the end of a long list', async () => {
  const text = Array.from({ length: 10_000 }, (_, n) => `t${n}.example`).join('\n');
  const shares = [];
  const { domainCount } = await indexList('hagezi', encodeText(text), (at) => shares.push(at));
  expect(domainCount).toBe(10_000);
  expect(shares.length).toBeGreaterThan(10);
  expect(shares).toEqual(shares.toSorted());
  expect(shares.at(-1)).toBe(1);
});

test('any list reads as it would line by line, wherever its batches end', () => {
  const pieces = fc.constantFrom('a', 'B', '7', '.', '.', '-', '_', ' ', 'ü', '#', 'co', 'uk');
  const line = fc.array(pieces, { maxLength: 9 }).map((parts) => parts.join(''));
  const lineEnd = fc.constantFrom('\n', '\r\n', '\r');
  fc.assert(
    fc.property(fc.array(line, { minLength: 30 }), lineEnd, fc.nat(100), (lines, end, shift) => {
      const text = ['#'.repeat(8090 + shift), ...lines].join(end);
      const expected = lines.map(normaliseHost).filter((host) => host && !isPublicSuffix(host));
      expect(domainsIn('hagezi', text)).toEqual(expected);
    }),
  );
});
