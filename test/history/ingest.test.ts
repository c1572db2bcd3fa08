import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { listSegments, segmentPath } from '../../src/filter/shared-files';
import { openHistory } from '../../src/history/history';
import { CHUNK_BYTES } from '../../src/history/json-lines';
import { ingestLog } from '../../src/history/log/ingest';
import { reconcile } from '../../src/history/log/reconcile';
import { dailyTotals, overview } from '../../src/history/queries/dashboard';
import { appDestinations } from '../../src/history/queries/destinations';
import { listPlaces } from '../../src/history/queries/places';
import { usageByDay } from '../../src/history/queries/usage';
import {
  ALL,
  AT_HOME,
  blocked,
  CHAT,
  close,
  DAY_SECONDS,
  historyOf,
  IN_US,
  jsonLines,
  open,
  storedFlows,
  TODAY,
  testHistory,
  times,
  whole,
} from './support';

test('a whole flow in one line is stored, on the day of the wall clock, without blocked bytes', async () => {
  const { history, log } = await testHistory({ clock: { now: () => 0, utcOffset: () => -600 } });
  await log([
    '{"appId":"com.example.chat","domain":"ads.example.net","ip":"203.0.113.9","bytesIn":1200,"bytesOut":340,"startedAt":"2025-05-02T08:10:00Z","blocked":true,"blockReason":"tracker"}',
  ]);
  expect(await storedFlows(history)).toEqual([
    {
      id: '1',
      appId: CHAT,
      domain: 'ads.example.net',
      ip: '203.0.113.9',
      countryCode: null,
      networkId: null,
      bytesIn: 0,
      bytesOut: 0,
      startedAt: Date.parse('2025-05-02T08:10:00Z'),
      blocked: true,
      blockReason: 'tracker',
      companyId: null,
      category: 'unknown',
      local: false,
    },
  ]);
  const firstOfMay = 20_209;
  expect(await dailyTotals(history, ALL)).toEqual([
    { day: firstOfMay, contacts: 1, blocked: 1, bytes: 0 },
  ]);
});

test.each([
  [{ domain: ' API.Example.COM. ' }, { domain: 'api.example.com', category: 'firstParty' }],
  [{ domain: 'bücher.example' }, { domain: 'xn--bcher-kva.example' }],
  [
    { domain: IN_US, ip: '0.0.0.0' },
    { domain: null, ip: IN_US, countryCode: 'US' },
  ],
  [{ ip: '::ffff:8.8.8.8' }, { ip: IN_US, countryCode: 'US' }],
  [{ ip: 'FE80::1%en0' }, { ip: 'fe80::1', countryCode: null, local: true }],
  [
    { domain: null, ip: '::' },
    { domain: null, ip: null, local: false },
  ],
  [{ appId: `ABCDE12345.${CHAT}.ShareExtension` }, { appId: CHAT }],
])('%j is stored as %j', async (fields, expected) => {
  expect(await storedFlows(await historyOf([whole(0, fields)]))).toMatchObject([expected]);
});

test("a close days later books the bytes to its own day and network, and brings the flow's address", async () => {
  const { history, log } = await testHistory();
  await log([open('a', 0, { ip: '::' })]);
  const result = await log([close('a', 2 * DAY_SECONDS, { networkId: 'cellular' })]);

  expect(result).toEqual({ flows: 0, badLines: 0, changed: true });
  expect(await storedFlows(history)).toMatchObject([
    { id: 'a', ip: IN_US, networkId: 'home', bytesIn: 70, bytesOut: 30 },
  ]);
  expect(await listPlaces(history, ALL)).toEqual([
    { place: 'US', contacts: 1, blocked: 0, bytes: 100 },
  ]);
  expect(await usageByDay(history, ALL, 'network')).toEqual([
    { day: TODAY + 2, id: 'cellular', bytes: 100 },
  ]);
});

test.each([
  ['a repeated close', [open('a', 0), close('a', 1), close('a', 2)], 1, 100],
  ['a repeated open', [open('a', 0), open('a', 0), close('a', 1), open('a', 0)], 1, 100],
  ['a close with no open', [close('a', 1), close('a', 1)], 0, 100],
  ['a close before its open', [close('a', 1), open('a', 0)], 1, 100],
  ['a close of a blocked flow', [open('a', 0, { blocked: true }), close('a', 1)], 1, 0],
  ['a flow that never closes', [open('a', 0)], 1, 0],
  ['two equal lines without ids', [whole(0), whole(0)], 2, 200],
])('%s counts the same in one ingest as in several', async (_, lines, contacts, bytes) => {
  const { history, log } = await testHistory();
  for (const line of lines) await log([line]);
  expect(await overview(history, ALL)).toMatchObject({ contacts, bytes });
  expect(await overview(await historyOf(lines), ALL)).toMatchObject({ contacts, bytes });
});

