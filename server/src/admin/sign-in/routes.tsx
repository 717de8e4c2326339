import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { ApiError } from '../../http/problem.ts';
import { emailSchema } from '../../modules/auth/email-address.ts';
import type { AppContext } from '../../modules/context.ts';
import {
  revokeStaffSession,
  sendStaffSignInCode,
  SESSION_LIFETIME_HOURS,
  signInStaffMember,
} from '../../modules/staff/staff-sessions.ts';
import { parseForm } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { SESSION_COOKIE } from '../staff-authentication.ts';
import { CodePage, EmailPage } from './sign-in-pages.tsx';

// Any other target would make sign-in an open redirect.
const nextPathSchema = z.object({
  next: z
    .string()
    .regex(/^\/admin\/[!-~]+$/)
    .catch('/admin'),
});
const emailFormSchema = nextPathSchema.extend({ email: emailSchema });
const codeFormSchema = emailFormSchema.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6 digits from the email.'),
});

export function registerSignInPages(app: ApiInstance, context: AppContext): void {
  const options = { config: { isPublic: true } };

  app.get('/admin/sign-in', options, (request, reply) =>
    sendPage(reply, <EmailPage form={{ values: nextPathSchema.parse(request.query) }} />),
  );

  app.post('/admin/sign-in', options, async (request, reply) => {
    const { data, form } = parseForm(emailFormSchema, request.body);
    if (!data) return sendPage(reply, <EmailPage form={form} />, 422);
    try {
      await sendStaffSignInCode(context, data.email, request.ip);
      return sendPage(reply, <CodePage form={{ values: data }} />);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendPage(
        reply,
        <EmailPage form={{ ...form, errors: { email: describeRefusal(error) } }} />,
        error.status,
      );
    }
  });

  app.post('/admin/sign-in/code', options, async (request, reply) => {
    const { data, form } = parseForm(codeFormSchema, request.body);
    if (!data) return sendPage(reply, <CodePage form={form} />, 422);
    try {
      const token = await signInStaffMember(context, data.email, data.code);
      return reply
        .setCookie(SESSION_COOKIE, token, { maxAge: SESSION_LIFETIME_HOURS * 3600 })
        .redirect(data.next, 303);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return sendPage(
        reply,
        <CodePage form={{ ...form, errors: { code: describeRefusal(error) } }} />,
        error.status,
      );
    }
  });

  app.post('/admin/sign-out', options, async (request, reply) => {
    await revokeStaffSession(context.database, request.cookies[SESSION_COOKIE] ?? '');
    return redirectWithNotice(
      reply.clearCookie(SESSION_COOKIE),
      '/admin/sign-in',
      'You’re signed out.',
    );
  });
}

function describeRefusal({ code, parameters }: ApiError): string {
  switch (code) {
    case 'too_many_codes':
      return `Too many codes were requested. Try again in ${formatDistanceStrict(0, Number(parameters?.retryAfterSeconds) * 1000, { roundingMethod: 'ceil' })}.`;
    case 'email_rejected':
      return 'This address can’t receive email. Check its spelling.';
    case 'email_unavailable':
      return 'The email couldn’t be sent. Try again in a moment.';
    case 'code_incorrect':
      return 'This code isn’t right. Check the latest email.';
    default:
      return 'This code no longer works. Send a new one.';
  }
}
