import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_BODY_BYTES } from '../../server/relay';
import { readSettings } from '../../server/settings';
import { feedbackSchema, MAX_MESSAGE_LENGTH } from '../../src/model/feedback';
import { startTestInbox, startTestRelay } from '../support/relay';

const FEEDBACK = {
  topic: 'idea',
  message: 'Grüße, 世界!\n.\nA second line.',
  replyTo: 'reader@example.org',
  appVersion: '1.2.3',
};

const post = (address, change = {}, headers = {}) =>
  fetch(`${address}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof change === 'string' ? change : JSON.stringify({ ...FEEDBACK, ...change }),
  });

const refuseRecipient = (_address, _session, done) =>
  done(Object.assign(new Error(`No mail from ${FEEDBACK.replyTo}`), { responseCode: 550 }));

test('a message arrives whole, at the developer’s mailbox alone', async () => {
  const { address, mails } = await startTestRelay();
  expect(await (await post(address)).json()).toEqual({ status: 'sent' });
  expect(mails).toMatchObject([
    {
      recipients: ['developer@example.com'],
      from: { address: 'relay@example.com' },
      replyTo: [{ address: FEEDBACK.replyTo }],
      subject: 'Privacy Blocker: Idea',
      text: `${FEEDBACK.message}\n\nVersion 1.2.3\n`,
    },
  ]);
});

test('text adds no header, recipient or second mail', async () => {
  const { address, mails } = await startTestRelay();
  const extra = '\r\nBcc: other@example.net\r\n.\r\nRCPT TO:<other@example.net>';
  for (const change of [
    { replyTo: `a@example.org${extra}` },
    { replyTo: 'a@example.org, other@example.net' },
    { topic: `idea${extra}` },
    { to: 'other@example.net' },
  ]) {
    expect((await post(address, change)).status).toBe(400);
  }
  await post(address, { message: extra, appVersion: extra });
  expect(mails.map(({ recipients }) => recipients)).toEqual([['developer@example.com']]);
  expect(JSON.stringify(mails[0].headers)).not.toContain('other@');
  expect(mails[0].text).toContain('Bcc: other@example.net');
});

test('no accepted reply address holds a separator', () => {
  const stray = fc.string({ unit: fc.constantFrom(...'a.\r\n\t ,;:<>"@\0\u2028'), maxLength: 3 });
  fc.assert(
    fc.property(stray, stray, stray, (before, inside, after) => {
      const replyTo = `${before}a${inside}@example.org${after}`;
      const { data } = feedbackSchema.safeParse({ ...FEEDBACK, replyTo });
      return !data || /^[a-z.]+@[a-z.]+$/.test(data.replyTo);
    }),
  );
});

test('the longest message fits, and anything larger or malformed is refused', async () => {
  const { address, mails } = await startTestRelay();
  const statusOf = async (...request) => (await post(address, ...request)).status;
  expect(await statusOf({ message: '\u0001'.repeat(MAX_MESSAGE_LENGTH) })).toBe(200);
  expect(await statusOf({ message: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) })).toBe(400);
  expect(await statusOf({ message: 'a'.repeat(MAX_BODY_BYTES) })).toBe(413);
  expect(await statusOf({ message: ' \n' })).toBe(400);
  expect(await statusOf('{"message":')).toBe(400);
  expect(await statusOf({}, { 'content-type': 'text/plain' })).toBe(400);
  expect(mails).toHaveLength(1);
});

test.each([
  ['refuses the recipient', { onRcptTo: refuseRecipient }, {}],
  [
    'refuses the text',
    { onData: (stream, _, done) => stream.resume().on('end', () => done(new Error('Spam'))) },
    {},
  ],
  ['never greets', { onConnect() {} }, { SMTP_TIMEOUT_SECONDS: '0.2' }],
  ['never confirms', { onData: (stream) => stream.resume() }, { SMTP_TIMEOUT_SECONDS: '0.5' }],
  ['cannot encrypt', {}, { SMTP_SECURITY: '' }],
])('it is no success if the mail server %s', async (_, smtp, environment) => {
  const { address, mails } = await startTestRelay({ smtp, environment });
  const response = await post(address);
  expect([response.status, await response.json()]).toEqual([502, { error: 'Bad Gateway' }]);
  expect(mails).toEqual([]);
});

test('it signs in to the mail server', async () => {
  const onAuth = ({ username, password }, _, done) =>
    done(null, password === 'sesame' ? { user: username } : {});
  const { address } = await startTestRelay({
    smtp: { authOptional: false, onAuth },
    environment: { SMTP_USER: 'relay', SMTP_PASSWORD: 'sesame' },
  });
  expect((await post(address)).status).toBe(200);
});

test.each([
  ['without a proxy, whatever a client claims', '', [200, 429, 429]],
  ['behind a proxy, by the address that the proxy saw', '10.0.0.0/8, 127.0.0.1', [200, 429, 200]],
])('messages are counted %s', async (_, TRUSTED_PROXIES, expected) => {
  const { address } = await startTestRelay({
    environment: { MESSAGES_PER_HOUR: '1', TRUSTED_PROXIES },
  });
  const statuses = [];
  for (const chain of ['203.0.113.1', '198.51.100.7, 203.0.113.1', '203.0.113.2']) {
    statuses.push((await post(address, {}, { 'x-forwarded-for': chain })).status);
  }
  expect(statuses).toEqual(expected);
  expect(await (await fetch(`${address}/health`)).json()).toEqual({ status: 'ok' });
});

test('the log says what failed, and holds no message or address', async () => {
  const { address, log } = await startTestRelay({
    smtp: { onRcptTo: refuseRecipient },
    environment: { TRUSTED_PROXIES: '127.0.0.1', MESSAGES_PER_HOUR: '3' },
  });
  log.length = 0;
  const client = { 'x-forwarded-for': '203.0.113.1' };
  for (const body of [{ message: 'secret' }, '{"secret', { secret: 1 }, { message: 'secret' }]) {
    await post(address, body, client);
  }
  for (const path of ['secret', 'secret%zz']) await fetch(`${address}/${path}`);
  expect(log.join()).toContain('"responseCode":550');
  expect(log.join()).not.toMatch(/secret|reader@|203\.0\.113|127\.0\.0\.1/);
});

test.each([
  [{ MAIL_TO: '' }, 'MAIL_TO'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  [{ PORT: 'http' }, 'PORT'],
  [{ SMTP_USER: 'relay' }, 'SMTP_PASSWORD'],
])('the setting %o is refused by name', (change, name) => {
  const valid = { SMTP_HOST: '127.0.0.1', MAIL_FROM: 'a@example.com', MAIL_TO: 'b@example.com' };
  expect(() => readSettings({ ...valid, ...change })).toThrow(name);
});

function startProgram(env) {
  const program = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], { cwd: 'server', env });
  onTestFinished(() => void program.kill('SIGKILL'));
  return { program, exit: once(program, 'exit') };
}

test('without settings the program ends with one line', async () => {
  const { program, exit } = startProgram({});
  expect(await text(program.stderr)).toBe('SMTP_HOST: Set it to the name of your mail server\n');
  expect(await exit).toEqual([1, null]);
});

test('told to stop, the program finishes the message in hand and ends cleanly', async () => {
  const inbox = await startTestInbox({
    onMailFrom(_address, _session, done) {
      program.kill('SIGTERM');
      done();
    },
  });
  const { program, exit } = startProgram({ ...inbox.environment, PORT: '0' });
  const [address] = /http:[\d./:]+/.exec(await once(program.stdout, 'data'));
  expect((await post(address)).status).toBe(200);
  expect(await exit).toEqual([0, null]);
  expect(inbox.mails).toHaveLength(1);
});
