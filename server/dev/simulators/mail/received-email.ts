import type { ParsedMail } from 'mailparser';

export interface ReceivedEmail {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code, when the email has one. */
  code: string | null;
  attachments: { filename: string; contentType: string; content: Buffer }[];
  receivedAt: Date;
}

export function toReceivedEmail(
  mail: ParsedMail,
  envelope: Pick<ReceivedEmail, 'id' | 'to' | 'receivedAt'>,
): ReceivedEmail {
  const { subject = '', text = '' } = mail;
  return {
    ...envelope,
    subject,
    text,
    html: mail.html || '',
    code: subject.match(/^\d{6}\b/)?.[0] ?? null,
    attachments: mail.attachments.map(({ filename = '', contentType, content }) => ({
      filename,
      contentType,
      content,
    })),
  };
}
