import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { shareCsv } from '../../src/app/files/csv';
import { activityPage } from '../../src/app/fixing/activity';
import { diagnose } from '../../src/app/fixing/repair';
import { gradedApps } from '../../src/app/grades';
import { doChores } from '../../src/app/upkeep';
import { SNAPSHOT_PATH } from '../../src/filter/shared-files';
import { MAX_LEARNED_BYTES } from '../../src/history/learned';
import { wholeScope } from '../../src/history/scope';
import { MINUTE, SECOND } from '../../src/model/time';
import { readBackup, writeBackup } from '../../src/policy/backup';
import { times } from '../history/support';
import { AWKWARD_NAMES } from '../support/awkward-names';
import { startAppWithLists, startListServer } from '../support/list-server';
import { CHAT, GAME, START, startTestApp } from '../support/test-app';
import { fileOf } from '../support/user-files';

const ALL = wholeScope();

async function csvRows(app, table) {
  let rows = [];
  app.ports.shareFile = async (_, text) => {
    rows = Papa.parse(text).data.slice(1);
  };
  await shareCsv(app, ALL, table);
  return rows;
}

test.each(AWKWARD_NAMES)('%s as every name and id is counted, found and exported', async (name) => {
  const { app, phone, reaches } = await startTestApp({
    setup: { apps: [{ id: name, name }] },
    phone: { nameConsent: 'granted', network: { type: 'wifi', ssid: name } },
  });
  await reaches(name, { appId: name, bytesIn: 5 });
  await phone.connect([{ appId: CHAT, domain: 'other.example' }]);
  await doChores(app);

  expect(await gradedApps(app, ALL)).toContainEqual(
    expect.objectContaining({ id: name, name, grade: 'A', contacts: 1, bytes: 5 }),
  );
  const found = await activityPage(app, ALL, { text: name }, null);
  expect(found.rows).toMatchObject([{ appId: name }]);
  const cell = name.startsWith('=') ? `'${name}` : name;
  expect(await csvRows(app, 'app')).toEqual([['2027-03-01', cell, '5']]);
  expect(await csvRows(app, 'network')).toEqual([['2027-03-01', cell, '5']]);
  expect((await csvRows(app, 'domain')).map((row) => row.slice(0, 2))).toContainEqual([cell, cell]);
});

test.each(AWKWARD_NAMES)('rules about %s hold after a restart and in a backup', async (name) => {
  const { phone, reaches, reopen } = await startTestApp({
    setup: {
      groups: [{ id: name, name, domains: ['__proto__.example'] }],
      profiles: [{ id: name, name, appPolicy: { [name]: 'deny' }, blockedGroupIds: [name] }],
      limits: [{ id: name, scope: 'app', targetId: name, capBytes: 5, period: 'day' }],
      hotspotProfileId: name,
    },
  });
  const { setup } = (await reopen()).state;
  expect(await readBackup(fileOf(name, writeBackup(setup)))).toEqual(setup);

  const connects = () => reaches('a.example', { appId: name, bytesIn: 5 });
  await phone.join({ type: 'hotspot', ssid: name });
  expect([await connects(), await reaches('__proto__.example')]).toEqual([false, false]);
  await phone.join({ type: 'cellular', ssid: null });
  expect([await connects(), await connects()]).toEqual([true, false]);
});

test('an app that retries 100,000 times is one row everywhere', { timeout: 300_000 }, async () => {
  const { app, phone } = await startTestApp();
  const domain = 'ad.doubleclick.net';
  await phone.connect(times(100_000, (at) => ({ appId: CHAT, domain, startedAt: START + at })));
  await phone.setTime(START + 3 * MINUTE);
  await doChores(app);

  expect(await gradedApps(app, ALL)).toMatchObject([{ contacts: 100_000, blocked: 100_000 }]);
  expect((await activityPage(app, ALL, {}, null)).rows).toMatchObject([{ count: 100_000 }]);
  expect((await diagnose(app, CHAT)).suspects).toHaveLength(1);
  expect(await csvRows(app, 'domain')).toEqual([expect.arrayContaining([domain, '100000'])]);
});

test('an app that retries ever new hosts overfills no rules, and crowds out no other app', async () => {
  const server = await startListServer();
  server.publish({ hagezi: 'listed.example\n' });
  const { app, phone, reaches } = await startAppWithLists(server, { enabledLists: ['hagezi'] });
  await doChores(app);
  const sizeOfRules = async () => (await phone.files.read(SNAPSHOT_PATH)).length;
  const before = await sizeOfRules();
  const long = `${'a'.repeat(60)}.`.repeat(3);
  const stalled = [
    ...times(1500, (at) => ({ appId: CHAT, domain: `${at}.${long}listed.example` })),
    { appId: GAME, domain: 'listed.example' },
  ];
  for (const seconds of [0, 10, 20]) {
    await phone.connect(stalled.map((each) => ({ ...each, startedAt: START + seconds * SECOND })));
  }
  await phone.setTime(START + 3 * MINUTE);
  await doChores(app);

  expect((await sizeOfRules()) - before).toBeLessThan(MAX_LEARNED_BYTES);
  expect(await reaches('listed.example', { appId: GAME })).toBe(true);
});
