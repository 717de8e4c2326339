import { addCard, buyTickets } from '../support/billing';
import { test } from '../support/fixtures';
import {
  approachEnd,
  getJourneyPath,
  LOCATIONS,
  moveTraveller,
  openJourneyWithChange,
  patchSearchResponses,
  startGuidance,
} from '../support/planning';

test.use({ serverName: 'guidance' });

test('trip guidance', async ({ app, page, simulators, capture }) => {
  const fixtures = { app, simulators };
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.stadium));
  await openJourneyWithChange(page);
  const journey = await startGuidance(page);
  const ride = journey.legs.find((leg) => leg.transit);
  const stop = ride?.transit?.intermediateStops[0];
  if (!ride || !stop) throw new Error(`Journey id=${journey.id} has no intermediate stop`);
  await app.setDeviceState({ position: { ...journey.from, accuracyMeters: 10 } });
  await capture('leave');

  await page.getByRole('button', { name: /Turn on trip alerts/ }).click();
  await app.signIn();
  await addCard(app, page);
  await buyTickets(app, 'Single · 1 hour');
  await moveTraveller(fixtures, ride.from, ride.startAt);
  await capture('board');
  await page.getByRole('button', { name: /^Validate/ }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await moveTraveller(fixtures, stop, stop.arriveAt);
  await capture('ride');
  await approachEnd(fixtures, ride);
  await capture('get-off', { isMainScreen: true });

  await simulators.runScenario('delay-trip', { tripId: ride.tripId ?? '', minutes: '15' });
  await app.refetchQueries();
  await page.getByRole('button', { name: 'Take this route' }).waitFor();
  await capture('alternative', { isMainScreen: true });
  const { to, arriveAt } = await startGuidance(page, 'Take this route');

  await app.open('/plan');
  await capture('plan-bar');
  await page.getByRole('button', { name: /^Trip in progress/ }).click();
  await app.setDeviceState({ isOffline: true });
  await capture('offline');

  await app.setDeviceState({ isOffline: false });
  await moveTraveller(fixtures, to, arriveAt);
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await capture('arrived');
});

test('cancelled trip', async ({ app, page, simulators, capture }) => {
  await app.open(getJourneyPath(LOCATIONS.north, LOCATIONS.stadium), {
    locationPermission: 'denied',
    pushPermission: 'granted',
  });
  await openJourneyWithChange(page);
  const { legs } = await startGuidance(page);
  await capture('without-location');
  await page.getByRole('button', { name: 'Expand the panel' }).click();
  await capture('steps');
  await page.getByRole('button', { name: 'End', exact: true }).click();
  await capture('end-confirmation');
  await page.getByRole('button', { name: 'Keep going' }).click();

  await page.getByRole('button', { name: 'Collapse the panel' }).click();
  await page.getByRole('button', { name: 'Hide guidance' }).click();
  const tripId = legs.find((leg) => leg.transit)?.tripId ?? '';
  await simulators.runScenario('cancel-trip', { tripId });
  await app.refetchQueries();
  await page.getByRole('button', { name: 'See other journeys' }).waitFor();
  await capture('detail-cancelled');
  await app.open('/plan');
  await capture('plan-bar-problem');

  // The demo network always has an alternative, so the journeys of a real response are removed.
  await patchSearchResponses(page, () => ({ journeys: [] }));
  await page.getByRole('button', { name: /See the best alternative/ }).click();
  await page.getByText('No alternative right now').waitFor();
  await capture('no-alternative');
});
