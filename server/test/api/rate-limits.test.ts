import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../../src/app.ts';
import { listOperations } from '../support/openapi-requests.ts';
import { generateEmail, signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const LIMIT = 5;
const PROXY_ADDRESS = '10.0.0.1';

const { app, context } = await createTestApp({
  environment: { RATE_LIMIT_PER_MINUTE: String(LIMIT), TRUSTED_PROXIES: PROXY_ADDRESS },
});

function sendThroughProxy(clientAddress, request = {}) {
  const headers = { ...request.headers, 'x-forwarded-for': clientAddress };
  return app.inject({ url: '/region', remoteAddress: PROXY_ADDRESS, ...request, headers });
}

async function exhaustLimit(clientAddress, request = {}) {
  const responses = await Promise.all(
    range(LIMIT).map(() => sendThroughProxy(clientAddress, request)),
  );
  expect(responses.map(({ statusCode }) => statusCode)).not.toContain(429);
}

it('refuses the request after the limit, and says when to retry', async () => {
  await exhaustLimit('192.0.2.1');

  const response = await sendThroughProxy('192.0.2.1');

  expect(response.json()).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('covers every route except the liveness check, also without a token', async () => {
  await exhaustLimit('192.0.2.2');
  await exhaustLimit('192.0.2.2', { url: '/me' });
  const routes = [
    ...listOperations(),
    ...['/unknown', '/admin', '/admin/sign-in', '/admin/assets/logo.svg'].map((path) => ({
      method: 'GET',
      path,
    })),
    { method: 'POST', path: '/partners/bike/legs/{id}/events' },
  ];

  const responses = await Promise.all(
    routes.map(({ method, path }) =>
      sendThroughProxy('192.0.2.2', { method, url: path.replace(/{\w+}/g, randomUUID()) }),
    ),
  );

  const unlimitedRoutes = routes.filter((_, index) => responses[index].statusCode !== 429);
  expect(unlimitedRoutes.map(({ path }) => path)).toEqual(['/health/live']);
});

it('counts the clients of a trusted proxy separately', async () => {
  await exhaustLimit('192.0.2.3');

  expect((await sendThroughProxy('192.0.2.4')).statusCode).toBe(200);
});

it('ignores an address that the client put in X-Forwarded-For', async () => {
  await exhaustLimit('192.0.2.5');

  expect((await sendThroughProxy('198.51.100.1, 192.0.2.5')).statusCode).toBe(429);
});

it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  const request = { remoteAddress: '192.0.2.6' };
  await exhaustLimit('198.51.100.2', request);

  expect((await sendThroughProxy('198.51.100.3', request)).statusCode).toBe(429);
});

it('counts an IPv6 /64 as one address', async () => {
  await exhaustLimit('2001:db8::1');

  expect((await sendThroughProxy('2001:db8::2')).statusCode).toBe(429);
});

it('gives each account behind a carrier address its own limit', async () => {
  const [first, second] = [await signInTraveller(context), await signInTraveller(context)];
  const getStatus = async ({ headers }) =>
    (await sendThroughProxy('192.0.2.7', { url: '/me', headers })).statusCode;
  await exhaustLimit('192.0.2.7');
  await exhaustLimit('192.0.2.7', { url: '/me', headers: first.headers });

  expect([await getStatus(first), await getStatus(second)]).toEqual([429, 200]);
});

it('counts sign-in codes across instances', async () => {
  const otherInstance = await buildApp(context);
  onTestFinished(() => otherInstance.close());
  const request = { method: 'POST', url: '/auth/codes', body: { email: generateEmail() } };
  await exhaustLimit('192.0.2.8', request);

  expect((await otherInstance.inject(request)).json().code).toBe('too_many_codes');
});
