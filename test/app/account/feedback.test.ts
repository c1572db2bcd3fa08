import { expect, onTestFinished, test } from 'vitest';
import {
  composeFeedback,
  loadDraft,
  saveDraft,
  sendFeedback,
} from '../../../src/app/account/feedback';
import { startReceiver } from '../../support/receiver';
import { startTestRelay } from '../../support/relay';
import { startTestApp } from '../../support/test-app';

const DRAFT = { topic: 'question', message: 'Is there a widget?', replyTo: '' };

async function withDraft(relayAddress, own = {}) {
  const config = { ownAppId: 'com.example.blocker', appVersion: '1.2.3', relayAddress };
  const started = await startTestApp({ ports: { config, ...own } });
  saveDraft(started.ports, DRAFT);
  return started;
}

test('the draft is kept until the mail server has the message', async () => {
  const { address, mails } = await startTestRelay();
  const { ports, phone } = await withDraft(`${address}/`);
  phone.set({ isOffline: true });
  expect(await sendFeedback(ports, DRAFT)).toBe('unreachable');
  expect(loadDraft(ports)).toEqual(DRAFT);

  phone.set({ isOffline: false });
  expect(await sendFeedback(ports, DRAFT)).toBe('sent');
  expect(mails.map(({ text }) => text)).toEqual(['Is there a widget?\n\nVersion 1.2.3\n']);
  expect(loadDraft(ports).message).toBe('');
});

test('a refusal and a rate limit are told apart, and keep the draft', async () => {
  const { address } = await startTestRelay({
    smtp: { onConnect: (_, done) => done(new Error('Busy')) },
    environment: { MESSAGES_PER_HOUR: '1' },
  });
  const { ports } = await withDraft(address);
  expect(await sendFeedback(ports, DRAFT)).toBe('refused');
  expect(await sendFeedback(ports, DRAFT)).toBe('tooMany');
  expect(loadDraft(ports)).toEqual(DRAFT);
});

test('a success that is not the relay’s counts for nothing', async () => {
  const signInPage = await startReceiver();
  onTestFinished(signInPage.close);
  const { ports } = await withDraft(signInPage.address);
  expect(await sendFeedback(ports, DRAFT)).toBe('unreachable');
  expect(loadDraft(ports)).toEqual(DRAFT);
});

test.each([
  ['sent', ''],
  ['unknown', DRAFT.message],
  ['noMailApp', DRAFT.message],
])('after the composer says "%s" the draft is "%s"', async (outcome, message) => {
  const { ports } = await withDraft(undefined, { composeMail: async () => outcome });
  await composeFeedback(ports, 'developer@example.com', DRAFT);
  expect(loadDraft(ports).message).toBe(message);
});
