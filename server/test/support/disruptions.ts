import { randomUUID } from 'node:crypto';
import type { Language } from '../../src/db/schema/users.ts';
import {
  saveDisruption,
  type DisruptionDraft,
} from '../../src/modules/disruptions/staff-disruptions.ts';
import { signInTraveller } from './sign-in.ts';
import type { TestApp } from './test-app.ts';

interface SubscriberOptions {
  lineIds?: string[];
  notify?: boolean;
  platform?: 'ios' | 'android';
  language?: Language;
  email?: string;
  pushToken?: string;
}

/** Signs a device in, registers its push token and saves its favourite lines. */
export async function createSubscriber({ app, context }: TestApp, options: SubscriberOptions = {}) {
  const {
    lineIds = ['belrive:1'],
    notify = true,
    platform = 'ios',
    language = 'en',
    email,
    pushToken = randomUUID(),
  } = options;
  const traveller = await signInTraveller(context, { email });
  const { headers } = traveller;
  await app.inject({
    method: 'PUT',
    url: '/me/push-device',
    headers,
    body: { platform, token: pushToken, language },
  });
  for (const refId of lineIds) {
    await app.inject({
      method: 'POST',
      url: '/favourites',
      headers,
      body: { kind: 'line', refId, label: 'Line', notify },
    });
  }
  return { ...traveller, pushToken };
}

export async function publishDisruption(
  { context }: TestApp,
  overrides: Partial<DisruptionDraft> = {},
) {
  const draft: DisruptionDraft = {
    id: randomUUID(),
    lineIds: ['belrive:1'],
    stopIds: [],
    severity: 'warning',
    title: { en: 'Diversion', fr: 'Déviation' },
    body: { en: 'Use line 2.', fr: 'Prenez la ligne 2.' },
    startAt: context.clock.now(),
    endAt: null,
    ...overrides,
  };
  await saveDisruption(context, 'staff@example.org', draft);
  return draft;
}
