import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { buildStatement, buildStatementLine } from '@test/walletBuilders';

const route = { name: 'StatementDetail', params: { statementId: 'statement-1' } } as const;

it('shows the lines by service', async () => {
  const statement = buildStatement({
    services: [
      { service: 'ticket', totalCents: 1700 },
      { service: 'taxi', totalCents: 1460 },
    ],
    lines: [
      buildStatementLine({
        id: 'taxi',
        service: 'taxi',
        description: { en: 'To the airport', fr: '' },
        amountCents: 1460,
      }),
      buildStatementLine(),
    ],
  });
  mockApi('getStatement', statement);
  await renderApp({ route, isSignedIn: true });

  const texts = await screen.findAllByText(/^(Tickets|10 trips|Taxi|To the airport)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Tickets',
    '10 trips',
    'Taxi',
    'To the airport',
  ]);
});

it('separates what was already paid from what is billed', async () => {
  mockApi('getStatement', buildStatement({ totalCents: 3160, alreadyPaidCents: 1460 }));

  await renderApp({ route, isSignedIn: true });

  expect(await screen.findByLabelText('Already paid, €14.60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Billed with this statement, €17.00')).toBeOnTheScreen();
});

it('shares the PDF in the app’s language', async () => {
  mockApi('getStatement', buildStatement());
  const { requests } = mockApi('getStatementPdf', '%PDF-');
  const { user, device } = await renderApp({ route, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Share as PDF' }));

  await waitFor(() => expect(device.fileSharing.shareFile).toHaveBeenCalled());
  const [{ fileName, content }] = device.fileSharing.shareFile.mock.lastCall;
  expect(fileName).toBe('vialo-2027-02.pdf');
  expect(Buffer.from(content).toString()).toContain('%PDF-');
  expect(requests).toMatchObject([{ query: { language: 'en' } }]);
});

it('opens sign-in when the PDF request is refused with 401', async () => {
  mockApi('getStatement', buildStatement());
  mockApiProblem('getStatementPdf', 401, 'unauthenticated');
  const { user } = await renderApp({ route, isSignedIn: true });

  await user.press(await screen.findByRole('button', { name: 'Share as PDF' }));

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
});

it('recovers from an error with "Try again"', async () => {
  mockApiProblem('getStatement', 503, 'service_unavailable');
  const { user } = await renderApp({ route, isSignedIn: true });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockApi('getStatement', buildStatement());

  await user.press(retryButton);

  expect(await screen.findByText('Paid on 1 March')).toBeOnTheScreen();
});
