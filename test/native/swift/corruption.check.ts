import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFilterState } from '../../../src/filter/filter-state';
import { indexPath, SNAPSHOT_PATH } from '../../../src/filter/shared-files';
import { decodeText, encodeText } from '../../../src/model/text';
import { compile } from '../../../src/policy/compile/compile';
import { parseSetup } from '../../../src/policy/parse-setup';
import { compileFacts } from '../../support/compiled';
import { GAME, START } from '../../support/test-app';
import { startSwiftFilter, writeSnapshot } from './swift-filter';

const SETUP = parseSetup({
  version: 1,
  enabledLists: ['top50', 'hagezi'],
  groups: [],
  limits: [{ id: 'cap', scope: 'device', capBytes: 1e12, period: 'week' }],
  schedules: [
    { id: 'noon', days: [1], start: '11:00', end: '13:00', action: 'profile', targetId: 'travel' },
  ],
});

/** Without the catalog's rows, which are nearly all of its bytes, so that damage hits the rest. */
function smallSnapshot() {
  const snapshot = compile(SETUP, compileFacts());
  const isShort = (row) => row.rule !== 'firstParty' && JSON.stringify(row).length < 200;
  return { ...snapshot, verdicts: snapshot.verdicts.map((rows) => rows.filter(isShort)) };
}

const ODD_VALUES = `0 -1 0.5 2147483647 -2147483648 9223372036854775807 -9223372036854775808 1e308
  1e999 null true "" "\\ud800" "../rules" [] [[]] {} ${'['.repeat(5000)}`.split(/\s+/);
const JSON_VALUE = /(?<=[:[,])(-?\d+|null|true|"[^"]*"(?!:)|\[[^[\]]*\]|\{\})/g;

const truncated = (bytes) => fc.nat(bytes.length - 1).map((length) => bytes.slice(0, length));

const withRandomBytes = (bytes) =>
  fc
    .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
    .map((changes) => Object.assign(bytes.slice(), Object.fromEntries(changes)));

const withOddWord = (bytes) =>
  fc
    .tuple(fc.nat(bytes.length / 4 - 1), fc.constantFrom(0, 1, 31, 32, 64, 2 ** 31, 2 ** 32 - 1))
    .map(([at, word]) => new Uint8Array(new Uint32Array(bytes.buffer).with(at, word).buffer));

function withOddValue(bytes) {
  const text = decodeText(bytes);
  return fc
    .tuple(fc.constantFrom(...text.matchAll(JSON_VALUE)), fc.constantFrom(...ODD_VALUES))
    .map(([{ 0: value, index }, odd]) =>
      encodeText(text.slice(0, index) + odd + text.slice(index + value.length)),
    );
}

const attempt = (host) => ({ id: host, appId: GAME, host, ip: null });
const STEPS = [
  { wake: {} },
  { open: { attempt: attempt('ad.doubleclick.net') } },
  { open: { attempt: attempt('beacon.example.net') } },
  { open: { attempt: attempt('a.b.c.example') } },
  { data: { id: 'a.b.c.example', isInbound: true, total: 500 } },
  { close: { attempt: attempt('a.b.c.example'), bytesIn: 500, bytesOut: 5 } },
].map((event) => ({ at: START, utcOffset: 0, event }));
const SOUND_VERDICTS = ['block', 'block', 'watch', 'watch'];

async function startOnSoundFiles() {
  const { files, play } = await startSwiftFilter();
  await writeSnapshot(files, smallSnapshot());
  const verdicts = async () => (await play(STEPS)).flatMap(({ verdict }) => verdict ?? []);
  expect(await verdicts()).toEqual(SOUND_VERDICTS);
  return { files, verdicts };
}

const versionsOf = (damage, bytes) => fc.sample(fc.noBias(damage(bytes)), 1000);

test.each([SNAPSHOT_PATH, indexPath('top50')])(
  'while %s is cut short, the last good rules stay and the app is told',
  async (path) => {
    const { files, verdicts } = await startOnSoundFiles();
    for (const bytes of versionsOf(truncated, await files.read(path))) {
      await files.replace(path, bytes);
      expect(await verdicts()).toEqual(SOUND_VERDICTS);
      expect((await readFilterState(files)).lastError).toMatch(/is damaged/);
    }
  },
);

test.each([
  [SNAPSHOT_PATH, withRandomBytes],
  [SNAPSHOT_PATH, withOddValue],
  [indexPath('top50'), withRandomBytes],
  [indexPath('hagezi'), withOddWord],
])('the filter outlives %s %o, and recovers', async (path, damage) => {
  const { files, verdicts } = await startOnSoundFiles();
  const sound = await files.read(path);
  for (const bytes of versionsOf(damage, sound)) {
    await files.replace(path, bytes);
    expect(await verdicts()).toHaveLength(SOUND_VERDICTS.length);
  }
  await files.replace(path, sound);
  expect(await verdicts()).toEqual(SOUND_VERDICTS);
  expect((await readFilterState(files)).lastError).toBeNull();
});
