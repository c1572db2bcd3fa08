import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trackerHosts } from '../../src/history/queries/apps';
import { overview } from '../../src/history/queries/dashboard';
import { appDestinations } from '../../src/history/queries/destinations';
import { newTrackers } from '../../src/history/queries/new-trackers';
import { listPlaces } from '../../src/history/queries/places';
import { importReport, MAX_REPORT_BYTES } from '../../src/history/reports/import';
import { deleteReport, listReports } from '../../src/history/reports/reports';
import { wholeScope } from '../../src/history/scope';
import { InputError } from '../../src/model/errors';
import {
  ALL,
  CHAT,
  dump,
  GAME,
  historyOf,
  IN_US,
  jsonLines,
  NOON,
  pickedFile,
  record,
  testHistory,
  times,
  whole,
} from './support';

const fromPage = { initiatedType: 'NonAppInitiated', context: 'private-page.example' };
const TEXT = jsonLines([
  { type: 'access', category: 'photos', timeStamp: '2027-02-24T08:00:00Z' },
  record('Ads.Acme.test', { hits: 5 }),
  record('ads.acme.test', { hits: 4, ...fromPage }),
  record('stats.zed.test', { hits: 3, ...fromPage }),
  record(IN_US, { hits: 2 }),
  record('not a host'),
]);

const scopeOfImport = async (history, content) =>
  wholeScope((await importReport(history, pickedFile(content))).report.id);

test('a report is a dated source of its own, with every hit and without bytes or verdicts', async () => {
  const history = await historyOf([whole(0)]);
  const scope = await scopeOfImport(history, TEXT);

  expect(await listReports(history)).toMatchObject([
    {
      name: 'report.ndjson',
      importedAt: NOON,
      firstAt: Date.parse('2027-02-23T07:00:00Z'),
      lastAt: Date.parse('2027-02-28T09:30:00Z'),
      records: 5,
      contacts: 15,
    },
  ]);
  expect(await overview(history, { ...scope, toDay: 0 })).toMatchObject({
    contacts: 15,
    blocked: null,
    bytes: null,
  });
  expect(await appDestinations(history, scope, CHAT)).toMatchObject([
    { destination: 'ads.acme.test', contacts: 9, companyId: 'acme' },
    { destination: 'stats.zed.test', contacts: 3, pageOnly: true },
    { destination: IN_US, kind: 'address', contacts: 2 },
    { kind: 'unknown', contacts: 1 },
  ]);
  expect(await listPlaces(history, scope)).toMatchObject([
    { place: 'unknown', contacts: 13 },
    { place: 'US', contacts: 2 },
  ]);
  expect(await overview(history, ALL)).toMatchObject({ contacts: 1, bytes: 100 });
});

test('of the pages that the user opened, only the fact is kept', async () => {
  const { history, database } = await testHistory();
  const scope = await scopeOfImport(history, TEXT);
  expect((await trackerHosts(history, scope)).get(CHAT)).toEqual([
    { host: 'ads.acme.test', category: 'advertising', pageOnly: false },
    { host: 'stats.zed.test', category: 'analytics', pageOnly: true },
  ]);
  expect(JSON.stringify(await dump(database))).not.toContain('private-page');
});

