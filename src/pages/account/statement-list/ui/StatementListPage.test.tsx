import { screen } from '@testing-library/react-native';

import { mockApi, renderApp } from '@test';
import { buildStatement, mockBilling } from '@test/walletBuilders';

it('lists the running month and the past statements from Account', async () => {
  const currentStatement = buildStatement({
    id: 'current',
    month: '2027-03',
    state: 'open',
    totalCents: 4710,
    paidAt: null,
  });
  mockBilling({ summary: { currentStatement } });
  mockApi('listStatements', { statements: [currentStatement, buildStatement()], nextCursor: null });
  const { user } = await renderApp({ route: { name: 'Account' }, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Statements, March so far, €47.10' }));

  expect(
    await screen.findByRole('button', { name: 'March 2027, €47.10, Month in progress' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'February 2027, €17.00, Paid' })).toBeOnTheScreen();
});
