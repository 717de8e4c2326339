import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, mockApiPending, mockApiProblem, renderApp } from '@test';
import { buildStopFavourite, commerceStop } from '@test/accountBuilders';

async function pressStar() {
  const { user } = await renderApp({
    route: { name: 'StopDetail', params: { stopId: commerceStop.id } },
    isSignedIn: true,
  });
  await user.press(await screen.findByRole('button', { name: 'Add to favourites' }));
  return user;
}

beforeEach(() => void mockApi('getStop', commerceStop));

it('fills before the server has answered', async () => {
  mockApiPending('saveFavourite');

  await pressStar();

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
});

it('rolls back and gives the reason when the server refuses', async () => {
  mockApiProblem('saveFavourite', 409, 'too_many_favourites', { maxCount: 30 });

  await pressStar();

  expect(await screen.findByText(/You can keep 30 favourites/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

it('removes a favourite whose save was still pending', async () => {
  let confirmSave;
  const response = new Promise((resolve) => (confirmSave = resolve));
  mockApi('saveFavourite', () => response);
  const { requests } = mockApi('deleteFavourite', undefined);
  const user = await pressStar();

  await user.press(await screen.findByRole('button', { name: 'Remove from favourites' }));
  confirmSave(buildStopFavourite({ id: 'assigned-id' }));

  await waitFor(() => expect(requests).toMatchObject([{ params: { id: 'assigned-id' } }]));
});

it('shortens a stop name to the label limit', async () => {
  mockApi('getStop', { ...commerceStop, name: 'Aéroport Charles-de-Gaulle Terminal 2 Gare TGV' });
  const { requests } = mockApi('saveFavourite', buildStopFavourite());

  await pressStar();

  await waitFor(() =>
    expect(requests).toMatchObject([
      { body: { label: 'Aéroport Charles-de-Gaulle Terminal 2 G…' } },
    ]),
  );
});
