import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSafariRules } from '../../src/lists/safari-rules';
import { decodeText } from '../../src/model/text';
import { safariBlocks } from '../support/safari';

const source = (id, domains, thirdPartyOnly = true) => ({ id, domains, thirdPartyOnly });
const numbered = (name, length) => Array.from({ length }, (_, n) => `${name}${n}.example`);

test.each([
  ['https://ads.example/', true],
  ['wss://a.b.ads.example:8443/x', true],
  ['https://user:secret@ads.example/', true],
  ['https://bads.example/', false],
  ['https://ads-example/', false],
  ['https://ads.example.org/', false],
  ['https://news.example/?from=x.ads.example/', false],
  ['https://fine.ads.example/', false],
])('%s is blocked: %s', async (url, isBlocked) => {
  const { bytes } = await buildSafariRules([source('list', ['ads.example'])], ['fine.ads.example']);
  expect(safariBlocks(bytes, url)).toBe(isBlocked);
});

// WebKit ignores a misspelt key, so compiling the file does not show this.
test('rules have the keys that Safari reads', async () => {
  const { bytes } = await buildSafariRules([source('list', ['ads.example'])], []);
  expect(JSON.parse(decodeText(bytes)).at(-1)).toEqual({
    trigger: {
      'url-filter': '^[^:]+://+([^/]+[.@])?ads\\.example[:/]',
      'url-filter-is-case-sensitive': true,
      'load-type': ['third-party'],
    },
    action: { type: 'block' },
  });
});

test('the file is never empty', async () => {
  const { bytes, blockedDomains } = await buildSafariRules([source('list', [])], []);
  expect(JSON.parse(decodeText(bytes))).toHaveLength(1);
  expect(blockedDomains).toBe(0);
});

test('a domain that is already blocked or allowed takes no room', async () => {
  const sources = [source('a', ['ads.example']), source('b', ['x.ads.example', 'x.fine.example'])];
  expect(await buildSafariRules(sources, ['fine.example'])).toMatchObject({
    blockedDomains: 1,
    cut: [],
  });
});

test('a full file keeps the first domains and the allowlist, and says what it cut', async () => {
  const [own, long] = [numbered('own', 3), numbered('long', 100)];
  const sources = [source('own', own, false), source('long', long), source('last', ['z.example'])];
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 800, max: 3000 }), async (maxBytes) => {
      const { bytes, cut } = await buildSafariRules(sources, ['fine.own0.example'], maxBytes);
      const fitted = cut[0].fitted;
      const blocked = [...own, ...long.slice(0, 20), 'fine.own0.example'].filter((domain) =>
        safariBlocks(bytes, `https://${domain}/`),
      );
      expect(bytes.length).toBeLessThanOrEqual(maxBytes);
      expect(bytes.length).toBeGreaterThan(maxBytes - 200);
      expect(blocked).toEqual([...own, ...long.slice(0, fitted)]);
      expect(cut).toEqual([
        { id: 'long', fitted },
        { id: 'last', fitted: 0 },
      ]);
    }),
  );
});
