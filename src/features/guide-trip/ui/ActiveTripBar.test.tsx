import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@test';
import { buildTramJourney, toEpochMs } from '@test/journeyBuilders';

import { startTrip } from '../model/activeTripStore';

/** Without a position, the trip's progress follows the timetable. */
async function renderBarAt(time: string) {
  await renderApp({ locationPermission: 'denied' });
  act(() => startTrip(buildTramJourney()));
  jest.setSystemTime(toEpochMs(time));
  await advanceTime(5000);
  return screen.getByRole('button', { name: /^Trip in progress/ });
}

it('shows the destination during a ride', async () => {
  expect(await renderBarAt('08:51')).toHaveTextContent(/stops leftMusée d’arts/);
});

it('shows the alighting stop instead of the destination when it is the next stop', async () => {
  expect(await renderBarAt('08:55')).toHaveTextContent(/Get off at the next stopGare Nord/);
});
