import { addHours, addMinutes } from 'date-fns';
import fc from 'fast-check';

import { TEST_NOW } from '@test/testRegion';
import { buildActiveTicket, buildTicket } from '@test/walletBuilders';

import vectors from '../../../../server/test/vectors/tickets.json';
import { applyLocalState, getCurrentValidation, getTicketState } from './ticketState';

it.each(vectors.states)('agrees with the server on the state: $name', (vector) => {
  expect(getTicketState(vector, new Date(vector.now))).toBe(vector.expectedState);
});

it('counts each validation once, whichever of them the server has received', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 10 }), (receivedFlags) => {
      const validations = receivedFlags.map((_, index) => ({
        id: `validation-${index}`,
        ticketId: 'ticket',
        validatedAt: addHours(TEST_NOW, index).toISOString(),
      }));
      const receivedValidations = validations.filter((_, index) => receivedFlags[index]);
      const serverTicket = buildTicket({
        id: 'ticket',
        validations: receivedValidations,
        tripsLeft: 10 - receivedValidations.length,
      });

      const ticket = applyLocalState(serverTicket, { validations, expiries: [] }, TEST_NOW);

      expect(ticket.tripsLeft).toBe(10 - validations.length);
    }),
    { seed: 1 },
  );
});

it('keeps a validation that was seen expired inactive at any clock time', () => {
  const ticket = buildActiveTicket();
  const localState = { validations: [], expiries: ticket.validations };

  fc.assert(
    fc.property(fc.integer({ min: -120, max: 120 }), (offsetMinutes) => {
      expect(applyLocalState(ticket, localState, addMinutes(TEST_NOW, offsetMinutes)).state).toBe(
        'unused',
      );
    }),
    { seed: 1 },
  );
});

it('activates a new validation that is dated before an expired one', () => {
  const serverTicket = buildActiveTicket();
  const now = addHours(TEST_NOW, -3);
  const validation = { id: 'new', ticketId: serverTicket.id, validatedAt: now.toISOString() };

  const ticket = applyLocalState(
    serverTicket,
    { validations: [validation], expiries: serverTicket.validations },
    now,
  );

  expect(ticket).toMatchObject({ state: 'active', tripsLeft: 8 });
  expect(getCurrentValidation(ticket).id).toBe('new');
});
