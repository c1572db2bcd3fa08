// The samples are what one phone held under version 1. They are never edited: every later version
// has to open them, and a format that changes gets a further sample.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { openNodeDatabase } from '../../dev/node/database';
import { readDiskFile } from '../../dev/node/disk-file';
import { nodePorts } from '../../dev/node/ports';
import { memoryFiles } from '../../dev/phone/memory-storage';
import { SimulatedPhone } from '../../dev/phone/simulated-phone';
import { loadDraft, saveDraft } from '../../src/app/account/feedback';
import { replacedSetup, restoreSetup } from '../../src/app/files/backup';
import { openApp } from '../../src/app/open-app';
import { doChores } from '../../src/app/upkeep';
import { readFilterState, readLedger } from '../../src/filter/filter-state';
import { SAFARI_RULES_PATH } from '../../src/filter/shared-files';
import { learnedNeeded } from '../../src/history/learned';
import { overview } from '../../src/history/queries/dashboard';
import { listReports } from '../../src/history/reports/reports';
import { wholeScope } from '../../src/history/scope';
import { verifyManifest } from '../../src/lists/manifest';
import { MINUTE } from '../../src/model/time';
import { MAX_BACKUP_BYTES, readBackup } from '../../src/policy/backup';
import { safariBlocks } from '../support/safari';
import { CHAT, GAME, START, storedFlows } from '../support/test-app';

const pathOf = (...path) => join(import.meta.dirname, 'samples/v1', ...path);
const bytesOf = (...path) => new Uint8Array(readFileSync(pathOf(...path)));
const textOf = (...path) => readFileSync(pathOf(...path), 'utf8');

const PUBLIC_KEY = 'ec8ba1eed56ff43157f2f1c020237b3ec35e7a598ea7156e2d3d3b04b7bc3b45';
const DAY = 20_878;
const HOME = '3a78695388b38b5c';
const NEEDED = [{ appId: GAME, domain: 'beacon.example.net' }];
const { version: _, ...SETUP } = JSON.parse(textOf('backup.json'));

async function samplePhone() {
  const files = memoryFiles();
  for (const path of readdirSync(pathOf('shared'), { recursive: true })) {
    if (path.includes('.'))
      await files.replace(path.replaceAll('\\', '/'), bytesOf('shared', path));
  }
  const state = { frozenAt: START + 5 * MINUTE, timeZone: 'UTC', permission: 'on' };
  const phone = new SimulatedPhone(files, state);
  const database = await openNodeDatabase(bytesOf('history.db'));
  const ports = { ...(await nodePorts(phone)), database };
  for (const store of ['settings', 'derived']) {
    for (const name of readdirSync(pathOf(store))) {
      ports[store].set(basename(name, '.json'), textOf(store, name));
    }
  }
  return { phone, ports, files };
}

const sampleApp = async () => openApp((await samplePhone()).ports);

test('the settings store', async () => {
  const app = await sampleApp();
  expect(app.state.setup).toMatchObject(SETUP);
  expect(app.state.install).toMatchObject({
    trial: { startedAt: START },
    isPro: true,
    sendsCrashReports: false,
    overrides: { pauses: [{ appId: 'net.example.shop', until: START + 15 * MINUTE }] },
  });
  expect(app.state.downloads.newest).toEqual({ publicKey: PUBLIC_KEY, publishedAt: START });
  expect(replacedSetup(app).allowlist).toEqual(['earlier.example']);
  expect(loadDraft(app.ports)).toMatchObject({ topic: 'idea', message: 'A widget, please' });
});

test('the derived store', async () => {
  expect((await sampleApp()).state).toMatchObject({
    findings: { network: { id: HOME }, learnedNeeded: NEEDED },
    dailyTotals: { days: [{ day: DAY, contacts: 4, blocked: 3, bytes: 1500 }] },
    source: 1,
    safari: { blockedDomains: 3 },
  });
});

test('every record that the app writes has a sample', async () => {
  const app = await sampleApp();
  const keys = () => [app.ports.settings, app.ports.derived].map((store) => store.getAllKeys());
  const sampled = keys();
  await restoreSetup(app, replacedSetup(app));
  saveDraft(app.ports, loadDraft(app.ports));
  await doChores(app);
  expect(keys()).toEqual(sampled);
});

test('the history file', async () => {
  const history = await (await sampleApp()).history();
  expect(await overview(history, wholeScope())).toMatchObject({ contacts: 4, bytes: 1500 });
  expect(await overview(history, wholeScope(1))).toMatchObject({ contacts: 7, bytes: null });
  expect(await listReports(history)).toMatchObject([{ id: 1, name: 'week.ndjson' }]);
  expect(await learnedNeeded(history)).toEqual(NEEDED);
});

test('a log segment, from where history stopped reading it', async () => {
  const retry = { appId: GAME, domain: 'beacon.example.net', blockReason: 'tracker' };
  expect(await storedFlows(await sampleApp())).toMatchObject([
    { appId: CHAT, domain: 'api.example.com', countryCode: 'US', bytesIn: 1200, bytesOut: 300 },
    ...[retry, retry, retry],
    { appId: CHAT, domain: 'unread.example', networkId: HOME, bytesIn: 500 },
  ]);
});

test('the filter’s state and a ledger page', async () => {
  const { files } = await samplePhone();
  expect(await readFilterState(files)).toMatchObject({
    network: { id: HOME, joinedAt: START },
    meters: [{ id: 'l', usedBytes: 2000 }],
  });
  expect(await readLedger(files, 0)).toMatchObject([
    { day: DAY, entries: [{ appId: CHAT, networkId: HOME, bytes: 2000 }] },
  ]);
});

test('a snapshot and its list index, as the filter meets them before the updated app runs', async () => {
  const { phone } = await samplePhone();
  const domains = ['blocked.example', 'a.listed.example', 'stats.example', 'other.example'];
  const connections = domains.map((domain) => ({ appId: CHAT, domain }));
  expect(await phone.connect(connections)).toEqual([false, false, false, true]);
});

test('a manifest, and the downloaded list that it names', async () => {
  const { lists } = verifyManifest(bytesOf('manifest.json'), PUBLIC_KEY);
  const app = await sampleApp();
  await doChores(app);
  expect(app.state.downloads.copies.hagezi).toMatchObject({ ...lists.hagezi, size: 50 });
  expect(app.state.lists.hagezi.index.count).toBe(2);
  const safariRules = await app.ports.files.read(SAFARI_RULES_PATH);
  expect(safariBlocks(safariRules, 'https://listed.example/')).toBe(true);
});

test('a backup', async () => {
  const file = await readDiskFile(pathOf('backup.json'), MAX_BACKUP_BYTES);
  expect(await readBackup(file)).toMatchObject(SETUP);
});
