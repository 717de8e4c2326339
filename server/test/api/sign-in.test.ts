import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { accessTokens, signInCodes } from '../../src/db/schema/users.ts';
import { createAuthWorkers } from '../../src/modules/auth/jobs.ts';
import { generateEmail, signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const logLines: string[] = [];
const { app, context, clock, simulators, faults } = await createTestApp({
  environment: { LOG_LEVEL: 'info' },
  logDestination: { write: (line) => logLines.push(line) },
});

let email;
beforeEach(() => {
  email = generateEmail();
});

function postCodeRequest(body = {}, remoteAddress = '192.0.2.1') {
  return app.inject({
    method: 'POST',
    url: '/auth/codes',
    body: { email, ...body },
    remoteAddress,
  });
}

async function requestCode() {
  await postCodeRequest();
  return simulators.mail.listMessages(email)[0].code;
}

function redeemCode(code, body = {}) {
  return app.inject({
    method: 'POST',
    url: '/auth/tokens',
    body: { email, code, deviceId: randomUUID(), ...body },
  });
}

function getOtherCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

async function getAccountStatus(headers) {
  return (await app.inject({ url: '/me', headers })).statusCode;
}

describe('sign-in', () => {
  it('exchanges the emailed code for a token of a new account', async () => {
    const { token, isNewAccount } = (await redeemCode(await requestCode())).json();

    const response = await app.inject({
      url: '/me',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(isNewAccount).toBe(true);
    expect(response.json()).toMatchObject({ email, paymentMethodId: null, postpaidEnabled: false });
  });

  it("keeps the token out of the phone's HTTP cache", async () => {
    const { headers } = await redeemCode(await requestCode());

    expect(headers['cache-control']).toBe('no-store');
  });

  it('ignores case and padding in the email address', async () => {
    const { userId } = await signInTraveller(context, { email });

    const response = await redeemCode(await requestCode(), { email: ` ${email.toUpperCase()} ` });

    expect(response.json()).toMatchObject({ user: { id: userId }, isNewAccount: false });
  });

  it('stores the preferences of a guest in a new account only', async () => {
    const preferences = { modes: ['train'], maxWalkMin: 5, optimize: 'fastest', stepFree: true };
    await redeemCode(await requestCode(), { preferences });

    const response = await redeemCode(await requestCode(), {
      preferences: { ...preferences, maxWalkMin: 30 },
    });

    expect(response.json().user.preferences).toEqual(preferences);
  });

  it('answers a code request identically with and without an account', async () => {
    const responseWithoutAccount = await postCodeRequest();
    await signInTraveller(context, { email });

    const response = await postCodeRequest();

    expect([response.statusCode, response.body]).toEqual([
      responseWithoutAccount.statusCode,
      responseWithoutAccount.body,
    ]);
  });

  it('writes the email in the requested language', async () => {
    await postCodeRequest({ language: 'fr' });

    const [{ subject, text, code }] = simulators.mail.listMessages(email);
    expect(subject).toBe(`${code} est votre code Vialo`);
    expect(text).toContain(code);
  });

  it('keeps codes, tokens and addresses out of the credential tables and the logs', async () => {
    const { token } = (await redeemCode(await requestCode())).json();
    const code = await requestCode();

    const rows = [
      await context.database.select().from(signInCodes),
      await context.database.select().from(accessTokens),
    ];

    expect(JSON.stringify(rows) + logLines.join('')).not.toMatch(
      new RegExp(`${token}|"${code}"|${email}`),
    );
  });
});

describe('a code', () => {
  it('works until just before 10 minutes', async () => {
    const code = await requestCode();
    clock.advance(10 * MINUTE_MS - 1);

    expect((await redeemCode(code)).statusCode).toBe(201);
  });

  it('expires after 10 minutes', async () => {
    const code = await requestCode();
    clock.advance(10 * MINUTE_MS);

    expect((await redeemCode(code)).json().code).toBe('code_expired');
  });

  it('cannot be reused', async () => {
    const code = await requestCode();
    await redeemCode(code);

    expect((await redeemCode(code)).json().code).toBe('code_expired');
  });

  it('yields one token when it is redeemed concurrently', async () => {
    const code = await requestCode();

    const responses = await Promise.all(Array.from({ length: 5 }, () => redeemCode(code)));

    expect(responses.filter(({ statusCode }) => statusCode === 201)).toHaveLength(1);
  });

  it('does not work for another address', async () => {
    const response = await redeemCode(await requestCode(), { email: generateEmail() });

    expect(response.json().code).toBe('code_expired');
  });

  it('is accepted on the fifth attempt', async () => {
    const code = await requestCode();
    for (let offset = 1; offset <= 4; offset++) await redeemCode(getOtherCode(code, offset));

    expect((await redeemCode(code)).statusCode).toBe(201);
  });

  it('is compared with only 5 of 30 concurrent guesses, and is then locked', async () => {
    const code = await requestCode();

    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) => redeemCode(getOtherCode(code, index + 1))),
    );

    const remainingCounts = responses.flatMap(
      (response) => response.json().parameters?.attemptsLeft ?? [],
    );
    expect(remainingCounts.sort()).toEqual([1, 2, 3, 4]);
    expect((await redeemCode(code)).json().code).toBe('too_many_attempts');
  });
});

