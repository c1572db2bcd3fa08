import fc from 'fast-check';
import { expect, test } from 'vitest';
import { InputError } from '../../src/model/errors';
import {
  changesOnRestore,
  MAX_BACKUP_BYTES,
  readBackup,
  writeBackup,
} from '../../src/policy/backup';
import { parseSetup } from '../../src/policy/parse-setup';
import { arbitrarySetup } from '../support/arbitraries';
import { fileOf, reportText } from '../support/user-files';

const read = (text) => readBackup(fileOf('mine.json', text));
const RECORD = ['com.example.chat', 'example.com', 1];

test('a backup round-trips exactly, also with a byte-order mark and other line ends', () =>
  fc.assert(
    fc.asyncProperty(arbitrarySetup, async (setup) => {
      const text = writeBackup(setup);
      const restored = await read(`\ufeff\r\n${text.replaceAll('\n', '\r\n\r\n')}`);
      expect(restored).toEqual(setup);
      expect(changesOnRestore(setup, restored)).toEqual([]);
      expect(writeBackup(restored)).toBe(text);
    }),
  ));

test.each([
  [' \n', 'is empty'],
  ['{"version": 1, "allowlist": [', 'is not valid JSON'],
  ['[]', 'has no version'],
  [reportText([RECORD]), 'is an App Privacy Report'],
  [reportText([RECORD, RECORD]), 'is an App Privacy Report'],
  ['{"version": 2, "novelty": []}', 'newer version'],
  ['{"version": 1, "allowlist": ["https://a.example/"]}', 'allowlist.0: Enter a domain only'],
  ['{"version": 1, "hotspotProfileId": "a\\nb"}', 'a b is used but not defined'],
])('%j is refused by name: %s', async (text, cause) => {
  await expect(read(text)).rejects.toThrow(new RegExp(`^“mine.json” .*${cause}.*$`));
});

test('an oversized file is refused unread', async () => {
  const file = { name: 'big.json', size: MAX_BACKUP_BYTES + 1, read: () => expect.unreachable() };
  await expect(readBackup(file)).rejects.toThrow('is too large');
});

test('any other content is refused, never crashed on', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), async (text) => {
      await expect(read(text)).rejects.toBeInstanceOf(InputError);
    }),
  ));

test('the preview tells added, changed and removed records apart', () => {
  const blocking = (...blocks) =>
    parseSetup({
      version: 1,
      domainBlocks: blocks.map(([domain, scope], at) => ({ id: `b${at}`, domain, scope })),
    });
  const before = blocking(['a.example', 'everywhere'], ['b.example', 'everywhere']);
  const after = blocking(['b.example', 'mobileOnly'], ['c.example', 'everywhere']);
  expect(changesOnRestore(before, after)).toEqual([
    { part: 'Domain blocks', added: 1, changed: 1, removed: 1 },
  ]);
});