test.each([
  ['as it was', TEXT],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  ['as UTF-16', Buffer.from(`\ufeff${TEXT.replaceAll('\n', '\r\n')}`, 'utf16le')],
  ['as big-endian UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['with CR', TEXT.replaceAll('\n', '\r')],
  ['with blank lines', `\n \n${TEXT.replaceAll('\n', '\n\n')}`],
  ['without its last line end', TEXT.trimEnd()],
])('the same report saved %s changes nothing', async (_, content) => {
  const { history, database } = await testHistory();
  const first = await importReport(history, pickedFile(TEXT));
  const before = await dump(database);
  expect(await importReport(history, pickedFile(content, 'copy.txt'))).toEqual({
    ...first,
    isDuplicate: true,
  });
  expect(await dump(database)).toEqual(before);
});

test('a report with the same sums but other hosts is no duplicate, and can be deleted alone', async () => {
  const { history, database } = await testHistory();
  await importReport(history, pickedFile(TEXT));
  const before = await dump(database);
  const other = await importReport(history, pickedFile(TEXT.replace('zed', 'other')));
  expect(other.isDuplicate).toBe(false);
  await deleteReport(history, other.report.id);
  expect(await dump(database)).toEqual(before);
});

test.each([
  [pickedFile('', 'empty.txt'), '“empty.txt” is not an App Privacy Report.'],
  [pickedFile(Buffer.alloc(500_000, 0xff), 'cat.jpg'), '“cat.jpg” is not an App Privacy Report.'],
  [pickedFile([whole(0)], 'flows.jsonl'), '“flows.jsonl” is not an App Privacy Report.'],
  [pickedFile([{ type: 'access' }], 'new.ndjson'), '“new.ndjson” holds no network activity.'],
  [
    pickedFile([record('a', { hits: '3' })], 'odd.ndjson'),
    '“odd.ndjson” holds no network activity. Line 1 is not a record as iOS writes it.',
  ],
  [
    { ...pickedFile(TEXT, 'big'), size: MAX_REPORT_BYTES + 1 },
    '“big” is too large. A report can be up to 200 MB.',
  ],
])('a wrong file is refused by name: $name', async (file, message) => {
  const { history } = await testHistory();
  await expect(importReport(history, file)).rejects.toEqual(new InputError(message));
  expect(await listReports(history)).toEqual([]);
});

test('a file that fails halfway leaves nothing', async () => {
  const { history, database } = await testHistory();
  const file = pickedFile(times(3000, (index) => record(`h${index}.example`)));
  const read = (at, length) =>
    at < file.size / 2 ? file.read(at, length) : Promise.reject(new Error('Gone'));
  const shares = [];
  await expect(
    importReport(history, { ...file, read }, (share) => shares.push(share)),
  ).rejects.toThrow('Gone');
  expect(shares.at(-1)).toBeGreaterThan(0.5);
  expect(Object.values(await dump(database)).flat()).toEqual([]);
});

test('each line adds its hits or is named by its number', async () => {
  const sound = fc
    .tuple(
      fc.oneof(fc.domain(), fc.ipV6(), fc.string({ unit: 'binary' })),
      fc.integer({ min: 1, max: 9999 }),
    )
    .map(([domain, hits]) => ({ line: record(domain, { hits }), hits }));
  const bad = fc
    .constantFrom(
      '{"type":"networkAct',
      '7',
      {},
      record(null),
      record('a', { hits: '3' }),
      record('a', { bundleID: 5 }),
      record('a', { type: 'NETWORKACTIVITY' }),
    )
    .map((line) => ({ line, hits: 0 }));
  const { history } = await testHistory();
  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(sound, bad)), sound, async (earlier, last) => {
      const entries = [...earlier, last];
      const { report, badLineNumbers } = await importReport(
        history,
        pickedFile(entries.map(({ line }) => line)),
      );
      const { contacts } = await overview(history, wholeScope(report.id));
      expect(contacts).toBe(entries.reduce((sum, { hits }) => sum + hits, 0));
      expect(badLineNumbers).toEqual(entries.flatMap(({ hits }, at) => (hits === 0 ? at + 1 : [])));
    }),
    { numRuns: 50 },
  );
});

test('what is new in a report is judged against the one that covers the time before', async () => {
  const { history } = await testHistory();
  const march = { timeStamp: '2027-03-01T09:00:00Z' };
  const later = await scopeOfImport(history, [
    record('stats.acme.test', march),
    record('ads.zed.test', march),
    record('ads.zed.test', { ...march, bundleID: GAME }),
  ]);
  expect(await newTrackers(history, later)).toEqual([]);
  const earlier = await scopeOfImport(history, [record('ads.acme.test')]);
  expect(await newTrackers(history, later)).toEqual([
    { appId: CHAT, companyId: 'zed', contacts: 1 },
  ]);
  expect(await newTrackers(history, earlier)).toEqual([]);
});
