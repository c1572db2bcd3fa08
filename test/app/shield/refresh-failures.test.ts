import { expect, onTestFinished, test, vi } from 'vitest';
import { refreshLists, switchList } from '../../../src/app/shield/refresh';
import { TIME_LIMIT } from '../../../src/lists/download';
import { MANIFEST_FILE } from '../../../src/lists/manifest';
import { HOUR } from '../../../src/model/time';
import { newSigningKey } from '../../../tools/lists/signing';
import { startAppWithLists, startListServer } from '../../support/list-server';
import { START } from '../../support/test-app';

const OLD = { hagezi: 'old.example\nboth.example\n' };
const NEW = { hagezi: 'new.example\nboth.example\nthird.example\n' };
const SIGN_IN_PAGE = '\n<!doctype html><p>Sign in';

/** The app has the old edition, and an hour later the server offers the new one. */
async function start() {
  const server = await startListServer();
  server.publish(OLD);
  const started = await startAppWithLists(server);
  await switchList(started.app, 'hagezi', true);
  await started.phone.setTime(START + HOUR);
  server.publish(NEW);
  return { ...started, server };
}

async function expectOldCopy({ app, reopen, reaches }, reason) {
  for (const { state } of [app, await reopen()]) {
    expect(state.downloads.failures.hagezi.message).toContain(reason);
    expect(state.downloads.copies.hagezi.fetchedAt).toBe(START);
    expect(state.lists.hagezi.index.count).toBe(2);
    expect(state.listProgress).toEqual({});
  }
  expect([await reaches('old.example'), await reaches('new.example')]).toEqual([false, true]);
}

const faulty =
  (ofManifest) =>
  (fault) =>
  ({ server }) => {
    server.fault = (response, body, name) =>
      (name === MANIFEST_FILE) === ofManifest && fault(response, body);
  };
const [manifest, list] = [faulty(true), faulty(false)];
const published =
  (...edition) =>
  ({ server }) =>
    server.publish(...edition);

const dropConnection = (response, body) =>
  response
    .writeHead(200, { 'content-length': body.length })
    .write(body.slice(0, 5), () => response.socket.end());

test.each([
  ['being offline', ({ phone }) => phone.set({ isOffline: true }), 'could not be reached'],
  ['a missing manifest', manifest((response) => response.writeHead(404).end()), 'status 404'],
  ['a failing server', list((response) => response.writeHead(500).end()), 'status 500'],
  ['a partial answer', list((response, body) => response.writeHead(206).end(body)), 'status 206'],
  ['a foreign signature', published(NEW, { signedWith: newSigningKey() }), 'not valid'],
  ['an altered list', list((response, body) => response.end(body.toUpperCase())), 'not match'],
  ['a sign-in page', manifest((response) => response.end(SIGN_IN_PAGE)), 'sign in'],
  ['a sign-in page for the list', list((response) => response.end(SIGN_IN_PAGE)), 'sign in'],
  ['an empty manifest', manifest((response) => response.end()), 'empty'],
  ['an empty list', list((response) => response.end()), 'empty'],
  ['a signed list without domains', published({ hagezi: '# none\n' }), 'no domains'],
  ['a cut manifest', manifest((response, body) => response.end(body.slice(0, 99))), 'damaged'],
  ['a cut list', list((response, body) => response.end(body.slice(0, 12))), 'incomplete'],
  ['a dropped connection', list(dropConnection), 'connection was lost'],
  ['an endless list', list((response, body) => void response.write(body.repeat(2))), 'larger'],
  ['an endless manifest', manifest((response) => void response.write('x'.repeat(2e6))), 'larger'],
  ['an older manifest', published(NEW, { publishedAt: 0 }), 'older'],
  ['a later format', published(NEW, { version: 2 }), 'newer version'],
  ['a withdrawn list', published({}), 'does not offer'],
])('%s keeps the last good copy, and says so', async (_name, arrange, reason) => {
  const started = await start();
  arrange(started);
  await refreshLists(started.app);
  await expectOldCopy(started, reason);
});

test.each(['headers', 'body'])('a download that stalls in its %s times out', async (part) => {
  const started = await start();
  const { app } = started;
  const stalled = new Promise((resolve) => {
    app.store.subscribe(({ listProgress }) => listProgress.hagezi > 0 && resolve());
    list((response) => {
      if (part === 'body') response.write('new.example\n');
      else resolve();
    })(started);
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => vi.useRealTimers());
  const refreshing = refreshLists(app);
  await stalled;
  vi.advanceTimersByTime(TIME_LIMIT);
  await refreshing;
  await expectOldCopy(started, 'too long');
});

test('an older manifest is refused after a restart too', async () => {
  const started = await start();
  const app = await started.reopen();
  started.server.publish(NEW, { publishedAt: 0 });
  await refreshLists(app);
  await expectOldCopy({ ...started, app }, 'older');
});
