import * as Sentry from '@sentry/browser';
import { expect, onTestFinished, test } from 'vitest';
import { startCrashReports } from '../../../src/app/crash/crash-reports';
import { startUpkeep } from '../../../src/app/upkeep';
import { InputError } from '../../../src/model/errors';
import { startReceiver } from '../../support/receiver';
import { startTestApp } from '../../support/test-app';

const SECRETS = [
  'ads.zebratrack.net',
  'bücher.example',
  'xn--bcher-kva.example',
  '例え。テスト',
  'printerbox',
  '203.0.113.9',
  '2001:db8::beef',
  'fe80::1%en0',
  'com.example.chatterbox',
  'Chatterbox',
  'Café Lisboa 5G',
  'Hotel Bellevue',
  'no connection',
];
const TRACES =
  /zebratrack|cher|例え|printerbox|203\.0|db8:|fe80:|chatterbox|Lisboa|Bellevue|connection/i;
const ALL = SECRETS.join(', ');

async function startReporting(status) {
  const receiver = await startReceiver(status);
  const config = {
    ownAppId: 'com.example.own',
    appVersion: '1.2.3',
    sentryDsn: receiver.sentryDsn,
  };
  const networks = [{ id: 'n', label: 'no connection', type: 'wifi' }];
  const { app, ports } = await startTestApp({ setup: { networks }, ports: { config } });
  ports.reportError = startCrashReports(Sentry, ports);
  onTestFinished(async () => {
    await Sentry.close();
    for (const scope of [Sentry.getCurrentScope(), Sentry.getIsolationScope()]) scope.clear();
    receiver.close();
  });
  async function received() {
    await Sentry.flush();
    return receiver.bodies.map((body) => body.split('\n').map((line) => JSON.parse(line)));
  }
  return { app, ports, receiver, received };
}

test('an event full of hosts, addresses and names arrives with none of them', async () => {
  const { ports, received } = await startReporting();
  const scope = Sentry.getCurrentScope();
  scope.setUser({ id: ALL, ip_address: '203.0.113.9' }).setTag('host', ALL).setExtra(ALL, ALL);
  scope.setContext('network', { ALL }).setFingerprint([ALL]).setTransactionName(ALL);
  scope.addBreadcrumb({ message: ALL }).addAttachment({ filename: 'log.txt', data: ALL });
  const lookalikes = SECRETS.map((secret) => `\n    at ${secret} (https://${secret}/a:1:2)`);
  function storeFlows() {
    const cause = Object.assign(new Error(`params: ${JSON.stringify(SECRETS)}`), { name: ALL });
    return new TypeError(`Failed query: insert into flows ${ALL}${lookalikes.join('')}`, { cause });
  }
  ports.reportError(storeFlows());

  const envelopes = await received();
  expect(JSON.stringify(envelopes)).not.toMatch(TRACES);
  const [[header, item, event, ...more]] = envelopes;
  expect([header.trace, item, more]).toEqual([undefined, { type: 'event' }, []]);
  expect(Object.keys(event).sort().join(' ')).toBe(
    'environment event_id exception level platform release sdk timestamp',
  );
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  const thrown = event.exception.values.at(-1);
  expect(thrown.type).toBe('TypeError');
  expect(thrown.value).toMatch(/^Failed query: insert into …/);
  expect(thrown.stacktrace.frames.map((frame) => frame.function)).toContain('storeFlows');
});

test('thrown text, thrown objects and messages are scrubbed too', async () => {
  const { ports, received } = await startReporting();
  ports.reportError(ALL);
  ports.reportError(Object.fromEntries(SECRETS.map((secret) => [secret, secret])));
  Sentry.captureMessage(ALL);
  const envelopes = await received();
  expect(envelopes).toHaveLength(3);
  expect(JSON.stringify(envelopes)).not.toMatch(TRACES);
});

test('what skips beforeSend is never sent', async () => {
  const { ports, received } = await startReporting();
  Sentry.startSession();
  Sentry.captureSession(true);
  Sentry.captureFeedback({ message: ALL });
  Sentry.captureEvent({ type: 'transaction', transaction: ALL });
  Sentry.getClient().sendEvent({ message: ALL });
  // Sentry reports the failure of a processor in an event of its own.
  Sentry.getClient().addEventProcessor((event, { originalException }) => {
    if (originalException === 'first') throw new Error(ALL);
    return event;
  });
  ports.reportError('first');
  await received();
  expect(await received()).toEqual([]);
});

test('a fault in upkeep is reported once, and a refusal never', async () => {
  const { app, ports, received } = await startReporting();
  ports.reportError(new InputError('Enter a name'));
  ports.filter.permission = () => Promise.reject(new Error('disk full'));
  for (let round = 0; round < 2; round += 1) {
    app.update({ upkeepError: null });
    startUpkeep(app)();
    await expect.poll(() => app.state.upkeepError, { timeout: 30_000 }).not.toBeNull();
    ports.reportError(new Error('timeout'));
  }
  const messages = (await received()).map(([, , event]) => event.exception.values[0].value);
  expect(messages.sort()).toEqual(['disk full', 'timeout']);
});

test('nothing is sent once the user has turned reports off', async () => {
  const { app, ports, received } = await startReporting();
  await app.changeInstall({ sendsCrashReports: false });
  ports.reportError(new Error('disk full'));
  expect(await received()).toEqual([]);
});

test('a report that is rejected or undeliverable is dropped in silence', async () => {
  const { ports, receiver, received } = await startReporting(500);
  ports.reportError(new Error('disk full'));
  expect(await received()).toHaveLength(1);
  receiver.close();
  ports.reportError(new Error('timeout'));
  expect(await received()).toHaveLength(1);
});

test('without a DSN Sentry is never touched', async () => {
  const { ports } = await startTestApp();
  expect(() => startCrashReports(null, ports)(new Error('disk full'))).not.toThrow();
});
