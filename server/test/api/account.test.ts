import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { favourites } from '../../src/db/schema/favourites.ts';
import { pushDevices } from '../../src/db/schema/push-devices.ts';
import { users } from '../../src/db/schema/users.ts';
import { createSubscriber } from '../support/disruptions.ts';
import { signInStaff, signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context } = testApp;

function patchAccount({ headers }, body) {
  return app.inject({ method: 'PATCH', url: '/me', headers, body });
}

async function getAccount({ headers }) {
  return (await app.inject({ url: '/me', headers })).json();
}

it('shows changed details and preferences on a second device', async () => {
  const firstDevice = await signInTraveller(context);
  const secondDevice = await signInTraveller(context, { email: firstDevice.email });
  const preferences = {
    modes: ['bike'],
    maxWalkMin: 30,
    optimize: 'fewest_changes',
    stepFree: true,
  };

  await patchAccount(firstDevice, { displayName: ' Zoé Łukasz ', language: 'fr' });
  await patchAccount(firstDevice, { preferences });

  expect(await getAccount(secondDevice)).toMatchObject({
    displayName: 'Zoé Łukasz',
    language: 'fr',
    preferences,
  });
});

it('changes no other account', async () => {
  const otherTraveller = await signInTraveller(context);

  await patchAccount(await signInTraveller(context), {
    id: otherTraveller.userId,
    displayName: 'Zoé',
  });

  expect((await getAccount(otherTraveller)).displayName).toBe('');
});

it('ignores the fields that a user cannot set', async () => {
  const traveller = await signInTraveller(context);

  const response = await patchAccount(traveller, {
    email: 'other@example.org',
    postpaidEnabled: true,
  });

  expect(response.json()).toMatchObject({ email: traveller.email, postpaidEnabled: false });
});

it('shows markup in a display name as text to staff', async () => {
  const traveller = await signInTraveller(context);
  const staff = await signInStaff(app, context);
  await patchAccount(traveller, { displayName: '<img src=x>' });

  const { body } = await staff.get(`/admin/travellers/${traveller.userId}`);

  expect(body).toContain('&lt;img src=x>');
  expect(body).not.toContain('<img src=x');
});

it('exports the data of the user alone, without tokens', async () => {
  const otherTraveller = await createSubscriber(testApp);
  const { headers, email, deviceId, token, pushToken } = await createSubscriber(testApp);

  const response = await app.inject({ url: '/me/export', headers });

  expect(response.json()).toMatchObject({
    user: { email },
    devices: [{ deviceId, pushPlatform: 'ios' }],
    favourites: [{ kind: 'line', refId: 'belrive:1' }],
  });
  expect(response.body).not.toMatch(new RegExp(`${token}|${pushToken}|${otherTraveller.userId}`));
});

it('deletes the personal details, favourites and devices with the account', async () => {
  const { headers, userId } = await createSubscriber(testApp);

  const response = await app.inject({ method: 'DELETE', url: '/me', headers });

  expect(response.statusCode).toBe(204);
  expect(await getAccount({ headers })).toMatchObject({ code: 'unauthenticated' });
  expect(await context.database.$count(users, eq(users.id, userId))).toBe(0);
  expect(await context.database.$count(favourites, eq(favourites.userId, userId))).toBe(0);
  expect(await context.database.$count(pushDevices, eq(pushDevices.userId, userId))).toBe(0);
});
