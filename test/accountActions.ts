import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { testUser } from './testUser';

export async function submitEmail(email = testUser.email): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

export async function submitCode(code = '481209'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

export async function completeSignIn(email?: string): Promise<void> {
  await submitEmail(email);
  await submitCode();
  await waitFor(() => expect(screen.queryAllByLabelText('6-digit code').length).toBe(0));
}

/** Presses "Sign out" on Account, then in its dialog. */
export async function confirmSignOut(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  const dialog = await screen.findByLabelText('Sign out?');
  fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));
}
