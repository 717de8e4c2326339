import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import type { InjectOptions } from 'fastify';
import { SESSION_COOKIE } from '../../src/admin/staff-authentication.ts';
import type { StaffRole } from '../../src/db/schema/staff.ts';
import type { Language } from '../../src/db/schema/users.ts';
import type { ApiInstance } from '../../src/http/api-instance.ts';
import { findOrCreateUser } from '../../src/modules/account/users.ts';
import { issueAccessToken } from '../../src/modules/auth/access-tokens.ts';
import type { AppContext } from '../../src/modules/context.ts';
import { addStaffMember, findStaffMember } from '../../src/modules/staff/staff-members.ts';
import { createStaffSession } from '../../src/modules/staff/staff-sessions.ts';

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

/** Creates the account if it is new. The same email with another device ID is a second phone. */
export async function signInTraveller(
  { database, clock }: AppContext,
  options: { email?: string; deviceId?: string; language?: Language } = {},
) {
  const { email = generateEmail(), deviceId = randomUUID(), language } = options;
  const { user } = await findOrCreateUser(database, { email, language }, clock.now());
  const token = await issueAccessToken(database, { userId: user.id, deviceId }, clock.now());
  return { userId: user.id, email, deviceId, token, headers: { authorization: `Bearer ${token}` } };
}

export async function signInStaff(
  app: ApiInstance,
  context: AppContext,
  role: StaffRole = 'administrator',
) {
  const email = generateEmail();
  await addStaffMember(context, 'Test setup', email, role);
  const staffMember = await findStaffMember(context.database, email);
  const token = await createStaffSession(context.database, staffMember!.id, context.clock.now());
  const client = createAdminClient(app, { [SESSION_COOKIE]: token });
  await client.get('/admin/sign-in');
  return { ...client, email, id: staffMember!.id };
}

/** Keeps cookies as a browser does, and posts the CSRF token of the last page that had one. */
export function createAdminClient(app: ApiInstance, cookies: Record<string, string> = {}) {
  let csrfToken = '';

  async function sendRequest(options: InjectOptions) {
    const response = await app.inject({ ...options, cookies });
    for (const { name, value } of response.cookies) cookies[name] = value;
    csrfToken = response.body.match(/name="_csrf" value="([^"]+)"/)?.[1] ?? csrfToken;
    return response;
  }

  return {
    cookies,
    get: (url: string) => sendRequest({ url }),
    post: (url: string, fields: Record<string, string | string[]> = {}) =>
      sendRequest({
        method: 'POST',
        url,
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload: stringify({ _csrf: csrfToken, ...fields }),
      }),
  };
}
