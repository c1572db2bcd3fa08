import fc from 'fast-check';
import { expect, test } from 'vitest';
import { covers, domainSchema, normaliseHost } from '../../src/model/host';

test.each([
  [' Ads.Example.COM. ', 'ads.example.com'],
  ['*.example.com', 'example.com'],
  ['log_v2.example.net', 'log_v2.example.net'],
  ['Bücher.example', 'xn--bcher-kva.example'],
  ['例え。テスト', 'xn--r8jz45g.xn--zckzah'],
  ['faß.de', 'xn--fa-hia.de'],
  ['\u00a0exam\u200bple.com\n', 'example.com'],
  ['r3---sn-.example.com', 'r3---sn-.example.com'],
])('%j is typed for %s', (typed, domain) => {
  expect(domainSchema.parse(typed)).toBe(domain);
});

const refusalOf = (typed) => domainSchema.safeParse(typed).error.issues[0].message;

test.each(['https://x.com/a', 'x.com/a', 'x.com:443', 'x.com?q', 'me@x.com'])(
  '%s is more than a domain',
  (typed) => {
    expect(refusalOf(typed)).toBe('Enter a domain only');
  },
);

test.each([
  '',
  'com',
  'a b.com',
  'a..com',
  '-a.com',
  '192.0.2.1',
  'a.*.com',
  `${'a'.repeat(64)}.com`,
])('%j is no domain', (typed) => {
  expect(refusalOf(typed)).toBe('Enter a domain, such as example.com');
});

test('normalising twice changes nothing more', () => {
  const text = fc.oneof(fc.domain(), fc.string({ unit: 'grapheme' }), fc.mixedCase(fc.domain()));
  fc.assert(
    fc.property(text, (typed) => {
      const host = normaliseHost(typed);
      expect(normaliseHost(host ?? '')).toBe(host);
    }),
  );
});

test('a domain covers hosts only on label boundaries', () => {
  const hosts = ['ads.example', 'x.ads.example', 'notads.example', 'ads.example.test'];
  expect(hosts.map((host) => covers('ads.example', host))).toEqual([true, true, false, false]);
});
