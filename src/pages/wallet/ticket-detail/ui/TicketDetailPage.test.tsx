import { screen } from '@testing-library/react-native';

import { mockApi, mockApiNetworkError, renderApp, restartApp, setNetworkConnected } from '@test';
import { buildActiveTicket, buildTicket, mockWallet } from '@test/walletBuilders';

async function openTicket(ticket) {
  mockWallet({ tickets: [ticket] });
  const { user } = await renderApp({
    route: { name: 'TicketDetail', params: { ticketId: ticket.id } },
    isSignedIn: true,
  });
  return { user, refundButton: await screen.findByRole('button', { name: /^Refund this ticket/ }) };
}

it('refunds an unused ticket after a confirmation', async () => {
  const ticket = buildTicket();
  const { requests } = mockApi('refundTicket', { ...ticket, state: 'refunded' });
  const { user, refundButton } = await openTicket(ticket);

  await user.press(refundButton);
  await user.press(screen.getByRole('button', { name: 'Refund €17.00' }));

  expect(await screen.findByText('Ticket refunded: €17.00')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ params: { id: ticket.id } }]);
});

it('withholds a ticket whose refund has no response, until the server lists it again', async () => {
  const ticket = buildTicket();
  mockWallet({ tickets: [ticket] });
  const { user } = await renderApp({ route: { name: 'Wallet' }, isSignedIn: true });
  await user.press(await screen.findByRole('button', { name: /^10 trips/ }));
  await user.press(await screen.findByRole('button', { name: /^Refund this ticket/ }));
  mockApiNetworkError('refundTicket');
  mockApiNetworkError('getWallet');

  await user.press(screen.getByRole('button', { name: 'Refund €17.00' }));

  expect(await screen.findByText('No tickets to use')).toBeOnTheScreen();
  mockWallet({ tickets: [ticket] });
  await restartApp({ route: { name: 'Wallet' }, isOffline: false });
  expect(await screen.findByRole('button', { name: 'Validate, 10 trips' })).toBeOnTheScreen();
});

it('does not refund a ticket that was validated', async () => {
  const { refundButton } = await openTicket(buildActiveTicket());

  expect(refundButton).toBeDisabled();
});

it('does not refund offline', async () => {
  const { refundButton } = await openTicket(buildTicket());

  setNetworkConnected(false);

  expect(refundButton).toBeDisabled();
  expect(screen.getByText('A refund needs a connection.')).toBeOnTheScreen();
});
