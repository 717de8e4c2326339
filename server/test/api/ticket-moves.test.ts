import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCustomer,
  formatProblem,
  signInOnOtherPhone,
  SINGLE,
  TEN_TRIPS,
} from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp({ startTime: '2027-03-16T07:00:00Z' });
const { clock } = testApp;

async function createTicketHolder(product = TEN_TRIPS) {
  const customer = await createCustomer(testApp);
  return {
    customer,
    ticket: await customer.buyTicket(product),
    otherPhone: await signInOnOtherPhone(testApp, customer),
  };
}

describe('another phone', () => {
  it('sees the tickets without their seeds', async () => {
    const { otherPhone } = await createTicketHolder();

    const response = await otherPhone.sendRequest('GET', '/tickets');

    expect(response.json()).toMatchObject({
      isOnOtherDevice: true,
      movesLeft: 3,
      tickets: [{ qrSeed: null }],
    });
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('cannot buy, validate or refund before a move', async () => {
    const { otherPhone, ticket } = await createTicketHolder();

    expect(formatProblem(await otherPhone.sendPurchase())).toBe('409 tickets_on_other_device');
    expect(formatProblem(await otherPhone.validateTicket(ticket.id))).toBe('409 ticket_moved');
    expect(formatProblem(await otherPhone.refundTicket(ticket.id))).toBe(
      '409 tickets_on_other_device',
    );
  });

  it('receives new seeds from a move, which a retry does not count twice', async () => {
    const { customer, otherPhone, ticket } = await createTicketHolder();
    await otherPhone.moveTickets();

    const wallet = (await otherPhone.moveTickets()).json();

    expect(wallet).toMatchObject({
      isOnOtherDevice: false,
      movesLeft: 2,
      tickets: [{ qrSeed: expect.stringMatching(/^[\da-f]{64}$/) }],
    });
    expect(wallet.tickets[0].qrSeed).not.toBe(ticket.qrSeed);
    expect((await customer.getJson('/tickets')).tickets).toMatchObject([{ qrSeed: null }]);
  });

  it('is refused a fourth move until the next month', async () => {
    const { customer, otherPhone } = await createTicketHolder();
    for (const phone of [otherPhone, customer, otherPhone]) await phone.moveTickets();

    expect(formatProblem(await customer.moveTickets())).toBe('409 move_limit_reached');
    clock.set('2027-04-01T00:00:00+02:00');
    expect((await customer.moveTickets()).json()).toMatchObject({ movesLeft: 2 });
  });

  it('receives the tickets without a move after the first phone releases them', async () => {
    const { customer, otherPhone } = await createTicketHolder();

    await customer.sendRequest('DELETE', '/ticket-device');

    expect(await otherPhone.getJson('/tickets')).toMatchObject({
      movesLeft: 3,
      tickets: [{ qrSeed: expect.any(String) }],
    });
  });

  it('cannot release the tickets of the first phone', async () => {
    const { otherPhone } = await createTicketHolder();

    await otherPhone.sendRequest('DELETE', '/ticket-device');

    expect(await otherPhone.getJson('/tickets')).toMatchObject({ isOnOtherDevice: true });
  });

  it('buys without a move when the first phone holds no usable ticket', async () => {
    const { customer, otherPhone, ticket } = await createTicketHolder();
    await customer.refundTicket(ticket.id);

    expect(await otherPhone.buyTicket()).toMatchObject({ qrSeed: expect.any(String) });
  });
});

describe('the previous phone after a move', () => {
  async function createMovedTicket(product?) {
    const holder = await createTicketHolder(product);
    clock.set('2027-03-16T10:00:00Z');
    await holder.otherPhone.moveTickets();
    clock.set('2027-03-16T12:00:00Z');
    return holder;
  }

  it('uploads a validation made before the move, and receives no seed', async () => {
    const { customer, ticket } = await createMovedTicket();

    const response = await customer.validateTicket(ticket.id, '2027-03-16T09:59:00Z');

    expect(response.json()).toMatchObject({ tripsLeft: 9, qrSeed: null });
  });

  it('uploads it even when the new phone has spent the last trip', async () => {
    const { customer, otherPhone, ticket } = await createMovedTicket(SINGLE);
    await otherPhone.validateTicket(ticket.id);

    const response = await customer.validateTicket(ticket.id, '2027-03-16T09:59:00Z');

    expect(response.json()).toMatchObject({ state: 'active', tripsLeft: 0, validations: [{}, {}] });
  });

  it.each(['validateTicket', 'refundTicket'])(
    'is billed once for its trip after %s on the new phone',
    async (action) => {
      const { customer, otherPhone, ticket } = await createMovedTicket(SINGLE);
      await otherPhone[action](ticket.id);
      const id = randomUUID();

      await Promise.all(
        [1, 2].map(() => customer.validateTicket(ticket.id, '2027-03-16T09:59:00Z', id)),
      );

      expect(await customer.getJson('/billing')).toMatchObject({ balanceCents: 180 });
    },
  );

  it('is billed only for the trips that it took from a refunded ticket', async () => {
    const { customer, otherPhone, ticket } = await createMovedTicket();
    await otherPhone.refundTicket(ticket.id);

    await customer.validateTicket(ticket.id, '2027-03-16T07:30:00Z');
    await customer.validateTicket(ticket.id, '2027-03-16T09:30:00Z');

    expect(await customer.getJson('/billing')).toMatchObject({ balanceCents: 340 });
    expect((await otherPhone.getJson('/tickets')).tickets).toEqual([]);
  });

  it('returns a refunded pass to the Wallet once it is billed', async () => {
    const { customer, otherPhone, ticket } = await createMovedTicket('Day pass');
    await otherPhone.refundTicket(ticket.id);

    await customer.validateTicket(ticket.id, '2027-03-16T09:59:00Z');

    expect((await otherPhone.getJson('/tickets')).tickets).toMatchObject([{ state: 'active' }]);
    expect(formatProblem(await otherPhone.refundTicket(ticket.id))).toBe(
      '409 ticket_already_validated',
    );
  });

  it('is not billed for a running pass that the new phone validated again', async () => {
    const { customer, otherPhone, ticket } = await createMovedTicket('Day pass');
    await otherPhone.validateTicket(ticket.id);

    const response = await customer.validateTicket(ticket.id, '2027-03-16T09:59:00Z');

    expect(response.statusCode).toBe(200);
    expect(await customer.getJson('/billing')).toMatchObject({ balanceCents: 0 });
  });

  it('is refused more validations than the ticket had trips', async () => {
    const { customer, ticket } = await createMovedTicket(SINGLE);
    await customer.validateTicket(ticket.id, '2027-03-16T07:30:00Z');

    const response = await customer.validateTicket(ticket.id, '2027-03-16T09:30:00Z');

    expect(formatProblem(response)).toBe('409 no_trips_left');
  });

  it('is refused a validation made after the move', async () => {
    const { customer, ticket } = await createMovedTicket();

    expect(formatProblem(await customer.validateTicket(ticket.id, '2027-03-16T10:01:00Z'))).toBe(
      '409 ticket_moved',
    );
  });
});
