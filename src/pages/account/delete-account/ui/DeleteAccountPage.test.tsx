import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';

async function answerConfirmation(buttonName) {
  const { user, device } = await renderApp({ route: { name: 'DeleteAccount' }, isSignedIn: true });
  await user.press(screen.getByRole('button', { name: 'Delete my account' }));
  await user.press(screen.getByRole('button', { name: buttonName }));
  return device;
}

it('deletes the account and returns to the guest state', async () => {
  mockApi('deleteAccount', undefined);

  const device = await answerConfirmation('Delete for good');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(device.secureStorage.items.has('vialo.sessionToken')).toBe(false);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { requests } = mockApi('deleteAccount', undefined);

  await answerConfirmation('Cancel');

  expect(requests).toEqual([]);
});

it('names the amount owed and keeps the session when the deletion is refused', async () => {
  mockApiProblem('deleteAccount', 409, 'balance_due', { balanceCents: 1250 });

  const device = await answerConfirmation('Delete for good');

  expect(await screen.findByText(/You still owe €12.50/)).toBeOnTheScreen();
  expect(device.secureStorage.items.has('vialo.sessionToken')).toBe(true);
});

it('does not claim that the account still exists after a server error', async () => {
  mockApiProblem('deleteAccount', 500, 'internal_error');

  await answerConfirmation('Delete for good');

  expect(await screen.findByText('We couldn’t confirm the deletion')).toBeOnTheScreen();
});
