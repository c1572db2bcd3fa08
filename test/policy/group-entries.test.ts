import fc from 'fast-check';
import { expect, test } from 'vitest';
import { domainSchema } from '../../src/model/host';
import { MAX_DOMAINS } from '../../src/model/setup';
import { MAX_LIST_BYTES, readGroupEntries } from '../../src/policy/group-entries';

const read = (text, present = []) =>
  readGroupEntries(text, present).map((entry) => `${entry.kind} ${entry.text}`);

test.each(
  Object.entries({
    'plain lines': 'a.example\nb.example\n',
    'a Windows file': '\ufeffa.example\r\n\r\nb.example\r\n',
    'old Mac line ends': 'a.example\rb.example',
    'other spellings': '  A.Example. \n*.b.example\u00a0',
    comments: '# c.example\n! c.example\n// c.example\n; c.example\na.example\nb.example',
    'inline comments': 'a.example # see c.example\nb.example#ads',
    'a hosts file':
      '127.0.0.1 localhost localhost.localdomain\n::1 ip6-loopback\nfe80::1%lo0 localhost\n' +
      '255.255.255.255 broadcasthost\n0.0.0.0 0.0.0.0\n0.0.0.0\ta.example b.example',
    'filter rules': '[Adblock Plus 2.0]\n! Title: c.example\n||a.example^\n||b.example^',
    commas: 'a.example,b.example,',
    spaces: 'a.example b.example',
    'a spreadsheet': 'sep=;\n;"a.example";\n;"b.example";\n;;',
    'curly quotes': '“a.example”, ‘b.example’',
    'a JSON array': '["a.example", "b.example"]',
    'a list from a note': '- a.example\n2. b.example',
  }),
)('reads %s', (_, text) => {
  expect(read(text)).toEqual(['new a.example', 'new b.example']);
});

test('judges duplicates after normalising, in the list and against the group', () => {
  expect(read('BÜCHER.example\nxn--bcher-kva.example\n||a.example^', ['a.example'])).toEqual([
    'new xn--bcher-kva.example',
    'duplicate xn--bcher-kva.example',
    'duplicate a.example',
  ]);
});

test.each([
  ['https://a.example/page', 'Enter a domain only'],
  ['a.example:8080', 'Enter a domain only'],
  ['203.0.113.9', 'An address, not a domain'],
  ['nonsense', 'Not a domain'],
  ['co.uk', 'Shared by many unrelated sites'],
  ['a.example,b.example##.banner', 'Only plain ||domain^ rules can be used'],
  ['a.example#@#.banner', 'Only plain ||domain^ rules can be used'],
  ['@@||a.example^', 'Only plain ||domain^ rules can be used'],
  ['||a.example^$script,domain=b.example', 'Only plain ||domain^ rules can be used'],
  ['||a.example/ads^', 'Only plain ||domain^ rules can be used'],
])('takes no domain from %s, and says why', (text, problem) => {
  expect(readGroupEntries(`\n${text}`, [])).toEqual([{ kind: 'invalid', text, line: 2, problem }]);
});

test('fills a group to its limit, and refuses what goes beyond', () => {
  const full = Array.from({ length: MAX_DOMAINS }, (_, n) => `0.0.0.0 h${n}.example`).join('\n');
  expect(readGroupEntries(full, [])).toHaveLength(MAX_DOMAINS);
  expect(() => readGroupEntries(full, ['a.example'])).toThrow('20,000 domains at most');
  expect(() => read('#'.repeat(MAX_LIST_BYTES + 1))).toThrow('2 MB at most');
});

test('names the cause for a file that is not UTF-8 text', () => {
  expect(() => read(Buffer.from('a.example', 'utf16le').toString())).toThrow('UTF-8');
});

test('every format and line end gives the same domains', () => {
  const formats = ['%', '0.0.0.0 %', ':: % # ads', '||%^', '"%",', '\t% '];
  const lines = fc.uniqueArray(
    fc.tuple(fc.stringMatching(/^[a-z][a-z0-9_]{0,9}\.example$/), fc.constantFrom(...formats)),
    { selector: ([domain]) => domain },
  );
  fc.assert(
    fc.property(lines, fc.constantFrom('\n', '\r\n', '\n\n'), (pairs, lineEnd) => {
      const text = pairs.map(([domain, format]) => format.replace('%', domain)).join(lineEnd);
      expect(read(text)).toEqual(pairs.map(([domain]) => `new ${domain}`));
    }),
  );
});

test('whatever the text, what is new can be saved as it stands', () => {
  const pieces = fc.constantFrom(...'aÉ0.-_*|^$#!@/:,;" \n', '.example', '0.0.0.0 ');
  fc.assert(
    fc.property(fc.string({ unit: pieces, size: 'medium' }), (text) => {
      for (const entry of readGroupEntries(text, [])) {
        if (entry.kind === 'new') expect(domainSchema.parse(entry.text)).toBe(entry.text);
      }
    }),
  );
});
