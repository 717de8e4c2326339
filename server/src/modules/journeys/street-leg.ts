import { secondsInHour } from 'date-fns/constants';
import { encodePolyline } from '../../http/polyline.ts';
import type { StreetLeg } from '../../routing/planner/itinerary.ts';
import { findTariff, type FareTable } from '../fares/fare-table.ts';
import { getTariffPriceCents } from '../fares/tariff-price.ts';
import { toIsoString } from './epoch-seconds.ts';
import { getLegEnds } from './leg-ends.ts';
import type { Leg } from './schemas.ts';

/** The stay at the destination that the estimate of a shared car's round trip assumes. */
const CAR_STAY_SECONDS = secondsInHour;

interface StreetLegOptions {
  fareTable: FareTable;
  showsCounts: boolean;
}

type ModeFields = Pick<Leg, 'costCents' | 'directions' | 'bike' | 'car' | 'taxi' | 'carpool'>;

export function createStreetLeg(leg: StreetLeg, options: StreetLegOptions): Leg {
  const { distanceMeters, geometry, isApproximate, steps } = leg.getPath();
  return {
    mode: leg.mode,
    ...getLegEnds(leg),
    distanceMeters,
    line: null,
    geometry: encodePolyline(geometry),
    isApproximate,
    bookable: leg.mode === 'walk' ? 'none' : leg.mode,
    directions:
      leg.mode === 'walk' || leg.mode === 'bike'
        ? steps.map(({ lat, lon, ...direction }) => direction)
        : undefined,
    ...getModeFields(leg, distanceMeters, options),
  };
}

function getModeFields(
  leg: StreetLeg,
  distanceMeters: number,
  { fareTable, showsCounts }: StreetLegOptions,
): ModeFields {
  const tariff = findTariff(fareTable, leg.mode);
  const getPriceCents = (durationSeconds: number, meters: number): number | null =>
    tariff ? getTariffPriceCents(tariff, { durationSeconds, distanceMeters: meters }) : null;

  switch (leg.mode) {
    case 'walk':
      return { costCents: 0 };
    case 'bike':
      return {
        costCents: getPriceCents(leg.durationSeconds, distanceMeters),
        bike: {
          fromStationId: leg.from.id,
          toStationId: leg.to.id,
          bikes: showsCounts ? leg.from.vehicleCount : null,
          docks: showsCounts ? leg.to.dockCount : null,
        },
      };
    case 'car': {
      const bookedSeconds =
        Math.ceil((2 * leg.durationSeconds + CAR_STAY_SECONDS) / secondsInHour) * secondsInHour;
      return {
        costCents: getPriceCents(bookedSeconds, 2 * distanceMeters),
        car: {
          stationId: leg.from.id,
          cars: showsCounts ? leg.from.vehicleCount : null,
          returnAt: toIsoString(leg.startTime + bookedSeconds),
        },
      };
    }
    case 'taxi':
      return {
        costCents: getPriceCents(leg.durationSeconds - leg.waitSeconds, distanceMeters),
        taxi: { waitMin: Math.ceil(leg.waitSeconds / 60) },
      };
    case 'carpool':
      return {
        costCents: leg.offer.priceCents,
        carpool: { offerId: leg.offer.id, seats: leg.offer.seats },
      };
  }
}
