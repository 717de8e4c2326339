import { act, screen } from '@testing-library/react-native';

import { advanceTime, mockApi, openNotification, renderApp, setDeviceState } from '@test';
import {
  buildBikeJourney,
  buildBusJourney,
  buildJourneyPage,
  buildTaxiJourney,
  buildTramJourney,
  buildTransitLeg,
  DESTINATION,
  ORIGIN,
  toDateTime,
  toEpochMs,
  toLatLon,
  type Offset,
} from '@test/journeyBuilders';
import { listRerenderedTexts } from '@test/listRerenderedTexts';
import { buildActiveTicket, mockWallet } from '@test/walletBuilders';

const busJourney = buildBusJourney('08:55', '09:08');
const taxiJourney = buildTaxiJourney();

function toPosition(offset: Offset) {
  return { ...toLatLon(offset), accuracyMeters: 10 };
}

async function startGuidance(
  journey = buildTramJourney(),
  options?: Parameters<typeof renderApp>[0],
) {
  const { user, device } = await renderApp({
    route: { name: 'JourneyDetail', params: { journey } },
    position: toPosition(ORIGIN),
    pushPermission: 'granted',
    ...options,
  });
  const replaceSchedule = jest.spyOn(device.localNotifications, 'replaceSchedule');
  replaceSchedule.mockClear();
  await user.press(await screen.findByRole('button', { name: 'Start' }));
  await screen.findByRole('button', { name: 'End' });
  return { user, getSchedule: () => replaceSchedule.mock.lastCall?.[0] };
}

async function moveTo(time: string, offset?: Offset) {
  jest.setSystemTime(toEpochMs(time));
  if (offset) setDeviceState({ position: toPosition(offset) });
  await advanceTime(5000);
}

it('shows one instruction at a time as the position advances', async () => {
  await startGuidance();
  expect(screen.getByText('Leave in 3 min')).toBeOnTheScreen();

  await moveTo('08:46', [0, -220]);
  expect(screen.getByText('Turn left onto Quai de la Fosse in 120 m')).toBeOnTheScreen();

  await moveTo('08:49', [0, 0]);
  expect(screen.getByText('Board Tram 1')).toBeOnTheScreen();

  await moveTo('08:51', [300, 0]);
  expect(screen.getByText('3 stops left')).toBeOnTheScreen();

  await moveTo('08:55', [1500, 0]);
  expect(screen.getByText('Get off at the next stop')).toBeOnTheScreen();

  await moveTo('09:00', DESTINATION);
  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
});

it('labels the instruction with its units in full', async () => {
  await startGuidance();

  expect(screen.getByLabelText(/^Leave in 3 minutes, Walk to/)).toBeOnTheScreen();
});

describe('on a tracking tick', () => {
  async function moveClockWhileWaiting(time: string) {
    await startGuidance();
    await moveTo('08:42:10', ORIGIN);
    jest.setSystemTime(toEpochMs(time));
  }

  it('re-renders nothing within the same minute', async () => {
    await moveClockWhileWaiting('08:42:20');

    expect(await listRerenderedTexts(5000)).toEqual([]);
  });

  it('re-renders only the countdowns of Plan’s bar, the banner and the sheet in the next minute', async () => {
    await moveClockWhileWaiting('08:43:10');

    expect(await listRerenderedTexts(5000)).toEqual([
      expect.stringMatching(/^Leave in 1\smin$/),
      expect.stringMatching(/^Leave in 1\smin$/),
      expect.stringMatching(/^16\smin left$/),
    ]);
  });
});

it('shifts a bike journey that starts late to the current time', async () => {
  jest.setSystemTime(toEpochMs('09:00:20'));

  await startGuidance(buildBikeJourney(), { locationPermission: 'denied' });

  expect(screen.getByText('Take a bike')).toBeOnTheScreen();
  expect(screen.getByText('Arrive 09:13')).toBeOnTheScreen();
});

it('offers a guest the ticket for the next ride', async () => {
  await startGuidance();

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
});

it('follows the timetable without the location permission', async () => {
  await startGuidance(buildTramJourney(), { locationPermission: 'denied' });

  await moveTo('08:53');

  expect(screen.getByText('2 stops left')).toBeOnTheScreen();
  expect(screen.getByText('Following the timetable')).toBeOnTheScreen();
});

it('schedules the reminders once notifications are allowed', async () => {
  const { user, getSchedule } = await startGuidance(buildTramJourney(), {
    pushPermission: 'undetermined',
  });
  expect(getSchedule()).toBeUndefined();

  await user.press(await screen.findByRole('button', { name: /Turn on trip alerts/ }));
  await advanceTime(0);

  expect(getSchedule()).toMatchObject([
    {
      title: 'Almost time to leave',
      body: 'Leave at about 08:45 for Tram 1 from Chantiers Navals.',
    },
    { title: 'Your stop should be next' },
  ]);
});

it('asks once for the exact alarm permission where the system has one', async () => {
  const { user, device } = await renderApp({
    route: { name: 'JourneyDetail', params: { journey: buildTramJourney() } },
    pushPermission: 'granted',
  });
  const openSettings = jest.fn(async () => {});
  device.localNotifications.openExactAlarmSettings = openSettings;
  await user.press(await screen.findByRole('button', { name: 'Start' }));

  await user.press(await screen.findByRole('button', { name: /Get alerts on time/ }));

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Get alerts on time')).not.toBeOnTheScreen();
});

