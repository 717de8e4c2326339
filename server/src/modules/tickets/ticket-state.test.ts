import { expect, it } from 'vitest';
import vectors from '../../../test/vectors/tickets.json' with { type: 'json' };
import { getTicketState } from './ticket-state.ts';

it.each(vectors.states)(
  'is $expectedState when $name',
  ({ tripsLeft, expiresAt, refundedAt, now, expectedState }) => {
    const ticket = {
      tripsLeft,
      expiresAt: expiresAt && new Date(expiresAt),
      refundedAt: refundedAt && new Date(refundedAt),
    };

    expect(getTicketState(ticket, new Date(now))).toBe(expectedState);
  },
);
