import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { buildStopFavourite } from '@test/accountBuilders';

const options = { route: { name: 'Favourites' }, isSignedIn: true } as const;

it('says how to add the first favourite', async () => {
  await renderApp(options);

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

it('marks a stop that has left the timetable', async () => {
  mockApi('listFavourites', {
    favourites: [buildStopFavourite({ isAvailable: false, lines: [] })],
  });
  await renderApp(options);

  expect(await screen.findByText('No longer in the timetable')).toBeOnTheScreen();
});

it('loads the list again after an error', async () => {
  mockApiProblem('listFavourites', 500, 'internal_error');
  const { user } = await renderApp(options);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  mockApi('listFavourites', { favourites: [buildStopFavourite()] });
  await user.press(retryButton);

  expect(await screen.findByText('Commerce')).toBeOnTheScreen();
});
