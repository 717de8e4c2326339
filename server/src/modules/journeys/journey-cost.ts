import { sumBy } from 'es-toolkit';
import { getCo2Grams, type FareTable } from '../fares/fare-table.ts';
import { getTransitFare } from '../fares/transit-fare.ts';
import type { Journey, Leg } from './schemas.ts';

/** Gives each scheduled leg the product that covers it. A leg without one cannot be bought here. */
export function addTicketCosts(legs: Leg[], { products }: FareTable): Leg[] {
  const rides = legs.flatMap((leg) =>
    leg.transit
      ? {
          leg,
          feedId: leg.transit.feedId,
          boardAt: new Date(leg.startAt),
          distanceMeters: leg.distanceMeters,
        }
      : [],
  );
  const fares = getTransitFare(products, rides).rides;
  return legs.map((leg) => {
    const fare = fares[rides.findIndex((ride) => ride.leg === leg)];
    if (!leg.transit || !fare) return leg;
    return {
      ...leg,
      bookable: 'ticket',
      costCents: fare.costCents,
      transit: { ...leg.transit, productId: fare.productId },
    };
  });
}

export function getJourneyCost(
  legs: Leg[],
  fareTable: FareTable,
): Pick<Journey, 'estCostCents' | 'isCostPartial' | 'co2Grams'> {
  const emissions = legs.map((leg) =>
    leg.mode === 'walk' ? 0 : getCo2Grams(fareTable, leg.mode, leg.distanceMeters),
  );
  return {
    estCostCents: sumBy(legs, (leg) => leg.costCents ?? 0),
    isCostPartial: legs.some((leg) => leg.costCents === null),
    co2Grams: emissions.includes(null) ? null : sumBy(emissions, (grams) => grams ?? 0),
  };
}
