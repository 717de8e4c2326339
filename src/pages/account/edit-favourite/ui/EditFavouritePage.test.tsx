import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { buildStopFavourite, commerceStop, tramLine } from '@test/accountBuilders';

let favourites;

async function openEditor() {
  const { user } = await renderApp({ route: { name: 'Favourites' }, isSignedIn: true });
  await user.press(await screen.findByText('Commerce'));
  return user;
}

beforeEach(() => {
  favourites = [buildStopFavourite()];
  mockApi('getStop', commerceStop);
  mockApi('listFavourites', () => ({ favourites }));
  mockApi('updateFavourite', ({ body }) => Object.assign(favourites[0], body));
  mockApi('deleteFavourite', () => void favourites.pop());
});

it('shows the new name in the list', async () => {
  const user = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Gym');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /Gym/ })).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText('Name'), '  ');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('narrows a stop to one direction', async () => {
  const user = await openEditor();

  await user.press(await screen.findByRole('checkbox', { name: 'Tram 1 to Beaujoire' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('heading', { name: 'Favourites' });

  expect(favourites[0].lineFilters).toEqual([{ lineId: tramLine.id, direction: 'Beaujoire' }]);
});

it('has nothing to save after a direction is ticked and unticked', async () => {
  const user = await openEditor();
  const checkbox = await screen.findByRole('checkbox', { name: 'Tram 1 to Beaujoire' });

  await user.press(checkbox);
  await user.press(checkbox);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the input when saving fails', async () => {
  mockApiProblem('updateFavourite', 503, 'service_unavailable');
  const user = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Gym');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Service unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
});

it('removes the favourite', async () => {
  const user = await openEditor();

  await user.press(screen.getByRole('button', { name: 'Remove from favourites' }));

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});
