import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { catchUp } from '../../src/app/catch-up';
import { replacedSetup, restoreSetup, seemsToBeBackup } from '../../src/app/files/backup';
import { shareCsv } from '../../src/app/files/csv';
import { openReport, removeReport } from '../../src/app/files/reports';
import { activityPage } from '../../src/app/fixing/activity';
import { scopeOf } from '../../src/app/retention';
import { doChores } from '../../src/app/upkeep';
import { LIVE } from '../../src/history/scope';
import { DAY } from '../../src/model/time';
import { parseSetup } from '../../src/policy/parse-setup';
import { CHAT, GAME, START, startTestApp } from '../support/test-app';
import { fileOf, reportText } from '../support/user-files';

const RECORDS = [
  [CHAT, 'ad.doubleclick.net', 7],
  [GAME, 'cdn.example.net', 2],
];
const report = (day = 20) => fileOf('report.ndjson', reportText(RECORDS, day));

describe('the source on show', () => {
  test('is the imported report, after a restart too, until it is purged', async () => {
    const { app, phone, reopen } = await startTestApp();
    await openReport(app, report());
    const reopened = await reopen();
    await doChores(reopened);
    expect(reopened.state.source).toBe(app.state.reportImport.report.id);

    await phone.setTime(START + 8 * DAY);
    await doChores(reopened);
    expect(reopened.state.source).toBe(LIVE);
  });

  test('falls back to the newest report on a phone that cannot filter', async () => {
    const { app } = await startTestApp({ phone: { permissionAnswer: 'unsupported' } });
    await openReport(app, report(27));
    const newest = app.state.source;
    await openReport(app, report(20));
    await openReport(app, report(17));
    await removeReport(app, app.state.source);
    expect(app.state.source).toBe(newest);
  });

  test('stays when a file is refused', async () => {
    const { app } = await startTestApp();
    await openReport(app, fileOf('notes.txt', 'milk, eggs'));
    expect(app.state).toMatchObject({
      source: LIVE,
      reportImport: { kind: 'failed', message: '“notes.txt” is not an App Privacy Report.' },
    });
  });
});

test('Activity says of a report what would be blocked, and finds apps by name', async () => {
  const { app } = await startTestApp({ setup: { apps: [{ id: GAME, name: 'Puzzles' }] } });
  await openReport(app, report());
  const find = async (search) => (await activityPage(app, scopeOf(app.state), search, null)).rows;
  expect(await find({ verdict: 'blocked' })).toMatchObject([
    { destination: 'ad.doubleclick.net', count: 7, rule: 'list:top50', bytes: null },
  ]);
  expect(await find({ text: 'puzz' })).toMatchObject([{ appId: GAME, blocked: false }]);
});

test('a report that was renamed to .json is not taken for a backup', async () => {
  expect(await seemsToBeBackup(fileOf('a.json', reportText(RECORDS)))).toBe(false);
  expect(await seemsToBeBackup(fileOf('a.json', '{"version": 1}'))).toBe(true);
});

test('a restore reaches the filter, and can be undone after a restart', async () => {
  const { app, reaches, reopen } = await startTestApp();
  const before = app.state.setup;
  expect(replacedSetup(app)).toBeUndefined();
  await restoreSetup(app, parseSetup({ version: 1, apps: [{ id: CHAT, internetBlocked: true }] }));
  expect(await reaches('example.com')).toBe(false);
  expect(replacedSetup(await reopen())).toEqual(before);
});

describe('CSV', () => {
  async function startSharing(setup = {}) {
    const shared = [];
    const ports = { shareFile: async (_, text) => shared.push(text) };
    const started = await startTestApp({ setup, ports });
    async function rowsBy(table) {
      await catchUp(started.app);
      await shareCsv(started.app, scopeOf(started.app.state), table);
      return Papa.parse(shared.at(-1), { header: true }).data;
    }
    return { ...started, rowsBy };
  }

  test('holds the same bytes in each table, and no formula', async () => {
    const { reaches, rowsBy } = await startSharing({ apps: [{ id: CHAT, name: '=1+1,\n"é"' }] });
    await reaches('example.com', { bytesIn: 1000, bytesOut: 200 });
    const App = `'=1+1,\n"é"`;
    expect(await rowsBy('domain')).toMatchObject([{ App, Contacts: '1', Bytes: '1200' }]);
    expect(await rowsBy('app')).toEqual([{ Date: '2027-03-01', App, Bytes: '1200' }]);
    expect(await rowsBy('network')).toMatchObject([{ Bytes: '1200' }]);
  });

  test('claims neither bytes nor blocks for an imported report', async () => {
    const { app, rowsBy } = await startSharing();
    await openReport(app, report());
    const [first] = await rowsBy('domain');
    expect(first).toMatchObject({ Company: 'Google', Category: 'advertising', Contacts: '7' });
    expect(Object.keys(first).at(-1)).toBe('Contacts');
  });
});
