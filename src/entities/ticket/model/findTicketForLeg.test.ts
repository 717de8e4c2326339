import { buildActiveTicket, buildTicket, singleProduct } from '@test/walletBuilders';

import { findTicketForLeg } from './findTicketForLeg';

const leg = { tripId: 'city:42', startAt: '2027-03-16T09:00:00+01:00', distanceMeters: 5000 };
const tenTripTicket = buildTicket();
const activeTicket = buildActiveTicket({ product: singleProduct });

it('prefers a ticket that is still active at boarding', () => {
  expect(findTicketForLeg([tenTripTicket, activeTicket], leg)).toBe(activeTicket);
});

it('skips an active ticket that expires at boarding', () => {
  const laterLeg = { ...leg, startAt: activeTicket.expiresAt };

  expect(findTicketForLeg([activeTicket, tenTripTicket], laterLeg)).toBe(tenTripTicket);
});

it('selects the cheapest trip', () => {
  expect(findTicketForLeg([buildTicket({ product: singleProduct }), tenTripTicket], leg)).toBe(
    tenTripTicket,
  );
});

it.each([{ feedIds: ['cit'] }, { maxDistanceMeters: 4999 }])(
  'rejects a product with %j',
  (terms) => {
    expect(
      findTicketForLeg([buildTicket({ product: { ...singleProduct, ...terms } })], leg),
    ).toBeUndefined();
  },
);
