import { onTestFinished } from 'vitest';
import { startInbox } from '../../dev/services/feedback-inbox';
import { createRelay } from '../../server/relay';
import { readSettings } from '../../server/settings';

export async function startTestInbox(smtp) {
  const inbox = await startInbox({ closeTimeout: 1, ...smtp });
  onTestFinished(inbox.close);
  return inbox;
}

/** The relay and a mail server behind it, both on loopback, until the test ends. */
export async function startTestRelay({ smtp = {}, environment = {} } = {}) {
  const inbox = await startTestInbox(smtp);
  const log = [];
  const settings = readSettings({ ...inbox.environment, ...environment });
  const relay = await createRelay(settings, { write: (line) => log.push(line) });
  onTestFinished(() => relay.close());
  return { address: await relay.listen({ host: '127.0.0.1', port: 0 }), mails: inbox.mails, log };
}
