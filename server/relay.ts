import { STATUS_CODES } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import { type FastifyError, type FastifyInstance, fastify } from 'fastify';
import { InputError, parseInput } from '../src/model/errors';
import { FEEDBACK_PATH, feedbackRequestSchema } from '../src/model/feedback';
import { createMailer } from './mailer';
import type { RelaySettings } from './settings';

/** The longest message fits, even with every character escaped. */
export const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

// Fastify's own would log the client's address, and errors quote what they refuse.
const serializers = {
  req: ({ method }: { method: string }) => ({ method }),
  err: ({ name, code, responseCode }: FastifyError & { responseCode?: number }) => ({
    type: name,
    message: code,
    responseCode,
    stack: '',
  }),
};

/** Forwards feedback to one mailbox, and stores nothing. */
export async function createRelay(
  settings: RelaySettings,
  log: { write(line: string): unknown },
): Promise<FastifyInstance> {
  const send = createMailer(settings);
  const relay = fastify({
    logger: { stream: log, serializers },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  await relay.register(rateLimit, { global: false });

  // A client sends one message, and a connection kept alive would hold up the shutdown.
  relay.addHook('onSend', async (_, reply) => {
    reply.header('connection', 'close');
  });
  relay.setNotFoundHandler((_, reply) => reply.code(404).send({ error: STATUS_CODES[404] }));
  relay.setErrorHandler<FastifyError>((err, request, reply) => {
    const status = err.statusCode ?? 502;
    if (err instanceof InputError) return reply.code(400).send({ error: err.message });
    if (status >= 500) request.log.error({ err }, 'The message was not sent');
    return reply.code(status).send({ error: STATUS_CODES[status] });
  });

  relay.get('/health', { logLevel: 'silent' }, async () => ({ status: 'ok' }));
  relay.post(
    `/${FEEDBACK_PATH}`,
    { config: { rateLimit: { max: settings.MESSAGES_PER_HOUR, timeWindow: '1 hour' } } },
    async ({ body }) => {
      await send(parseInput(feedbackRequestSchema, body));
      return { status: 'sent' };
    },
  );
  return relay;
}
