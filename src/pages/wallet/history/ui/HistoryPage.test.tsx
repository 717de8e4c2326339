import { screen } from '@testing-library/react-native';

import { mockApi, renderApp } from '@test';
import { buildStatementLine } from '@test/walletBuilders';

it('loads older lines under their month', async () => {
  mockApi('listHistory', ({ query }) =>
    query.cursor === '7'
      ? { lines: [buildStatementLine({ id: 'older', month: '2027-01' })], nextCursor: null }
      : { lines: [buildStatementLine()], nextCursor: '7' },
  );

  await renderApp({ route: { name: 'History' }, isSignedIn: true });

  expect(await screen.findByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});
