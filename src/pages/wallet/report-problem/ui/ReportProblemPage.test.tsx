import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, mockApiProblem, renderApp } from '@test';
import { buildReport } from '@test/walletBuilders';

async function sendReport() {
  const { user } = await renderApp({
    route: { name: 'ReportProblem', params: { lineId: 'line-1' } },
    isSignedIn: true,
  });
  await user.press(screen.getByRole('radio', { name: 'The amount is wrong' }));
  fireEvent.changeText(screen.getByLabelText('Tell us more (optional)'), 'Charged twice');
  await user.press(screen.getByRole('button', { name: 'Send report' }));
}

it('sends the reason and the message', async () => {
  const { requests } = mockApi('createReport', buildReport());

  await sendReport();

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  expect(requests).toMatchObject([
    { body: { lineId: 'line-1', reason: 'wrong_amount', message: 'Charged twice' } },
  ]);
});

it('keeps the message when sending fails', async () => {
  mockApiProblem('createReport', 503, 'service_unavailable');

  await sendReport();

  expect(await screen.findByText('Service unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Charged twice')).toBeOnTheScreen();
});
