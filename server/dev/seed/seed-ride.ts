import { randomUUID } from 'node:crypto';
import { addMinutes, addSeconds } from 'date-fns';
import { minBy } from 'es-toolkit';
import type { AppContext } from '../../src/modules/context.ts';
import { findOffers } from '../../src/modules/offers/find-offers.ts';
import type { OfferRequest } from '../../src/modules/offers/schemas.ts';
import { createSession } from '../../src/modules/sessions/create-session.ts';
import { pickUpCar } from '../../src/modules/sessions/session-actions.ts';
import { syncSession } from '../../src/modules/sessions/sync-session.ts';
import { getDistanceMeters } from '../../src/routing/geo.ts';
import type { DevelopmentStack } from '../start-stack.ts';

const TAXI_RIDE_METERS = 4500;
/** A fixed meter reading keeps the seeded statements the same in every region. */
const TAXI_FARE_CENTS = 1460;
const CAR_LEAD_TIME_MIN = 40;
/** The clock keeps running, and a second too many would start another tariff interval. */
const END_MARGIN_SECONDS = 30;
const STEP_IDS = {
  bike: ['dock-bike'],
  car: ['lock-car'],
  taxi: ['assign-taxi-driver', 'start-taxi-ride', 'finish-taxi-ride'],
};

export interface RidePlan {
  service: keyof typeof STEP_IDS;
  durationMin: number;
}

function getOfferRequest(
  { region, liveData, clock }: AppContext,
  { service, durationMin }: RidePlan,
): OfferRequest | undefined {
  const language = 'en';
  if (service === 'taxi') {
    const { center, timetable } = region;
    const stop = minBy(timetable.stations, (station) =>
      Math.abs(getDistanceMeters(center, station) - TAXI_RIDE_METERS),
    );
    return (
      stop && {
        service,
        language,
        from: { ...center, label: '' },
        to: { lat: stop.lat, lon: stop.lon, label: stop.name },
      }
    );
  }
  const stationId = liveData
    .getVehicleStations(service)
    .findLast(({ vehicleCount }) => vehicleCount > 0)?.id;
  const startAt = addMinutes(clock.now(), CAR_LEAD_TIME_MIN);
  if (!stationId) return undefined;
  if (service === 'bike') return { service, language, stationId };
  return { service, language, stationId, startAt, endAt: addMinutes(startAt, durationMin) };
}

/** Books and finishes a ride at the simulated partner. Does nothing where the region lacks the service. */
export async function seedRide(
  { context, clock, simulators }: DevelopmentStack,
  userId: string,
  plan: RidePlan,
): Promise<void> {
  const { service, durationMin } = plan;
  const request = getOfferRequest(context, plan);
  const [offer] = request ? await findOffers(context, request) : [];
  if (!offer) return;
  const body = { offerToken: offer.token, hasDrivingLicence: service === 'car' };
  const session = await createSession(context, { userId, idempotencyKey: randomUUID(), body });
  clock.set(session.startAt);
  if (service === 'car') await pickUpCar(context, session);

  const { store, operator } = simulators.partners.partners[service];
  const booking = store.bookings.get(session.partnerRef ?? '');
  if (!booking) throw new Error(`Session id="${session.id}" has no simulated booking`);
  for (const step of operator.steps.filter(({ id }) => STEP_IDS[service].includes(id))) {
    if (step.state === 'STARTED')
      clock.set(addSeconds(session.startAt, durationMin * 60 - END_MARGIN_SECONDS));
    step.run(booking, {});
  }
  if (service === 'taxi') booking.journal = [{ category: 'FARE', amountCents: TAXI_FARE_CENTS }];
  await syncSession(context, session);
}
