import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scrubText } from '../../../src/app/crash/scrub';

test.each([
  ["Cannot read property 'host' of undefined", 'Cannot read property … of undefined'],
  ['Error code 13: database or disk is full', 'Error code 13: database or disk is full'],
  ['SQLITE_IOERR: disk I/O error', 'SQLITE_IOERR: disk I/O error'],
  ['The file “Flat 42” couldn’t be opened.', "The file … couldn't be opened."],
  ['networks: Flat 42 stands there twice', '… there …'],
])('"%s" stays readable', (text, scrubbed) => {
  expect(scrubText(text, [])).toBe(scrubbed);
});

test('a name made of common words goes if the user has it', () => {
  expect(scrubText('Cannot save "Access denied, no"', ['Access denied, no'])).toBe('Cannot save …');
});

test('no host or address survives, whatever stands around it', () => {
  const secret = fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6(), fc.webUrl(), fc.constant('not.found'));
  const glue = fc.constantFrom('', ' ', '(', ')', ':', '.', ',', '"', '\n', ' code ');
  fc.assert(
    fc.property(glue, secret, glue, (before, text, after) => {
      const scrubbed = scrubText(`failed ${before}${text}${after}`, []);
      expect(scrubbed).toMatch(/^failed (code )?…( code)?$/);
    }),
  );
});