it('reschedules the alighting reminder with live times', async () => {
  const { getSchedule } = await startGuidance(busJourney);
  const legs = busJourney.legs.map((leg) => ({ ...leg, endAt: toDateTime('09:14:30') }));
  mockApi('refreshJourney', {
    journey: { ...busJourney, legs, arriveAt: toDateTime('09:14:30') },
    problem: null,
  });

  await advanceTime(30_000);
  await screen.findByText('Arrive 09:15');

  expect(Math.round((getSchedule()?.at(-1)?.delaySeconds ?? 0) / 60)).toBe(30);
});

it('reopens when the user taps a reminder', async () => {
  const { user } = await startGuidance();
  await user.press(screen.getByRole('button', { name: 'Hide guidance' }));
  await screen.findByRole('button', { name: 'Resume' });

  act(() => openNotification({ title: 'Title', body: 'Body', data: { reminderId: 'leave-0' } }));

  expect(await screen.findByRole('button', { name: 'End' })).toBeOnTheScreen();
});

it('cancels the reminders when the user ends the trip', async () => {
  const { user, getSchedule } = await startGuidance();

  await user.press(screen.getByRole('button', { name: 'End' }));
  await user.press(screen.getByRole('button', { name: 'End trip' }));

  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  expect(getSchedule()).toEqual([]);
});

it('replaces a cancelled trip with a scheduled alternative rather than a faster taxi', async () => {
  mockApi('refreshJourney', {
    journey: buildTramJourney(),
    problem: { kind: 'trip_cancelled', legIndex: 1 },
  });
  mockApi('searchJourneys', buildJourneyPage([taxiJourney, busJourney]));
  const { user } = await startGuidance();
  await screen.findByText('Tram 1 from Chantiers Navals is cancelled');
  mockApi('refreshJourney', { journey: busJourney, problem: null });

  await user.press(await screen.findByRole('button', { name: 'Take this route' }));

  expect(await screen.findByText('Board Bus C1')).toBeOnTheScreen();
  expect(screen.getByText('Arrive 09:08')).toBeOnTheScreen();
});

it('searches for an alternative again when the preferences change', async () => {
  mockApi('searchJourneys', buildJourneyPage([]));
  const { user } = await startGuidance();
  await moveTo('08:52', [0, -200]);
  await screen.findByText('No alternative right now');
  mockApi('searchJourneys', buildJourneyPage([busJourney]));

  await user.press(screen.getByRole('button', { name: /^Preferences/ }));
  await user.press(screen.getByRole('checkbox', { name: 'Bike' }));
  await user.press(screen.getByRole('button', { name: 'Apply' }));

  expect(await screen.findByRole('button', { name: 'Take this route' })).toBeOnTheScreen();
});

it('replans from the position of a traveller who missed the departure', async () => {
  const { requests } = mockApi('searchJourneys', buildJourneyPage([busJourney]));
  await startGuidance();

  await moveTo('08:52', [0, -200]);

  expect(screen.getByText('You’ll miss Tram 1 at Chantiers Navals')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Take this route' });
  expect(requests[0]?.body).toMatchObject({ from: toLatLon([0, -200]) });
});

it('stops guiding the traveller to a departure that they will miss', async () => {
  mockApi('searchJourneys', buildJourneyPage([busJourney]));
  await startGuidance();

  await moveTo('08:52', [0, -200]);
  await screen.findByRole('button', { name: 'Take this route' });

  expect(screen.getByRole('heading', { name: /^Change of plan/ })).toBeOnTheScreen();
});

it('replans for a traveller who is still at the stop after a live departure', async () => {
  mockApi('searchJourneys', buildJourneyPage([taxiJourney]));
  const legs = busJourney.legs.map((leg) => ({
    ...leg,
    startAt: toDateTime('08:42'),
    transit: leg.transit && { ...leg.transit, isRealtime: true },
  }));
  await startGuidance({ ...busJourney, legs });

  await moveTo('08:45:10', [10, -300]);

  expect(screen.getByText('You’ll miss Bus C1 at Graslin')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Take this route' })).toBeOnTheScreen();
});

it('redirects a cyclist to another station when the docks fill up', async () => {
  mockApi('searchJourneys', buildJourneyPage([taxiJourney, buildBikeJourney('Foch')]));
  const { user } = await startGuidance(buildBikeJourney());
  await moveTo('08:45', [900, -100]);
  mockApi('refreshJourney', {
    journey: buildBikeJourney(),
    problem: { kind: 'no_docks', legIndex: 0 },
  });
  await advanceTime(30_000);
  await screen.findByText('No free docks at Jardin des Plantes');
  mockApi('refreshJourney', { journey: buildBikeJourney('Foch'), problem: null });

  await user.press(await screen.findByRole('button', { name: 'Take this route' }));

  expect(await screen.findByText('Ride to Foch')).toBeOnTheScreen();
});

describe('with a ticket that is active until 09:28', () => {
  async function startWithTicket(boardingTime: string) {
    mockWallet({ tickets: [buildActiveTicket()] });
    const lastRide = buildTransitLeg([
      ['Foch', boardingTime, DESTINATION],
      ['Beaujoire', '09:45', [5000, 300]],
    ]);
    await startGuidance(
      { ...busJourney, legs: [...busJourney.legs, lastRide], arriveAt: lastRide.endAt },
      { isSignedIn: true },
    );
  }

  it('offers to show a ticket that is valid at boarding', async () => {
    await startWithTicket('09:27');

    expect(await screen.findByRole('button', { name: 'Show ticket' })).toBeOnTheScreen();
    expect(screen.queryByText(/Your ticket expires/)).not.toBeOnTheScreen();
  });

  it('warns when it expires before the last boarding', async () => {
    await startWithTicket('09:28');

    expect(await screen.findByText('Your ticket expires at 09:28')).toBeOnTheScreen();
  });
});
