import { max } from 'date-fns/max';
import type { PlanningQuery, RideLocation } from '../../gateways/partner-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { SharingService } from '../../realtime/gbfs-stations.ts';
import type { AppContext } from '../context.ts';
import { assertCarDuration } from './car-duration.ts';
import { findRouteGeometry } from './driving-route.ts';
import { createOfferToken } from './offer-token.ts';
import { createPartnerClient, requirePartnerResult } from './partners.ts';
import { quoteOptions } from './quote-options.ts';
import type { BikeOfferRequest, Offer, OfferRequest } from './schemas.ts';

const DOCK_CODE_PATTERN = /^dock:(?<stationId>.{1,200}):[\w-]{1,20}$/;
// Each taxi or carpool offer costs a street search.
const MAX_OFFER_COUNTS = { bike: 100, car: 50, taxi: 5, carpool: 10 };

function getStation(
  { liveData }: AppContext,
  service: SharingService,
  stationId: string,
): RideLocation {
  const station = liveData.getVehicleStations(service).find(({ id }) => id === stationId);
  if (!station)
    throw new ApiError(404, 'station_not_found', `No ${service} station has id="${stationId}"`);
  return { lat: station.lat, lon: station.lon, label: station.name, stationId };
}

/** The traveller's own position has no label, and a driver needs an address. */
function addAddress({ geocoder }: AppContext, location: RideLocation): RideLocation {
  return { ...location, label: location.label || (geocoder.findLocationAt(location)?.name ?? '') };
}

function getBikeQuery(
  context: AppContext,
  { stationId, bikeNumber, dockCode }: BikeOfferRequest,
): PlanningQuery {
  if (dockCode) {
    const assetId = dockCode.trim();
    const dockStationId = DOCK_CODE_PATTERN.exec(assetId)?.groups?.stationId;
    if (!dockStationId)
      throw new ApiError(422, 'unknown_dock_code', 'dockCode is not "dock:<station>:<dock>"');
    return { from: getStation(context, 'bike', dockStationId), assetId };
  }
  // TOMP requires `from`, although a bike's number identifies it.
  const from = stationId
    ? getStation(context, 'bike', stationId)
    : { ...context.region.center, label: '' };
  return { from, assetId: bikeNumber };
}

function getPlanningQuery(context: AppContext, request: OfferRequest, now: Date): PlanningQuery {
  switch (request.service) {
    case 'bike':
      return getBikeQuery(context, request);
    case 'car': {
      const { stationId, startAt, endAt } = request;
      assertCarDuration(startAt, endAt);
      return { from: getStation(context, 'car', stationId), startAt, endAt };
    }
    case 'taxi':
      return { from: addAddress(context, request.from), to: addAddress(context, request.to) };
    case 'carpool':
      return {
        from: addAddress(context, request.from),
        to: addAddress(context, request.to),
        startAt: max([request.startAt ?? now, now]),
        seatCount: request.seatCount,
      };
  }
}

export async function findOffers(context: AppContext, request: OfferRequest): Promise<Offer[]> {
  const { service, language } = request;
  const now = context.clock.now();
  const query = getPlanningQuery(context, request, now);
  const { options } = await requirePartnerResult(context, () =>
    createPartnerClient(context, request).findOptions(query),
  );
  return quoteOptions(service, query, options, now)
    .slice(0, MAX_OFFER_COUNTS[service])
    .map((quote) => ({
      ...quote,
      token: createOfferToken(context.config.SECRET_KEY, { ...quote, language }),
      geometry: findRouteGeometry(context, quote),
    }));
}
