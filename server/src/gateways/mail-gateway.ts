import { createTransport } from 'nodemailer';

// A sign-in request waits for the SMTP server, and the app gives up after 15 s.
const CONNECTION_TIMEOUT_MS = 6000;
// A server that is slow to acknowledge a message still delivers it, so a short timeout would make
// each retry a duplicate (RFC 5321, 4.5.3.2.6). A batch of statements must still fit in its lease.
const REPLY_TIMEOUT_MS = 45_000;
const ADDRESS_REFUSAL_PATTERN = /^(501|55[0136])[ -]/;
// Servers also answer RCPT TO with a refusal of the sender (5.1.7, 5.1.8) or of relaying (5.7.x),
// some without an enhanced status. Those emails must be retried once the configuration is fixed.
const CONFIGURATION_REFUSAL_PATTERN =
  /^\d{3}[ -]5\.(7\.|1\.[78] )| (sender|relay|relaying|authentication)( |$)/i;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface MailGateway {
  /** Throws RecipientRejectedError when a retry cannot succeed. */
  sendEmail(email: Email): Promise<void>;
}

export class RecipientRejectedError extends Error {
  override readonly name = 'RecipientRejectedError';
}

export function createMailGateway(options: { smtpUrl: string; from: string }): MailGateway {
  const transport = createTransport({
    url: options.smtpUrl,
    // By default, Nodemailer sends the password in clear text to a server that omits STARTTLS.
    requireTLS: new URL(options.smtpUrl).password !== '',
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({
          ...email,
          from: options.from,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        if (!isRecipientRejection(error)) throw error;
        throw new RecipientRejectedError('The SMTP server refused RCPT TO', { cause: error });
      }
    },
  };
}

function isRecipientRejection(error: unknown): boolean {
  if (!(error instanceof Error && 'command' in error && 'response' in error)) return false;
  const response = String(error.response);
  return (
    error.command === 'RCPT TO' &&
    ADDRESS_REFUSAL_PATTERN.test(response) &&
    !CONFIGURATION_REFUSAL_PATTERN.test(response)
  );
}
