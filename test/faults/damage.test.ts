import { describe, expect, test } from 'vitest';
import { wipeData } from '../../src/app/account/wipe';
import { openApp } from '../../src/app/open-app';
import { setAside } from '../../src/app/stored-record';
import { doChores, runInBackground } from '../../src/app/upkeep';
import { FILTER_STATE_PATH, indexPath, SNAPSHOT_PATH } from '../../src/filter/shared-files';
import { encodeText } from '../../src/model/text';
import { addDomainBlock } from '../../src/policy/edits/domains';
import { startAppWithLists, startListServer } from '../support/list-server';
import { allThatIsStored, START, startTestApp } from '../support/test-app';
import { expectFilterOnCurrentRules, expectTraffic } from './support';

const setup = {
  domainBlocks: [{ id: 'b', domain: 'own.example', scope: 'everywhere' }],
  limits: [{ id: 'l', scope: 'device', capBytes: 1000, period: 'day' }],
};

const HARMS = [
  ['cut short', 'damaged', (text) => text.slice(0, -9)],
  ['emptied', 'damaged', () => ''],
  ['null', 'damaged', () => 'null'],
  ['of another shape', 'damaged', () => '{"version":1,"trial":7,"limits":7}'],
  ['of a later version', 'newer', (text) => text.replace('"version":1', '"version":2')],
];

describe.each(['setup', 'install'])('the %s record', (key) => {
  test.each(HARMS)('%s is reported as %s, and nothing is written', async (_, problem, harm) => {
    const { ports, reaches } = await startTestApp({ setup });
    ports.settings.set(key, harm(ports.settings.getString(key)));
    const before = await allThatIsStored(ports);
    await expect(runInBackground(ports)).rejects.toMatchObject({ key, problem });
    expect(await allThatIsStored(ports)).toBe(before);
    expect(await reaches('own.example')).toBe(false);
  });
});

test('starting afresh from a damaged install record keeps rules, history and used-up caps', async () => {
  const { app, ports, reaches } = await startTestApp({ setup });
  await wipeData(app, 'history');
  await reaches('visited.example', { bytesIn: 1000 });
  ports.settings.set('install', '{"vers');
  setAside(ports.settings, await openApp(ports).catch((error) => error));

  const afresh = await openApp(ports);
  await doChores(afresh);
  await expectTraffic(afresh, ['visited.example'], 1000);
  expect(await reaches('visited.example')).toBe(false);
  expect(ports.settings.getString('install.unreadable')).toBe('{"vers');
});

test('what can be worked out again is mended at the next start', async () => {
  const { app, ports, reaches } = await startTestApp({ setup });
  await reaches('visited.example', { bytesIn: 100 });
  await doChores(app);
  for (const key of ports.derived.getAllKeys()) ports.derived.set(key, '{"vers');
  ports.settings.set('downloads', '{"vers');
  for (const path of [SNAPSHOT_PATH, FILTER_STATE_PATH, indexPath(app.state.lists.top50.file)]) {
    await ports.files.replace(path, encodeText('{"vers'));
  }

  const reopened = await openApp(ports);
  await doChores(reopened);
  await expectFilterOnCurrentRules(reopened);
  await expectTraffic(reopened, ['visited.example'], 100);
});

test.each([
  ['damaged', 'alter table flows rename to lost', 'alter table lost rename to flows'],
  ['newer', 'pragma user_version = 99', 'pragma user_version = 1'],
])('%s history stops no edit or list refresh, and the log waits', async (problem, harm, cure) => {
  const server = await startListServer();
  server.publish({ hagezi: 'listed.example\n' });
  const { app, ports, reaches } = await startAppWithLists(server, { enabledLists: ['hagezi'] });
  await app.history();
  await ports.database.exec(harm);

  const reopened = await openApp(ports);
  await expect(doChores(reopened)).rejects.toMatchObject({ problem });
  await reopened.edit(addDomainBlock('new.example', 'everywhere', START));
  expect([await reaches('listed.example'), await reaches('new.example')]).toEqual([false, false]);

  await ports.database.exec(cure);
  await doChores(reopened);
  await expectTraffic(reopened, ['listed.example', 'new.example'], 0);
});
