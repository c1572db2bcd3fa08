// The parsers of lists, logs, reports, backups, hosts and caps have their properties beside them.
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryFiles, memoryStore } from '../../dev/phone/memory-storage';
import { readAttempts } from '../../dev/replay/attempts';
import { installRecord, setupRecord } from '../../src/app/records';
import { UnreadableRecordError } from '../../src/app/stored-record';
import { readFilterState } from '../../src/filter/filter-state';
import { buildListIndex, openListIndex } from '../../src/filter/list-index';
import { FILTER_STATE_PATH, listSegments, segmentPath } from '../../src/filter/shared-files';
import { withoutUtf16 } from '../../src/history/reports/utf16';
import { parseAddress } from '../../src/model/address';
import { appIdSchema, normaliseAppId } from '../../src/model/app-id';
import { decodeText, encodeText } from '../../src/model/text';
import { parseRuleId, RULE_KINDS, ruleId } from '../../src/policy/rule-id';
import { pickedFile, whole } from '../history/support';

const sample = (path) => readFileSync(new URL(`samples/v1/${path}`, import.meta.url), 'utf8');
const madeOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces) });

/** The JSON text with one of its values replaced by any other. */
function withOneValueChanged(text: string) {
  const values = [...text.matchAll(/(?<=[:[])("[^"]*"|\w+)(?=[,}\]])/g)];
  return fc
    .tuple(fc.constantFrom(...values), fc.json({ maxDepth: 1 }))
    .map(([old, json]) => text.slice(0, old.index) + json + text.slice(old.index + old[0].length));
}

test('an address is the same in every spelling', () => {
  const known = fc.ipV4().filter((ip) => ip !== '0.0.0.0');
  fc.assert(
    fc.property(known, (ip) => {
      for (const text of [ip, `::ffff:${ip}`, `::FFFF:${ip}%en0`, `64:ff9b::${ip}`]) {
        expect(String(parseAddress(text))).toBe(ip);
      }
    }),
  );
});

test('any text is no address, or one that reads back as itself', () => {
  const texts = fc.oneof(fc.ipV6(), fc.ipV4Extended(), madeOf(':', '::', '.', '1', 'ffff', '%'));
  fc.assert(
    fc.property(texts, (text) => {
      const ip = parseAddress(text)?.toString();
      return ip === undefined || (isIP(ip) > 0 && String(parseAddress(ip)) === ip);
    }),
    { numRuns: 1000 },
  );
});

test('an app id is never empty, and reading it again changes nothing', () => {
  const ids = madeOf('.', '.', 'com', 'chat', 'A1B2C3D4E5', 'Widget', 'share', ' ');
  fc.assert(
    fc.property(ids, (text) => {
      const [seen, stored] = [normaliseAppId(text), appIdSchema.safeParse(text).data];
      expect(seen).not.toBe('');
      expect(normaliseAppId(seen)).toBe(seen);
      expect(appIdSchema.safeParse(stored).data).toBe(stored);
    }),
    { numRuns: 1000 },
  );
});

test('a rule id gives back its kind and key', () => {
  fc.assert(
    fc.property(fc.constantFrom(...RULE_KINDS), madeOf(':', 'list', 'é', ' '), (kind, key) => {
      expect(parseRuleId(ruleId(kind, key))).toEqual({ kind, key });
    }),
  );
});

test('segments are listed oldest first, as they were named', async () => {
  const segment = fc.record({ sequence: fc.maxSafeNat(), day: fc.nat(), wipeCount: fc.nat() });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(segment, { selector: (each) => each.sequence }),
      async (all) => {
        const files = memoryFiles();
        for (const path of all.map(segmentPath)) {
          for (const ending of ['', '.tmp']) await files.replace(path + ending, new Uint8Array());
        }
        expect(await listSegments(files)).toMatchObject(
          all.sort((a, b) => a.sequence - b.sequence),
        );
      },
    ),
  );
});

test('any range of a UTF-16 file reads as that of its text', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string(),
      fc.boolean(),
      fc.nat(9),
      fc.nat(9),
      async (text, swaps, at, n) => {
        const bytes = Buffer.from(`\ufeff${text}`, 'utf16le');
        const file = await withoutUtf16(pickedFile(swaps ? bytes.swap16() : bytes));
        expect([file.size, decodeText(await file.read(at, n))]).toEqual([
          text.length,
          text.slice(at, at + n),
        ]);
      },
    ),
  );
});

test.each([setupRecord, installRecord])(
  'a changed $key record is reported, or opens the same after being saved',
  (record) => {
    fc.assert(
      fc.property(withOneValueChanged(sample(`settings/${record.key}.json`)), (text) => {
        const store = memoryStore();
        store.set(record.key, text);
        try {
          record.save(store, record.load(store));
        } catch (error) {
          return error instanceof UnreadableRecordError && store.getString(record.key) === text;
        }
        return JSON.stringify(record.load(store)) === store.getString(record.key);
      }),
      { numRuns: 500 },
    );
  },
);

test('a changed filter state is read whole or not at all', async () => {
  await fc.assert(
    fc.asyncProperty(withOneValueChanged(sample('shared/activity/state.json')), async (text) => {
      const files = memoryFiles();
      await files.replace(FILTER_STATE_PATH, encodeText(text));
      expect([null, JSON.parse(text)]).toContainEqual(await readFilterState(files));
    }),
  );
});

test('an index with any byte changed blocks nothing that it did not hold', () => {
  const intact = buildListIndex(['a.example', 'b.example', 'c.example']);
  fc.assert(
    fc.property(fc.nat(intact.length - 1), fc.nat(255), fc.domain(), (at, byte, host) => {
      expect(openListIndex(intact.with(at, byte))?.covers(host) ?? false).toBe(false);
    }),
  );
});

test('each replayed line is an attempt, or is named by its number', async () => {
  const field = fc.constantFrom('appId', 'domain', 'ip', 'networkId', 'startedAt', 'bytesIn');
  const line = fc.dictionary(field, fc.jsonValue(), { maxKeys: 1 }).map((odd) => whole(0, odd));
  await fc.assert(
    fc.asyncProperty(fc.array(line), async (lines) => {
      const [good, bad] = [[], []];
      const networks = [{ id: 'home', type: 'wifi' }];
      const batches = readAttempts(pickedFile(lines), networks, (number) => bad.push(number));
      for await (const attempts of batches) good.push(...attempts);
      const others = lines.filter((_, at) => !bad.includes(at + 1));
      expect(good.map(({ appId }) => appId)).toEqual(others.map(({ appId }) => appId.trim()));
    }),
  );
});
