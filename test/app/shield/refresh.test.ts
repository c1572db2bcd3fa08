import { expect, onTestFinished, test, vi } from 'vitest';
import { catchUp } from '../../../src/app/catch-up';
import { offeredLists } from '../../../src/app/shield/lists';
import { keepListsFresh, refreshLists, switchList } from '../../../src/app/shield/refresh';
import { indexPath } from '../../../src/filter/shared-files';
import { DAY, HOUR, MINUTE } from '../../../src/model/time';
import { startAppWithLists, startListServer } from '../../support/list-server';
import { START, startTestApp } from '../../support/test-app';

const TEXTS = { hagezi: 'ads.example\n', easyprivacy: '||metrics.example^\n' };

async function start(enabledLists = ['hagezi', 'easyprivacy']) {
  const server = await startListServer();
  server.publish(TEXTS, { publishedAt: 100 });
  const started = await startAppWithLists(server, { enabledLists });

  /** Runs the chore that long after the start, and gives the kinds of file that it asked for. */
  async function fetchedAfter(time) {
    server.requests = [];
    await started.phone.setTime(START + time);
    await catchUp(started.app);
    await keepListsFresh(started.app);
    return server.requests.map(({ name }) => name.split(/[-.]/)[0]);
  }
  return { ...started, server, fetchedAfter };
}

test('a list is fetched only once it is turned on, and blocks until it is turned off', async () => {
  const { app, reaches, fetchedAfter } = await start([]);
  expect(await fetchedAfter(0)).toEqual([]);
  await switchList(app, 'hagezi', true);
  expect([await reaches('x.ads.example'), await reaches('metrics.example')]).toEqual([false, true]);
  await switchList(app, 'hagezi', false);
  expect(await reaches('x.ads.example')).toBe(true);
  expect(await fetchedAfter(2 * DAY)).toEqual([]);
});

test('the daily refresh downloads only what has changed', async () => {
  const { app, server, reaches, fetchedAfter } = await start();
  expect(await fetchedAfter(0)).toEqual(['manifest', 'hagezi', 'easyprivacy']);
  server.publish({ ...TEXTS, hagezi: 'other.example\n' }, { publishedAt: 101 });
  expect(await fetchedAfter(23 * HOUR)).toEqual([]);
  expect(await fetchedAfter(DAY)).toEqual(['manifest', 'hagezi']);
  expect(app.state.downloads.copies.easyprivacy.fetchedAt).toBe(START + DAY);
  expect([await reaches('ads.example'), await reaches('other.example')]).toEqual([true, false]);
});

test('a failing refresh is tried less and less often, until it works', async () => {
  const { app, server, fetchedAfter } = await start(['hagezi']);
  server.fault = (response) => response.writeHead(404).end();
  const tried = [];
  for (let minute = 0; minute < 30; minute++) {
    if ((await fetchedAfter(minute * MINUTE)).length > 0) tried.push(minute);
  }
  expect(tried).toEqual([0, 1, 5, 21]);
  server.fault = null;
  expect(await fetchedAfter(2 * HOUR)).toEqual(['manifest', 'hagezi']);
  expect(app.state.downloads.failures).toEqual({});
});

test('after the trial a list is kept, but neither used nor fetched until a purchase', async () => {
  const { app, reaches, fetchedAfter } = await start(['hagezi']);
  await fetchedAfter(0);
  await app.changeInstall({ isPro: false });
  expect(await fetchedAfter(2 * DAY)).toEqual([]);
  expect(await reaches('ads.example')).toBe(true);
  await app.changeInstall({ isPro: true });
  expect(await reaches('ads.example')).toBe(false);
});

test('one list failing does not stop the other', async () => {
  const { app, server, reaches } = await start();
  server.fault = (response, _, name) => name.startsWith('hagezi') && response.writeHead(404).end();
  await refreshLists(app);
  expect(Object.keys(app.state.downloads.failures)).toEqual(['hagezi']);
  expect(await reaches('metrics.example')).toBe(false);
});

test('a hiccup is retried, without the throwIfAborted that React Native lacks', async () => {
  const { app, server, reaches } = await start(['hagezi']);
  const missing = vi.spyOn(AbortSignal.prototype, 'throwIfAborted');
  onTestFinished(() => missing.mockRestore());
  server.fault = (response) => server.requests.length === 1 && response.writeHead(503).end();
  await refreshLists(app);
  expect(await reaches('ads.example')).toBe(false);
  expect(missing).not.toHaveBeenCalled();
});

test('requests say nothing about the user', async () => {
  const { app, ports, server } = await start(['hagezi']);
  const sent = vi.spyOn(ports, 'fetch');
  await refreshLists(app);
  expect(sent.mock.calls.map(([request]) => request.credentials)).toEqual(['omit', 'omit']);
  for (const { name, headers } of server.requests) {
    expect(name).not.toContain('?');
    expect(headers).toMatchObject({ 'user-agent': 'PrivacyBlocker', 'accept-language': '*' });
  }
});

test('a build with another key starts its own count of manifests', async () => {
  const { app, ports, reaches, reopen } = await start(['hagezi']);
  await refreshLists(app);
  const { address, publicKey, publish } = await startListServer();
  publish({ hagezi: 'other.example\n' }, { publishedAt: 1 });
  ports.config.lists = { address, publicKey };
  await refreshLists(await reopen());
  expect(await reaches('other.example')).toBe(false);
});

test.each([
  ['index is missing', (files, index) => files.remove(index)],
  ['text is missing', (files, _, text) => files.remove(text)],
  [
    'index is damaged',
    async (files, index) => files.replace(index, (await files.read(index)).fill(0, -8)),
  ],
])('a copy whose %s reads as not downloaded, and is fetched again', async (_name, harm) => {
  const { app, ports, reaches, reopen } = await start(['hagezi']);
  await refreshLists(app);
  const [text] = await ports.files.list('lists');
  await harm(ports.files, indexPath(app.state.lists.hagezi.file), `lists/${text.name}`);
  const reopened = await reopen();
  expect(reopened.state.lists.hagezi).toBeUndefined();
  expect(reopened.state.downloads.copies).toEqual({});
  await keepListsFresh(reopened);
  expect(await reaches('ads.example')).toBe(false);
});

test('a build without a list address offers and fetches no community list', async () => {
  const { app } = await startTestApp({ setup: { enabledLists: ['top50', 'hagezi'] } });
  await keepListsFresh(app);
  expect(offeredLists(app)).toEqual(['top50', 'full']);
  expect(app.state.downloads.failures).toEqual({});
});
