import { addMinutes } from 'date-fns';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { BookingState } from '../../../src/gateways/partner-gateway.ts';
import { ApiError } from '../../../src/http/problem.ts';
import type { Booking } from './booking-store.ts';
import type { Operator, OperatorSetup } from './operator.ts';
import { LEG_ID_PREFIX, toBookingBody, toJournalBody, type BodyOptions } from './tomp-bodies.ts';

const OPTION_VALIDITY_MIN = 5;
const REQUIRED_HEADERS = ['api', 'api-version', 'maas-id', 'accept-language'];
const ALLOWED_STATES: Record<string, BookingState[]> = {
  COMMIT: ['PENDING'],
  CANCEL: ['PENDING', 'CONDITIONAL_CONFIRMED', 'CONFIRMED'],
  SET_IN_USE: ['CONFIRMED'],
  TIME_EXTEND: ['CONFIRMED', 'STARTED'],
  FINISH: ['STARTED'],
};

const idSchema = z.object({ id: z.string() });
const placeSchema = z
  .object({
    name: z.string().optional(),
    stationId: z.string().optional(),
    coordinates: z.object({ lat: z.number(), lng: z.number() }),
  })
  .transform(({ coordinates: { lat, lng }, ...place }) => ({ ...place, lat, lon: lng }));
const planningSchema = z.object({
  from: placeSchema,
  to: placeSchema.optional(),
  departureTime: z.coerce.date().optional(),
  arrivalTime: z.coerce.date().optional(),
  nrOfTravelers: z.int().default(1),
  useAssets: z.array(z.string()).optional(),
});
const bookingRequestSchema = idSchema.extend({ customer: idSchema });
const operationSchema = z.object({ operation: z.enum(['COMMIT', 'CANCEL']) });
const legEventSchema = z.object({ event: z.string(), time: z.coerce.date() });

export interface SimulatedPartner extends Pick<OperatorSetup, 'clock' | 'region' | 'store'> {
  operator: Operator;
  apiKey: string;
  callbackUrl: string;
  callbackToken: string;
}

function getBooking({ store }: SimulatedPartner, request: FastifyRequest, idPrefix = ''): Booking {
  const { id } = idSchema.parse(request.params);
  const booking = id.startsWith(idPrefix) && store.bookings.get(id.slice(idPrefix.length));
  if (!booking) throw new ApiError(404, 'not_found', `No booking or leg has id="${id}"`);
  return booking;
}

function assertAllowed({ state }: Booking, event: string): void {
  if (!ALLOWED_STATES[event]?.includes(state))
    throw new ApiError(403, 'illegal_operation', `${event} is not allowed in state=${state}`);
}

function getBodyOptions(
  { operator, region }: SimulatedPartner,
  request: FastifyRequest,
): BodyOptions {
  const language = request.headers['accept-language'] === 'fr' ? 'fr' : 'en';
  return { assetClass: operator.assetClass, currencyCode: region.currency, language };
}

function registerBookingRoutes(app: FastifyInstance, partner: SimulatedPartner): void {
  const { operator, store, clock } = partner;

  app.post('/planning/offers', (request, reply) => {
    const options = operator
      .findOptions(planningSchema.parse(request.body))
      .map((option) =>
        toBookingBody({ ...option, id: store.addOption(option) }, getBodyOptions(partner, request)),
      );
    return reply
      .status(201)
      .send({ validUntil: addMinutes(clock.now(), OPTION_VALIDITY_MIN), options });
  });

  app.post('/bookings', (request, reply) => {
    const { id, customer } = bookingRequestSchema.parse(request.body);
    const option = store.options.get(id);
    if (!option) throw new ApiError(404, 'not_found', `No option has id="${id}"`);
    if (!operator.isAvailable(option))
      throw new ApiError(409, 'conflict', `Option id="${id}" is taken`);
    const booking = store.addBooking(id, option, customer.id);
    return reply.status(201).send(toBookingBody(booking, getBodyOptions(partner, request)));
  });

  app.get('/bookings/:id', (request) =>
    toBookingBody(getBooking(partner, request), getBodyOptions(partner, request)),
  );

  app.post('/bookings/:id/events', (request) => {
    const booking = getBooking(partner, request);
    const { operation } = operationSchema.parse(request.body);
    assertAllowed(booking, operation);
    store.setState(booking, operation === 'COMMIT' ? operator.committedState : 'CANCELLED');
    return toBookingBody(booking, getBodyOptions(partner, request));
  });
}

function registerExecutionRoutes(app: FastifyInstance, partner: SimulatedPartner): void {
  const { operator, store, region } = partner;

  app.post('/legs/:id/events', (request, reply) => {
    const booking = getBooking(partner, request, LEG_ID_PREFIX);
    const { event, time } = legEventSchema.parse(request.body);
    const handleEvent = operator.legEventHandlers?.[event];
    if (!handleEvent)
      throw new ApiError(403, 'illegal_operation', `event=${event} is not supported`);
    assertAllowed(booking, event);
    handleEvent(booking, time);
    return reply.status(204).send();
  });

  app.get('/legs/:id/progress', (request) => {
    const booking = getBooking(partner, request, LEG_ID_PREFIX);
    const { lat, lon } = operator.getProgress?.(booking)?.position ?? booking.from;
    return { coordinates: { lat, lng: lon } };
  });

  app.get('/bookings/:id/notifications', (request) => {
    const booking = getBooking(partner, request);
    const progress = booking.state === 'CONFIRMED' && operator.getProgress?.(booking);
    return progress ? [{ type: 'ETA', minutes: progress.remainingMin }] : [];
  });

  app.get('/payment/journal-entry', (request) => {
    const booking = store.bookings.get(idSchema.parse(request.query).id);
    return booking ? toJournalBody(booking, region.currency) : [];
  });
}

export function registerTompRoutes(app: FastifyInstance, partner: SimulatedPartner): void {
  app.addHook('onRequest', async ({ headers }) => {
    if (headers['x-api-key'] !== partner.apiKey)
      throw new ApiError(401, 'unauthorized', 'X-API-Key is missing or wrong');
    const missingHeader = REQUIRED_HEADERS.find((name) => !headers[name]);
    if (missingHeader)
      throw new ApiError(400, 'missing_header', `Header "${missingHeader}" is missing`);
  });
  app.setErrorHandler((error: Error, _request, reply) => {
    const fallbackStatus = error instanceof z.ZodError ? 400 : 503;
    const status = error instanceof ApiError ? error.status : fallbackStatus;
    return reply.status(status).send({ status, title: error.message });
  });
  registerBookingRoutes(app, partner);
  registerExecutionRoutes(app, partner);
}
