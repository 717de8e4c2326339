import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCustomer, formatProblem, SINGLE, TEN_TRIPS } from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp({ startTime: '2027-03-16T07:00:00Z' });
const { clock } = testApp;

async function createTicketHolder(product = TEN_TRIPS) {
  const customer = await createCustomer(testApp);
  return { customer, ticket: await customer.buyTicket(product) };
}

describe('validation upload', () => {
  it('activates the ticket and spends one trip, however often it is sent', async () => {
    const { customer, ticket } = await createTicketHolder();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => customer.validateTicket(ticket.id, clock.now(), id)));

    expect((await customer.getJson('/tickets')).tickets).toMatchObject([
      {
        state: 'active',
        tripsLeft: 9,
        expiresAt: '2027-03-16T08:00:00.000Z',
        validations: [{ id }],
      },
    ]);
  });

  it('keeps the latest expiry when uploads arrive out of order', async () => {
    const { customer, ticket } = await createTicketHolder();
    clock.set('2027-03-16T12:10:00Z');
    await customer.validateTicket(ticket.id, '2027-03-16T12:00:00Z');

    const response = await customer.validateTicket(ticket.id, '2027-03-16T08:00:00Z');

    expect(response.json()).toMatchObject({
      state: 'active',
      tripsLeft: 8,
      expiresAt: '2027-03-16T13:00:00.000Z',
    });
  });

  it.each(['2030-01-01T00:00:00Z', '2020-01-01T00:00:00Z'])(
    'spends the trip and corrects the impossible time %s',
    async (time) => {
      const { customer, ticket } = await createTicketHolder();

      const response = await customer.validateTicket(ticket.id, time);

      expect(response.json()).toMatchObject({
        tripsLeft: 9,
        activatedAt: '2027-03-16T07:00:00.000Z',
      });
    },
  );

  it("revives no expired ticket when the phone's clock is set back", async () => {
    const { customer, ticket } = await createTicketHolder(SINGLE);
    await customer.validateTicket(ticket.id);
    clock.set('2027-03-16T09:00:00Z');

    const response = await customer.validateTicket(ticket.id, '2027-03-16T07:30:00Z');

    expect(formatProblem(response)).toBe('409 no_trips_left');
    expect((await customer.getJson('/tickets')).tickets).toEqual([]);
  });

  it('refuses the validation ID of another ticket', async () => {
    const { customer, ticket } = await createTicketHolder();
    const otherTicket = await customer.buyTicket();
    const id = randomUUID();
    await customer.validateTicket(ticket.id, clock.now(), id);

    expect(formatProblem(await customer.validateTicket(otherTicket.id, clock.now(), id))).toBe(
      '409 validation_id_reused',
    );
  });

  it("does not find another user's ticket", async () => {
    const { ticket } = await createTicketHolder();
    const otherCustomer = await createCustomer(testApp);

    expect(formatProblem(await otherCustomer.validateTicket(ticket.id))).toBe(
      '404 ticket_not_found',
    );
    expect(formatProblem(await otherCustomer.refundTicket(ticket.id))).toBe('404 ticket_not_found');
  });
});
