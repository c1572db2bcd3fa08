import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it receives and forwards nothing. */
export async function startInbox(options: SMTPServerOptions = {}) {
  const mails: (Email & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then(async (raw) => mails.push({ ...(await PostalMime.parse(raw)), recipients }))
        .then(() => done(), done);
    },
    ...options,
  });
  // A client that hangs up is no reason to end the process.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { address, port } = smtp.server.address() as AddressInfo;
  return {
    mails,
    /** Points the relay here. */
    environment: {
      SMTP_HOST: address,
      SMTP_PORT: String(port),
      SMTP_SECURITY: 'none',
      MAIL_FROM: 'relay@example.com',
      MAIL_TO: 'developer@example.com',
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
