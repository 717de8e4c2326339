import { init } from '@sentry/react-native';

import { initCrashReporting } from './crashReporting';

function scrubEvent(event) {
  initCrashReporting('https://key@sentry.example/1');
  return jest.mocked(init).mock.lastCall[0].beforeSend(event);
}

beforeEach(() => jest.mocked(init).mockClear());

it('does not start Sentry without a DSN', () => {
  initCrashReporting(undefined);

  expect(init).not.toHaveBeenCalled();
});

it.each([
  ['Sign-in of camille.martin+bus@example.org failed', 'Sign-in of [redacted] failed'],
  ['Authorization: Bearer q1W_e2-R3', 'Authorization: [redacted]'],
  ['No route from 47.21432,-1.55591', 'No route from [redacted],[redacted]'],
  ['Unexpected {"lat":47.21432}', 'Unexpected {"lat":[redacted]}'],
  ['GET /geocoding/search?query=12+rue&lat=47.2', 'GET /geocoding/search[redacted]'],
  ['Unexpected {"qrSeed":"c2VlZA"}', 'Unexpected {[redacted]}'],
  ['Unexpected {"code":"123456"}', 'Unexpected {[redacted]}'],
])('scrubs the message %j', (message, expected) => {
  expect(scrubEvent({ message })).toEqual({ message: expected });
});

it('removes sensitive fields at any depth', () => {
  const event = {
    user: { id: '1' },
    extra: { ticket: { qrSeed: 'c2VlZA', tripsLeft: 9 }, position: { lat: 47.2, lon: -1.5 } },
  };

  expect(scrubEvent(event)).toEqual({ extra: { ticket: { tripsLeft: 9 }, position: {} } });
});

it('keeps the release and timestamps', () => {
  const event = {
    release: 'app.vialo@1.0.0+1',
    timestamp: 1805182860.123,
    extra: { at: '2027-03-16T07:41:00.123Z' },
  };

  expect(scrubEvent(event)).toEqual(event);
});
