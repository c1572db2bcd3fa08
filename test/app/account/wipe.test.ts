import { expect, test } from 'vitest';
import { changeRetention, lossOfRetention } from '../../../src/app/account/change-retention';
import { saveDraft } from '../../../src/app/account/feedback';
import { wipeData } from '../../../src/app/account/wipe';
import { openReport } from '../../../src/app/files/reports';
import { openApp } from '../../../src/app/open-app';
import { doChores } from '../../../src/app/upkeep';
import { LIVE } from '../../../src/history/scope';
import { DAY } from '../../../src/model/time';
import { allThatIsStored, CHAT, START, startTestApp, storedFlows } from '../../support/test-app';
import { fileOf, reportText } from '../../support/user-files';

const setup = {
  domainBlocks: [{ id: 'b', domain: 'blocked.example', scope: 'everywhere' }],
  networks: [{ id: 'n', label: 'Hotel Bellevue', type: 'wifi' }],
  limits: [{ id: 'l', scope: 'device', capBytes: 700_000, period: 'month' }],
};
const ACTIVITY = new RegExp(`visited\\.example|${CHAT}|765432\\b`);

async function startUsed(phone = {}) {
  const started = await startTestApp({ setup, phone });
  await started.reaches('visited.example', { bytesIn: 765_432 });
  await doChores(started.app);
  return started;
}

test('erasing history leaves no activity anywhere, and the rules at work', async () => {
  const { app, ports, reaches } = await startUsed();
  await openReport(app, fileOf('report.ndjson', reportText([[CHAT, 'visited.example', 3]])));
  expect(app.state.source).not.toBe(LIVE);
  expect(await reaches('visited.example')).toBe(false);
  expect(await allThatIsStored(ports)).toMatch(ACTIVITY);

  await wipeData(app, 'history');
  expect([app.state.source, (await openApp(ports)).state.source]).toEqual([LIVE, LIVE]);
  await doChores(app);
  expect(await allThatIsStored(ports)).not.toMatch(ACTIVITY);
  expect([await reaches('blocked.example'), await reaches('new.example')]).toEqual([false, true]);
  expect(await storedFlows(app)).toHaveLength(2);
});

test('erasing everything takes the setup and the draft too', async () => {
  const { app, ports, reaches } = await startUsed();
  saveDraft(ports, { topic: 'idea', message: 'Half a thought', replyTo: '' });
  ports.settings.set('setup.unreadable', 'Hotel Bellevue');
  const pauses = [{ appId: CHAT, from: START, until: START + DAY }];
  await app.changeInstall({ overrides: { ...app.state.install.overrides, pauses } });

  await wipeData(app, 'everything');
  await doChores(app);
  const stored = await allThatIsStored(ports);
  expect(stored).not.toMatch(ACTIVITY);
  expect(stored).not.toMatch(/Bellevue|Half a thought|blocked\W+example/);
  expect(await reaches('blocked.example')).toBe(true);
});

test.each([
  ['none', 'free'],
  ['owned', 'pro'],
])('with the purchase %s, the tier is still %s after a wipe offline', async (purchase, tier) => {
  const { phone, reopen } = await startUsed({ purchase });
  phone.set({ isOffline: true });
  await phone.setTime(START + 2 * DAY);
  await wipeData(await reopen(), 'everything');
  const { state } = await reopen();
  expect([state.tier.kind, state.install.trial.startedAt]).toEqual([tier, START]);
});

test('a history that cannot be opened can be erased, and measuring goes on', async () => {
  const { ports, reaches } = await startUsed();
  await ports.database.exec('pragma user_version = 9999');
  const app = await openApp(ports);
  await expect(app.history()).rejects.toThrow();

  await wipeData(app, 'history');
  await reaches('new.example');
  expect(await storedFlows(app)).toMatchObject([{ domain: 'new.example' }]);
});

test('a wipe that stopped half way ends at the next start, sparing rules made since', async () => {
  const { app, ports } = await startUsed();
  const { recreate } = ports.database;
  ports.database.recreate = () => Promise.reject(new Error('Killed'));
  await expect(wipeData(app, 'everything')).rejects.toThrow('Killed');
  await app.edit((before) => ({ ...before, allowlist: ['since.example'] }));

  ports.database.recreate = recreate;
  const restarted = await openApp(ports);
  await doChores(restarted);
  expect(await allThatIsStored(ports)).not.toMatch(ACTIVITY);
  expect(restarted.state.setup.allowlist).toEqual(['since.example']);
});

test('a disk too full for the new rules is erased all the same', async () => {
  const { app, ports } = await startUsed();
  const { replace } = ports.files;
  const { recreate } = ports.database;
  ports.files.replace = () => Promise.reject(new Error('No space'));
  ports.database.recreate = () => {
    ports.files.replace = replace;
    return recreate();
  };
  await wipeData(app, 'history');
  expect(await allThatIsStored(ports)).not.toMatch(ACTIVITY);
});

test('a shorter retention deletes just what it said it would', async () => {
  const { app, phone, reaches } = await startTestApp({ phone: { purchase: 'owned' } });
  await doChores(app);
  for (const day of [0, 3, 3, 4, 10]) {
    await phone.setTime(START + day * DAY);
    await reaches(`day${day}.example`);
  }
  await doChores(app);
  expect(await lossOfRetention(app, 30)).toMatchObject({ days: 0, contacts: 0 });
  expect(await lossOfRetention(app, 7)).toMatchObject({ days: 2, contacts: 3, reports: 0 });

  await changeRetention(app, 7);
  await changeRetention(app, 90);
  const domains = (await storedFlows(app)).map(({ domain }) => domain);
  expect(domains).toEqual(['day4.example', 'day10.example']);
});

test('a data limit keeps its total when the days behind it are deleted', async () => {
  const { app, phone, reaches } = await startUsed();
  await phone.setTime(START + 3 * DAY);
  await doChores(app);
  await changeRetention(app, 1);
  expect(await storedFlows(app)).toEqual([]);
  expect(await reaches('visited.example')).toBe(false);
});
