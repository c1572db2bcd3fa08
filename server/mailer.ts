import { createTransport } from 'nodemailer';
import { type FeedbackRequest, mailOf } from '../src/model/feedback';
import type { RelaySettings } from './settings';

/** Gives a function that resolves once the mail server has accepted a message. */
export function createMailer(settings: RelaySettings) {
  const { SMTP_SECURITY: security, SMTP_USER: user, SMTP_PASSWORD: pass } = settings;
  const timeout = settings.SMTP_TIMEOUT_SECONDS * 1000;
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: user ? { user, pass } : undefined,
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  return async (feedback: FeedbackRequest): Promise<void> => {
    await transport.sendMail({
      from: settings.MAIL_FROM,
      to: settings.MAIL_TO,
      replyTo: feedback.replyTo || undefined,
      ...mailOf(feedback),
    });
  };
}
