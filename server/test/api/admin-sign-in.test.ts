import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { SESSION_COOKIE } from '../../src/admin/staff-authentication.ts';
import { addStaffMember } from '../../src/modules/staff/staff-members.ts';
import { createAdminClient, generateEmail } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context, clock, simulators, faults } = await createTestApp({
  environment: { PUBLIC_URL: 'https://vialo.example', LOG_LEVEL: 'silent' },
});

let client;
let email;
beforeEach(async () => {
  email = generateEmail();
  await addStaffMember(context, 'Test setup', email, 'administrator');
  client = createAdminClient(app);
  await client.get('/admin/sign-in');
});

function getLatestCode() {
  return simulators.mail.listMessages(email)[0].code;
}

async function signIn(fields = {}) {
  await client.post('/admin/sign-in', { email });
  return client.post('/admin/sign-in/code', { email, code: getLatestCode(), ...fields });
}

it('sends a visitor to sign-in and then back to the requested page', async () => {
  const redirect = await client.get('/admin/audit?before=5');
  const next = new URL(redirect.headers.location, 'https://vialo.example').searchParams.get('next');

  const response = await signIn({ next });

  expect(response.headers.location).toBe('/admin/audit?before=5');
  expect((await client.get(response.headers.location)).statusCode).toBe(200);
});

it.each(['https://other.example/admin/', '//other.example'])(
  'does not redirect to %s',
  async (next) => {
    expect((await signIn({ next })).headers.location).toBe('/admin');
  },
);

it('keeps the session in a secure cookie that scripts cannot read', async () => {
  const { cookies } = await signIn();

  expect(cookies).toMatchObject([
    { name: SESSION_COOKIE, path: '/admin', secure: true, httpOnly: true, sameSite: 'Lax' },
  ]);
});

it('shows the code page for an address without access, but emails it no code', async () => {
  email = generateEmail();

  const response = await client.post('/admin/sign-in', { email });

  expect(response.body).toContain('Check your email');
  expect(simulators.mail.listMessages(email)[0].text).not.toMatch(/\d{6}/);
});

it('refuses a code that was sent for the app', async () => {
  await app.inject({ method: 'POST', url: '/auth/codes', body: { email } });

  const response = await client.post('/admin/sign-in/code', { email, code: getLatestCode() });

  expect(response.statusCode).toBe(422);
  expect(response.body).toContain('This code no longer works');
});

it('keeps the address and explains when SMTP is down', async () => {
  faults.set('mail', { mode: 'fail' });

  const response = await client.post('/admin/sign-in', { email });

  expect(response.body).toContain('The email couldn’t be sent');
  expect(response.body).toContain(`value="${email}"`);
});

it('ends the session after 12 hours', async () => {
  await signIn();

  clock.advance(12 * 3_600_000);

  expect((await client.get('/admin')).statusCode).toBe(303);
});

it('revokes the session on the server at sign-out', async () => {
  await signIn();
  const clientWithCopiedCookie = createAdminClient(app, { ...client.cookies });

  await client.post('/admin/sign-out');

  expect((await clientWithCopiedCookie.get('/admin')).statusCode).toBe(303);
});

it('answers an unknown page with an HTML error page', async () => {
  await signIn();

  const response = await client.get(`/admin/${randomUUID()}`);

  expect(response.statusCode).toBe(404);
  expect(response.body).toContain('<h1>Page not found</h1>');
});

it('keeps the requested page when the address is changed', async () => {
  const { body } = await client.post('/admin/sign-in', { email, next: '/admin/fares' });

  expect(body).toContain('href="/admin/sign-in?next=%2Fadmin%2Ffares"');
});
