import cors from '@fastify/cors';
import { createRelay } from '../../server/relay';
import { readSettings } from '../../server/settings';
import { startInbox } from './feedback-inbox';

const LOOPBACK_PAGES = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real relay in front of a local inbox. Only a browser needs CORS, so it is added here. */
export async function startFeedback() {
  const inbox = await startInbox();
  const settings = readSettings({ ...inbox.environment, MESSAGES_PER_HOUR: '100' });
  const relay = await createRelay(settings, { write() {} });
  await relay.register(cors, { origin: LOOPBACK_PAGES });
  relay.get('/inbox', async () => inbox.mails.map(({ subject, text }) => ({ subject, text })));
  const relayAddress = await relay.listen({ host: settings.HOST, port: 0 });
  return { relayAddress, feedbackMailbox: settings.MAIL_TO, inboxAddress: `${relayAddress}/inbox` };
}
