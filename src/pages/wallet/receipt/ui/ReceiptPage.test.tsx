import { act, screen } from '@testing-library/react-native';

import { mockApi, openNotification, renderApp } from '@test';
import { buildReceipt, buildReport } from '@test/walletBuilders';

const route = { name: 'Receipt', params: { lineId: 'line-1' } } as const;

beforeEach(() => {
  mockApi('getReceipt', buildReceipt());
});

it('shows the VAT and the payment', async () => {
  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByLabelText('Of which VAT at 10%, €1.55')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid on, 1 March 2027')).toBeOnTheScreen();
});

it('offers no second report while one is open', async () => {
  mockApi('listReports', { reports: [buildReport()], nextCursor: null });
  await renderApp({ route, isSignedIn: true });

  await screen.findByText('Under review');

  expect(screen.queryByText('Report a problem')).not.toBeOnTheScreen();
});

it('opens from a push with the staff answer', async () => {
  const report = buildReport({
    state: 'resolved',
    answer: 'Sorry <b>about</b> that.',
    creditedCents: 170,
    resolvedAt: '2027-03-16T08:00:00+01:00',
  });
  mockApi('listReports', { reports: [report], nextCursor: null });
  await renderApp({ route: { name: 'Wallet' }, isSignedIn: true });

  act(() =>
    openNotification({
      title: 'Answer',
      body: '',
      data: { reportId: report.id, lineId: report.lineId },
    }),
  );

  expect(await screen.findByText('Sorry <b>about</b> that.')).toBeOnTheScreen();
  expect(screen.getByText('€1.70 credited')).toBeOnTheScreen();
});
