import { millisecondsInMinute } from 'date-fns/constants';
import type { Product } from './fare-table.ts';

interface FareRide {
  feedId: string;
  boardAt: Date;
  distanceMeters: number;
}

interface RideFare {
  productId: string;
  /** 0 when the ticket of an earlier ride is still valid. */
  costCents: number;
}

interface TransitFare {
  totalCents: number;
  isPartial: boolean;
  /** One entry per ride; null when no product covers the ride. */
  rides: (RideFare | null)[];
}

interface TicketChoice {
  product: Product;
  rides: FareRide[];
}

interface TicketCombination {
  totalCents: number;
  tickets: TicketChoice[];
}

function coversRide(product: Product, ride: FareRide, travelledMeters = 0): boolean {
  return (
    product.feedIds.includes(ride.feedId) &&
    travelledMeters + ride.distanceMeters <= (product.maxDistanceMeters ?? Infinity)
  );
}

function getCoveredRides(product: Product, validatedAt: Date, rides: FareRide[]): FareRide[] {
  const expiryTime = validatedAt.getTime() + product.validityMin * millisecondsInMinute;
  const coveredRides: FareRide[] = [];
  let travelledMeters = 0;
  for (const ride of rides) {
    if (ride.boardAt.getTime() >= expiryTime) break;
    if (!coversRide(product, ride, travelledMeters)) continue;
    coveredRides.push(ride);
    travelledMeters += ride.distanceMeters;
  }
  return coveredRides;
}

/** Branch and bound over the product that is validated on the first uncovered ride. */
function findCheapestCombination(
  products: Product[],
  rides: FareRide[],
  upperBoundCents: number,
): TicketCombination | null {
  const [firstRide] = rides;
  if (!firstRide) return { totalCents: 0, tickets: [] };

  let cheapest: TicketCombination | null = null;
  let boundCents = upperBoundCents;
  for (const product of products) {
    if (product.priceCents >= boundCents || !coversRide(product, firstRide)) continue;
    const coveredRides = getCoveredRides(product, firstRide.boardAt, rides);
    const uncoveredRides = rides.filter((ride) => !coveredRides.includes(ride));
    const rest = findCheapestCombination(products, uncoveredRides, boundCents - product.priceCents);
    if (!rest) continue;
    boundCents = product.priceCents + rest.totalCents;
    cheapest = {
      totalCents: boundCents,
      tickets: [{ product, rides: coveredRides }, ...rest.tickets],
    };
  }
  return cheapest;
}

/** The cheapest products that cover `rides`, which are in boarding order. */
export function getTransitFare(products: Product[], rides: FareRide[]): TransitFare {
  const pricedRides = rides.filter((ride) => products.some((product) => coversRide(product, ride)));
  const combination = findCheapestCombination(products, pricedRides, Infinity);
  return {
    totalCents: combination?.totalCents ?? 0,
    isPartial: pricedRides.length < rides.length,
    rides: rides.map((ride) => {
      const ticket = combination?.tickets.find((candidate) => candidate.rides.includes(ride));
      if (!ticket) return null;
      const costCents = ticket.rides[0] === ride ? ticket.product.priceCents : 0;
      return { productId: ticket.product.id, costCents };
    }),
  };
}
