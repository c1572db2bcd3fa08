// Those of docs/privacy.md that belong to no one feature.
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { protectionOf } from '../../src/app/monitor/protection';
import { doChores } from '../../src/app/upkeep';
import { DAY } from '../../src/model/time';
import { allThatIsStored, CHAT, START, startTestApp, storedFlows } from '../support/test-app';

const filesMatching = (pattern, folders) =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((at) => `${folder}/${at}`))
    .filter((path) => /\.(tsx?|swift)$/.test(path) && pattern.test(readFileSync(path, 'utf8')))
    .sort();

// The tour in a browser cannot watch the phone's own adapters, or the Swift.
test('only the code for lists and feedback can make a request', () => {
  // NetInfo's `fetch` only reads the phone's network state.
  const requesting =
    /from 'ky'|(?<!NetInfo\.)\bfetch\(|XMLHttpRequest|WebSocket|URLSession|NWConnection/;
  const native = ['targets', 'modules/net-filter/ios', 'modules/net-filter/core/Sources'];
  expect(filesMatching(requesting, ['src', ...native])).toEqual([
    'src/app/account/feedback.ts',
    'src/lists/download.ts',
  ]);
});

test('the store that iOS backs up holds no traffic, and the others no Wi-Fi name', async () => {
  const { app, ports, reaches } = await startTestApp({
    phone: { nameConsent: 'granted', network: { type: 'wifi', ssid: 'Bellevue' } },
  });
  await reaches('visited.example', { bytesIn: 765_432 });
  await doChores(app);

  const { settings } = ports;
  const backedUp = settings.getAllKeys().map(settings.getString).join();
  for (const key of settings.getAllKeys()) settings.remove(key);
  const rest = await allThatIsStored(ports);
  const places = (text) => [backedUp.includes(text), rest.includes(text)];
  for (const trace of ['visited.example', CHAT, '203.0.113.9', '765432']) {
    expect(places(trace), trace).toEqual([false, true]);
  }
  expect(places('Bellevue')).toEqual([true, false]);
});

test.each([
  ['running', {}, true],
  ['failed', { isFilterStopped: true }, false],
  ['off', { permission: 'off' }, false],
  ['refused', { permission: 'refused' }, false],
  ['unsupported', { permission: 'unsupported' }, false],
])('a filter that is %s is said to protect only if it does', async (kind, state, isAtWork) => {
  const { app, phone, reaches } = await startTestApp();
  phone.set({ ...state, frozenAt: START + DAY });
  for (let round = 0; round < 10; round++) await doChores(app);

  expect(app.state.health.kind).toBe(kind);
  expect(protectionOf(app.state)).toBe(isAtWork ? 'protected' : 'off');
  expect(await reaches('ad.doubleclick.net')).toBe(!isAtWork);
  expect(await storedFlows(app)).toHaveLength(isAtWork ? 1 : 0);
});
