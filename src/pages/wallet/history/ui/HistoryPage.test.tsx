import { screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp, restartApp } from '@test';
import { buildStatementLine } from '@test/walletBuilders';

const route = { name: 'History' } as const;

it('loads older lines under their month', async () => {
  mockApi('listHistory', ({ query }) =>
    query.cursor === '7'
      ? { lines: [buildStatementLine({ id: 'older', month: '2027-01' })], nextCursor: null }
      : { lines: [buildStatementLine()], nextCursor: '7' },
  );

  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});

it('spells out the units of a line for a screen reader', async () => {
  const lines = [
    ['Bike · 4 min', ''],
    ['Renault Zoe · 3 h', '24 km'],
    ['Renault Zoe · 1 h 05', '3.6 km'],
  ].map(([description, note]) =>
    buildStatementLine({
      id: description,
      description: { en: description, fr: '' },
      note: { en: note, fr: '' },
    }),
  );
  mockApi('listHistory', { lines, nextCursor: null });
  await renderApp({ route, isSignedIn: true });

  const rows = await screen.findAllByRole('button', { name: /€17.00/ });

  expect(rows[0]).toHaveAccessibleName('Bike, 4 minutes, €17.00, 9 February 2027');
  expect(rows[1]).toHaveAccessibleName(/^Renault Zoe, 3 hours, .*, 24 kilometres$/);
  expect(rows[2]).toHaveAccessibleName(/^Renault Zoe, 1 hour 5 minutes, .*, 3.6 kilometres$/);
});

it('reports a failed refresh above the cached lines', async () => {
  mockApi('listHistory', { lines: [buildStatementLine()], nextCursor: null });
  await renderApp({ route, isSignedIn: true });
  await screen.findByText('10 trips');
  mockApiProblem('listHistory', 503, 'service_unavailable');

  await restartApp({ route });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('10 trips')).toBeOnTheScreen();
});
