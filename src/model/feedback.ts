import { z } from 'zod';

export const FEEDBACK_PATH = 'feedback';
export const MAX_MESSAGE_LENGTH = 10_000;
const MAX_ADDRESS_LENGTH = 254;
const MAX_VERSION_LENGTH = 100;

export const TOPICS = ['problem', 'idea', 'question'] as const;
export const TOPIC_NAMES = { problem: 'Problem', idea: 'Idea', question: 'Question' };

const mailAddress = z.email().max(MAX_ADDRESS_LENGTH);

/** The rules of the form, and of the relay behind it. */
export const feedbackSchema = z.object({
  topic: z.enum(TOPICS),
  message: z
    .string()
    .trim()
    .min(1, 'Write a message')
    .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters`),
  replyTo: z
    .string()
    .trim()
    .refine(
      (text) => text === '' || mailAddress.safeParse(text).success,
      'Enter an address such as name@example.com',
    ),
});

export const feedbackRequestSchema = z.strictObject({
  ...feedbackSchema.shape,
  appVersion: z.string().max(MAX_VERSION_LENGTH),
});

export type Feedback = z.output<typeof feedbackSchema>;
export type FeedbackRequest = z.output<typeof feedbackRequestSchema>;

/** No typed text reaches the subject, so none can become a header. */
export const mailOf = ({ topic, message, appVersion }: FeedbackRequest) => ({
  subject: `Privacy Blocker: ${TOPIC_NAMES[topic]}`,
  text: `${message}\n\nVersion ${appVersion}`,
});
