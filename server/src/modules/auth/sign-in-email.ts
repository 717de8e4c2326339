import type { Language } from '../../db/schema/users.ts';
import type { Email } from '../../gateways/mail-gateway.ts';
import { renderEmail } from '../notifications/email-layout.tsx';
import { CODE_LIFETIME_MINUTES } from './sign-in-codes.ts';

const TEXTS = {
  en: {
    subjectSuffix: 'is your Vialo code',
    heading: 'Your sign-in code',
    instruction: `Enter this code in the Vialo app. It works once, for ${CODE_LIFETIME_MINUTES}\u00a0minutes.`,
    footnote:
      'Didn’t ask for a code? You can ignore this email. Never share the code: Vialo staff will not ask for it.',
  },
  fr: {
    subjectSuffix: 'est votre code Vialo',
    heading: 'Votre code de connexion',
    instruction: `Saisissez ce code dans l’application Vialo. À usage unique, il expire dans ${CODE_LIFETIME_MINUTES}\u00a0minutes.`,
    footnote:
      'Si vous n’avez pas demandé de code, ignorez ce message. Ne communiquez jamais ce code\u00a0: l’équipe Vialo ne vous le demandera pas.',
  },
};

export function renderSignInEmail(to: string, language: Language, code: string): Email {
  const { subjectSuffix, heading, instruction, footnote } = TEXTS[language];
  return renderEmail({
    to,
    language,
    subject: `${code} ${subjectSuffix}`,
    heading,
    paragraphs: [instruction],
    highlight: code,
    footnote,
  });
}
