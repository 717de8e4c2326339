import { openAuthSessionAsync } from 'expo-web-browser';

import { systemBrowser } from './systemBrowser';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
}));

it('opens a session that a deep link closes', async () => {
  await systemBrowser.openPage('https://pay.example.org/setup');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example.org/setup',
    'vialo://browser-return',
    { preferEphemeralSession: true },
  );
});