describe('code requests', () => {
  it('are limited to 5 an hour per email address, also when concurrent', async () => {
    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) => postCodeRequest({}, `198.51.100.${index}`)),
    );

    const refusals = responses.filter(({ statusCode }) => statusCode === 429);
    expect(refusals.map(({ headers }) => headers['retry-after'])).toEqual(['3600', '3600', '3600']);
    clock.advance(60 * MINUTE_MS);
    expect((await postCodeRequest()).statusCode).toBe(202);
  });

  it('are limited to 100 unredeemed codes per IPv6 network', async () => {
    await postCodeRequest({}, '2001:db8::1');
    const { id, ...row } = (
      await context.database.select().from(signInCodes).orderBy(signInCodes.id)
    ).at(-1);
    await context.database.insert(signInCodes).values(Array(99).fill(row));

    expect((await postCodeRequest({ email: generateEmail() }, '2001:db8::2')).json().code).toBe(
      'too_many_codes',
    );
    expect((await postCodeRequest({ email: generateEmail() }, '2001:db8:1::1')).statusCode).toBe(
      202,
    );
  });

  it('answer 503 while SMTP is down, without using up the limit', async () => {
    faults.set('mail', { mode: 'fail' });
    const responses = await Promise.all(Array.from({ length: 5 }, () => postCodeRequest()));
    faults.clear();

    expect(responses.map((response) => response.json())).toMatchObject(
      Array(5).fill({ status: 503, code: 'email_unavailable' }),
    );
    expect((await redeemCode(await requestCode())).statusCode).toBe(201);
  });

  it('keep the previous code valid when the new one cannot be sent', async () => {
    const code = await requestCode();
    faults.set('mail', { mode: 'fail' });
    await postCodeRequest();

    expect((await redeemCode(code)).statusCode).toBe(201);
  });

  it('report an address that the mail server refuses', async () => {
    faults.set('mail', { mode: 'refuse' });

    expect((await postCodeRequest()).json().code).toBe('email_rejected');
  });
});

describe('a token', () => {
  it('expires after 180 days without use', async () => {
    const { headers } = await signInTraveller(context);
    clock.advance(181 * DAY_MS);

    expect(await getAccountStatus(headers)).toBe(401);
  });

  it('is extended by use', async () => {
    const { headers } = await signInTraveller(context);
    clock.advance(170 * DAY_MS);
    await getAccountStatus(headers);
    clock.advance(170 * DAY_MS);

    expect(await getAccountStatus(headers)).toBe(200);
  });

  it('is revoked by sign-out, on that device only', async () => {
    const firstDevice = await signInTraveller(context, { email });
    const secondDevice = await signInTraveller(context, { email });

    await app.inject({
      method: 'DELETE',
      url: '/auth/tokens/current',
      headers: firstDevice.headers,
    });

    expect(await getAccountStatus(firstDevice.headers)).toBe(401);
    expect(await getAccountStatus(secondDevice.headers)).toBe(200);
  });
});

it('deletes expired codes and tokens, and keeps valid ones', async () => {
  await requestCode();
  await signInTraveller(context);
  clock.advance(1000 * DAY_MS);
  await requestCode();
  await signInTraveller(context);

  for (const worker of createAuthWorkers(context)) await worker.run(null);

  expect(await context.database.$count(signInCodes)).toBe(1);
  expect(await context.database.$count(accessTokens)).toBe(1);
});
