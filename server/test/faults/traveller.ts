import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { createRandom } from '../../dev/demo-region/random.ts';
import { getProductByName } from '../../dev/seed/traveller-actions.ts';
import type { DevelopmentStack } from '../../dev/start-stack.ts';
import { MOBILITY_SERVICES } from '../../src/gateways/partner-gateway.ts';
import { createCustomer, SINGLE, TEN_TRIPS } from '../support/customer.ts';
import { createApiClient } from './api-client.ts';
import type { Cluster } from './cluster.ts';

/** The app keeps a validation until its upload gets a definitive response. */
const MAX_UPLOAD_ATTEMPT_COUNT = 2000;
const MAX_READ_ATTEMPT_COUNT = 4;
const RIDE_ENDS = {
  from: { lat: 47.02806, lon: 2.00641, label: 'Université' },
  to: { lat: 46.9918, lon: 2.00674, label: 'Rive sud' },
};

/** What the server has confirmed to the travellers, and so must never lose. */
export interface ClientRecords {
  ticketIds: string[];
  sessionIds: string[];
  validationIds: string[];
}

export type Traveller = Awaited<ReturnType<typeof createTraveller>>;

export async function createTraveller(
  stack: DevelopmentStack,
  cluster: Cluster,
  records: ClientRecords,
  { seed, index },
) {
  const { headers } = await createCustomer(stack, {
    card: index === 0 ? 'declines' : 'succeeds',
    isPostpaid: index % 3 === 0,
  });
  return {
    stack,
    records,
    random: createRandom(seed * 1000 + index),
    sendRequest: createApiClient(cluster, headers),
    // One traveller in four closes the app instead of retrying, which leaves the outcome to the jobs.
    maxAttemptCount: index % 4 === 1 ? 1 : 8,
    /** One ticket ID per trip that is left. */
    unusedTrips: [] as string[],
  };
}

async function payBalance({ sendRequest, maxAttemptCount }: Traveller) {
  const expectedAmountCents = (
    await sendRequest('GET', '/billing', undefined, MAX_READ_ATTEMPT_COUNT)
  )?.body.balanceCents;
  await sendRequest('POST', '/payments', { expectedAmountCents }, maxAttemptCount);
}

async function buyTickets(traveller: Traveller) {
  const { stack, random, records, sendRequest, maxAttemptCount, unusedTrips } = traveller;
  const productId = getProductByName(
    stack.context,
    random.pickItem([SINGLE, SINGLE, TEN_TRIPS]),
  ).id;
  const response = await sendRequest(
    'POST',
    '/tickets',
    { productId, quantity: random.getInteger(1, 2) },
    maxAttemptCount,
  );
  if (response?.status === 402) await payBalance(traveller);
  for (const { id, tripsLeft } of response?.body.tickets ?? []) {
    records.ticketIds.push(id);
    unusedTrips.push(...Array(tripsLeft).fill(id));
  }
}

async function validateTicket(traveller: Traveller) {
  const ticketId = traveller.unusedTrips.shift();
  if (!ticketId) return buyTickets(traveller);
  const validation = { id: randomUUID(), validatedAt: traveller.stack.clock.now() };
  traveller.records.validationIds.push(validation.id);
  await traveller.sendRequest(
    'POST',
    `/tickets/${ticketId}/validations`,
    validation,
    MAX_UPLOAD_ATTEMPT_COUNT,
  );
}

async function refundTicket(traveller: Traveller) {
  const ticketId = traveller.unusedTrips.at(-1);
  if (!ticketId) return buyTickets(traveller);
  traveller.unusedTrips = traveller.unusedTrips.filter((id) => id !== ticketId);
  await traveller.sendRequest(
    'POST',
    `/tickets/${ticketId}/refund`,
    undefined,
    traveller.maxAttemptCount,
  );
}

async function bookRide({ stack, random, records, sendRequest, maxAttemptCount }: Traveller) {
  const startAt = addMinutes(stack.clock.now(), 17);
  const offerRequest = {
    service: random.pickItem(MOBILITY_SERVICES),
    language: 'en',
    stationId: String(random.getInteger(1, 12)),
    startAt,
    endAt: addMinutes(startAt, 60),
    ...RIDE_ENDS,
  };
  const offers = (await sendRequest('POST', '/offers', offerRequest, MAX_READ_ATTEMPT_COUNT))?.body
    .offers;
  const offer = offers?.find(({ isAvailable }) => isAvailable);
  if (!offer) return;
  const response = await sendRequest(
    'POST',
    '/sessions',
    { offerToken: offer.token, hasDrivingLicence: true },
    maxAttemptCount,
  );
  if (response?.status === 201) records.sessionIds.push(response.body.id);
}

/** Picks up and returns the cars that are due, and sometimes cancels a booking. */
async function manageRides({ stack, random, sendRequest, maxAttemptCount }: Traveller) {
  const response = await sendRequest('GET', '/sessions', undefined, MAX_READ_ATTEMPT_COUNT);
  for (const { id, actions, startAt, cancellationFeeCents } of response?.body.sessions ?? []) {
    const sendAction = (action: string, body?: object) =>
      sendRequest('POST', `/sessions/${id}/${action}`, body, maxAttemptCount);
    if (actions.includes('return')) await sendAction('return');
    else if (actions.includes('pick_up') && new Date(startAt) <= stack.clock.now())
      await sendAction('pick-up');
    else if (actions.includes('cancel') && random.getBoolean(0.3))
      await sendAction('cancel', { acceptedFeeCents: cancellationFeeCents });
  }
}

const WEIGHTED_OPERATIONS = [
  [buyTickets, 30],
  [validateTicket, 32],
  [bookRide, 26],
  [manageRides, 8],
  [refundTicket, 3],
  [payBalance, 1],
].flatMap(([operation, weight]) => Array(weight).fill(operation));

export function runRandomOperation(traveller: Traveller): Promise<void> {
  return traveller.random.pickItem(WEIGHTED_OPERATIONS)(traveller);
}
