import { act, screen } from '@testing-library/react-native';

import { mockApi, mockApiNetworkError, renderApp, testRegion } from '@test';
import { buildGeocodingResult } from '@test/journeyBuilders';

const viewport = {
  center: { lat: 47.25, lon: -1.5 },
  zoom: 16,
  bounds: testRegion.bounds,
  isUserGesture: true,
};

async function openAndMoveMap() {
  const { user, device } = await renderApp();
  await user.press(screen.getByRole('button', { name: /^To,/ }));
  await user.press(await screen.findByRole('button', { name: 'Choose on map' }));
  act(() => device.mapHost.emitMessage({ type: 'viewportChange', viewport }));
  return user;
}

it('picks the centre of the map, named after its address', async () => {
  const { requests } = mockApi('reverseGeocode', {
    result: buildGeocodingResult({ name: '4 rue de la Paix' }),
  });
  const user = await openAndMoveMap();
  await screen.findByText('4 rue de la Paix');

  await user.press(screen.getByRole('button', { name: 'Choose this place' }));

  expect(screen.getByRole('button', { name: 'To, 4 rue de la Paix' })).toBeOnTheScreen();
  expect(requests.at(-1)?.query).toEqual({ lat: '47.25', lon: '-1.5' });
});

it('picks a point whose address cannot be loaded', async () => {
  mockApiNetworkError('reverseGeocode');
  const user = await openAndMoveMap();
  await screen.findByText('Point on the map');

  await user.press(screen.getByRole('button', { name: 'Choose this place' }));

  expect(screen.getByRole('button', { name: 'To, Point on the map' })).toBeOnTheScreen();
});
