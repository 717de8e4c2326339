import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp, testUser } from '@test';

async function typeName(name) {
  const { user } = await renderApp({ route: { name: 'Account' }, isSignedIn: true });
  await user.press(await screen.findByText(testUser.email));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return user;
}

it('shows the saved name on Account', async () => {
  mockApi('updateAccount', ({ body }) => ({ ...testUser, ...body }));
  const user = await typeName('Camille Martin');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /Camille Martin/ })).toBeOnTheScreen();
});

it('keeps the typed name when saving fails', async () => {
  mockApiProblem('updateAccount', 503, 'service_unavailable');
  const user = await typeName('Camille Martin');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Service unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camille Martin');
});

it('asks before it discards an unsaved name', async () => {
  const user = await typeName('Camille Martin');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: 'Discard' }));

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});
