import { screen, waitFor } from '@testing-library/react-native';
import tokens from '@vialo/design-tokens/tokens.json';

import { mockApi, renderApp, testUser } from '@test';

const route = { name: 'Appearance' } as const;

it('switches the app and the account to French', async () => {
  const { requests } = mockApi('updateAccount', { ...testUser, language: 'fr' });
  const { user } = await renderApp({ route, isSignedIn: true });

  await user.press(screen.getByRole('radio', { name: 'Français' }));

  expect(screen.getByRole('heading', { name: 'Langue et thème' })).toBeOnTheScreen();
  await waitFor(() => expect(requests).toMatchObject([{ body: { language: 'fr' } }]));
});

it('switches to the dark theme', async () => {
  const { user } = await renderApp({ route });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Dark')).toHaveStyle({ color: tokens.colors.dark.text });
});