test('bad lines are skipped and counted, and blank ones are neither', async () => {
  const bad = [
    'not json',
    '[1]',
    'null',
    '{"appId":',
    whole(0, { appId: '' }),
    whole(0, { appId: 'a\u0000b' }),
    whole(0, { appId: 'a\ud800' }),
    whole(0, { startedAt: 'May 2' }),
    whole(0, { bytesIn: -1 }),
    whole(0, { bytesIn: 1e300 }),
    whole(0, { blocked: 'yes' }),
    close(null, 0),
    whole(0, { domain: 'a'.repeat(20_000) }),
    whole(0, { domain: 'a'.repeat(3 * CHUNK_BYTES) }),
  ];
  const { log } = await testHistory();
  expect(await log([whole(0), '', ...bad, '  ', whole(1)])).toMatchObject({
    flows: 2,
    badLines: bad.length,
  });
});

test('whatever a field holds, the line is stored or counted as bad, and the next is read', async () => {
  const { log } = await testHistory();
  const field = fc.constantFrom(...Object.keys(blocked(0)), 'rule', 'bytesOut');
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(field, value, async (name, anything) => {
      const { flows, badLines } = await log([whole(0, { [name]: anything }), whole(1)]);
      expect([
        [2, 0],
        [1, 1],
      ]).toContainEqual([flows, badLines]);
    }),
  );
});

test('a half-written line waits in the newest segment, and is bad in an older one', async () => {
  const { write, ingest, files } = await testHistory();
  const line = jsonLines([whole(0)]);
  await write(line + line.slice(0, 30));
  expect(await ingest()).toMatchObject({ flows: 1, badLines: 0 });
  await write(line.slice(30) + line.slice(0, 30));
  expect(await ingest()).toMatchObject({ flows: 1, badLines: 0 });
  await write(line, { sequence: 2 });
  expect(await ingest()).toMatchObject({ flows: 1, badLines: 1 });
  expect(await listSegments(files)).toMatchObject([{ sequence: 2 }]);
});

test('a restart reads on from the stored position', async () => {
  const { log, write, options } = await testHistory();
  await log([whole(0)]);
  await write(jsonLines([whole(1)]));
  const restarted = await openHistory(options);
  expect(await ingestLog(restarted, { wipeCount: 0, oldestDay: 0 })).toMatchObject({ flows: 1 });
});

test('a segment that lost its end is read again without doubling', async () => {
  const { history, log, files } = await testHistory();
  await log([open('a', 0), open('b', 1), open('c', 2)]);
  await files.remove(segmentPath((await listSegments(files))[0]));
  await log([open('a', 0), open('d', 3)]);
  expect((await storedFlows(history)).map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd']);
});

test('segments from before a wipe and lines from before the oldest day are dropped', async () => {
  const { history, write, ingest, files } = await testHistory();
  await write(jsonLines([whole(0)]));
  await write(jsonLines([whole(-DAY_SECONDS), whole(0, { id: 'kept' })]), {
    sequence: 2,
    wipeCount: 1,
  });
  await ingest({ wipeCount: 1, oldestDay: TODAY });
  expect(await storedFlows(history)).toMatchObject([{ id: 'kept' }]);
  expect(await listSegments(files)).toMatchObject([{ wipeCount: 1 }]);
});

test('an empty log loads no country table, and an unchanged one runs no query', async () => {
  const { ingest, log, bundled, database } = await testHistory();
  const readTable = vi.spyOn(bundled, 'read');
  await ingest();
  expect(readTable).not.toHaveBeenCalled();

  await log([whole(0)]);
  const query = vi.spyOn(database, 'query');
  expect(await ingest()).toEqual({ flows: 0, badLines: 0, changed: false });
  expect(query).not.toHaveBeenCalled();
});

test('a long log is read once with rising progress, though two ingests start together', async () => {
  const { write, ingest } = await testHistory();
  await write(jsonLines(times(2000, whole)));
  await write(jsonLines(times(2000, whole)), { sequence: 2 });
  const shares = [];
  const results = await Promise.all([
    ingest({ onProgress: (share) => shares.push(share) }),
    ingest(),
  ]);
  expect(results).toMatchObject([{ flows: 4000 }, { flows: 0 }]);
  expect(new Set(shares).size).toBeGreaterThan(4);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});

test('what only the ledger has is booked once, under an unknown destination', async () => {
  const history = await historyOf([
    whole(0),
    whole(1, { domain: null, ip: AT_HOME, bytesIn: 5000 }),
  ]);
  const ledger = [
    { day: TODAY, appId: CHAT, networkId: 'home', bytes: 250 },
    { day: TODAY - 1, appId: CHAT, networkId: 'cellular', bytes: 7 },
  ];
  expect(await reconcile(history, ledger)).toBe(true);
  expect(await reconcile(history, ledger)).toBe(false);
  expect(await reconcile(history, [{ ...ledger[0], bytes: 1 }])).toBe(false);
  expect((await appDestinations(history, ALL, CHAT)).at(-1)).toMatchObject({
    kind: 'unknown',
    contacts: 0,
    bytes: 157,
  });
});
