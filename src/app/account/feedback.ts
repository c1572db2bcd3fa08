import ky, { HTTPError } from 'ky';
import { z } from 'zod';
import { ANONYMOUS_HEADERS } from '../../lists/download';
import { FEEDBACK_PATH, type Feedback, mailOf, TOPICS } from '../../model/feedback';
import { SECOND } from '../../model/time';
import type { Ports } from '../ports';
import { storedRecord } from '../stored-record';

const RELAY_TIMEOUT = 30 * SECOND;
const TOO_MANY_REQUESTS = 429;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** `unknown` if the user cancelled, or left for a mail app that does not tell. */
export type ComposeOutcome = 'sent' | 'unknown' | 'noMailApp';
export type RelayOutcome = 'sent' | 'unreachable' | 'tooMany' | 'refused';

/** As typed, so it need not be valid yet. */
const draftSchema = z.object({
  version: z.literal(1),
  draft: z
    .object({
      topic: z.enum(TOPICS).default('problem'),
      message: z.string().default(''),
      replyTo: z.string().default(''),
    })
    .prefault({}),
});

const draftRecord = storedRecord('feedbackDraft', draftSchema.parse);
const receiptSchema = z.object({ status: z.literal('sent') });

export const loadDraft = ({ settings }: Ports): Feedback => draftRecord.loadOrReset(settings).draft;

export const saveDraft = ({ settings }: Ports, draft: Feedback): void =>
  draftRecord.save(settings, { version: 1, draft });

export async function sendFeedback(ports: Ports, feedback: Feedback): Promise<RelayOutcome> {
  const { relayAddress, appVersion } = ports.config;
  try {
    const response = await ky.post(FEEDBACK_PATH, {
      prefixUrl: relayAddress,
      json: { ...feedback, appVersion },
      fetch: ports.fetch,
      credentials: 'omit',
      headers: ANONYMOUS_HEADERS,
      // Unlike ky's own timeout, the signal covers the body too.
      timeout: false,
      signal: AbortSignal.timeout(RELAY_TIMEOUT),
    });
    // A Wi-Fi sign-in page answers with success too.
    receiptSchema.parse(await response.json());
  } catch (error) {
    if (!(error instanceof HTTPError)) return 'unreachable';
    return error.response.status === TOO_MANY_REQUESTS ? 'tooMany' : 'refused';
  }
  ports.settings.remove(draftRecord.key);
  return 'sent';
}

export async function composeFeedback(
  ports: Ports,
  to: string,
  draft: Feedback,
): Promise<ComposeOutcome> {
  const { appVersion } = ports.config;
  const outcome = await ports.composeMail({ to, ...mailOf({ ...draft, appVersion }) });
  if (outcome === 'sent') ports.settings.remove(draftRecord.key);
  return outcome;
}
