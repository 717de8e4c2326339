import { createTransport } from 'nodemailer';

// A sign-in request waits for the SMTP server, and the app gives up after 15 s.
const SMTP_TIMEOUT_MS = 6000;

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
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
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

// Enhanced status 5.7.x is a policy refusal, such as a relay that lacks credentials: the address
// is not at fault, and the email must be retried once the operator has fixed the configuration.
function isRecipientRejection(error: unknown): boolean {
  if (!(error instanceof Error && 'command' in error && 'response' in error)) return false;
  return error.command === 'RCPT TO' && /^55[013][ -](?!5\.7\.)/.test(String(error.response));
}
