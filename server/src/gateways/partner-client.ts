// A client of TOMP-API 1.6: https://github.com/TOMP-WG/TOMP-API
import { noop } from 'es-toolkit';
import { parseJournalTotal } from './partner-amounts.ts';
import {
  hasPartnerStatus,
  PartnerError,
  type ClientOptions,
  type PartnerClient,
  type PartnerGateway,
  type PlanningQuery,
  type RideLocation,
} from './partner-gateway.ts';
import {
  parseBooking,
  parseBookingId,
  parseEtaMin,
  parsePlanning,
  parsePosition,
} from './partner-responses.ts';

interface PartnerSettings {
  baseUrl: string;
  apiKey: string;
  maasId: string;
  callbackUrl: string;
  callbackToken: string;
  currency: string;
}

/** Sends a POST when there is a `body`, and a GET otherwise. */
type RequestSender = <Result>(
  path: string,
  parseBody: (body: unknown, currency: string) => Result,
  body?: object,
) => Promise<Result>;

function createRequestSender(settings: PartnerSettings, options: ClientOptions): RequestSender {
  const signal = AbortSignal.timeout(options.timeoutMs);
  const headers = {
    api: 'TOMP',
    'api-version': '1.6.1',
    'maas-id': settings.maasId,
    'accept-language': options.language,
    'x-api-key': settings.apiKey,
  };
  return async (path, parseBody, body) => {
    const method = body ? 'POST' : 'GET';
    try {
      const response = await fetch(settings.baseUrl + path, {
        method,
        headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
        body: body && JSON.stringify(body),
        // fetch would forward X-API-Key to the target of a redirect.
        redirect: 'error',
        signal,
      });
      const text = await response.text();
      if (response.ok) return parseBody(text ? JSON.parse(text) : null, settings.currency);
      const { status } = response;
      throw new PartnerError(`TOMP ${method} ${path} returned status=${status}`, { status });
    } catch (error) {
      if (error instanceof PartnerError) throw error;
      throw new PartnerError(`TOMP ${method} ${path} returned no valid response`, { cause: error });
    }
  };
}

function toPlace({ lat, lon, label, stationId }: RideLocation): object {
  return { name: label || undefined, stationId, coordinates: { lat, lng: lon } };
}

function toPlanningRequest(query: PlanningQuery): object {
  return {
    from: toPlace(query.from),
    to: query.to ? toPlace(query.to) : undefined,
    departureTime: query.startAt,
    arrivalTime: query.endAt ?? undefined,
    nrOfTravelers: query.seatCount ?? 1,
    useAssets: query.assetId ? [query.assetId] : undefined,
  };
}

function getBookingPath(bookingId: string): string {
  return `/bookings/${encodeURIComponent(bookingId)}`;
}

function getLegPath(legId: string): string {
  return `/legs/${encodeURIComponent(legId)}`;
}

function convertNotFoundToNull(error: unknown): null {
  if (hasPartnerStatus(error, [404, 410])) return null;
  throw error;
}

function createClient(settings: PartnerSettings, options: ClientOptions): PartnerClient {
  const sendRequest = createRequestSender(settings, options);
  return {
    findOptions: (query) =>
      sendRequest('/planning/offers', parsePlanning, toPlanningRequest(query)),
    createBooking: (optionId, { id, hasDrivingLicence }) =>
      sendRequest('/bookings', parseBookingId, {
        id: optionId,
        customer: { id, licenseTypes: hasDrivingLicence ? [{ assetClass: 'CAR' }] : undefined },
        callbackUrl: settings.callbackUrl,
      }),
    commitBooking: (id) =>
      sendRequest(`${getBookingPath(id)}/events`, parseBooking, { operation: 'COMMIT' }),
    cancelBooking: (id, origin) =>
      sendRequest(`${getBookingPath(id)}/events`, parseBooking, { operation: 'CANCEL', origin }),
    getBooking: (id) => sendRequest(getBookingPath(id), parseBooking).catch(convertNotFoundToNull),
    sendLegEvent: (legId, event, time) =>
      sendRequest(`${getLegPath(legId)}/events`, noop, { time, event }),
    getPosition: (legId) => sendRequest(`${getLegPath(legId)}/progress`, parsePosition),
    getEtaMin: (id) => sendRequest(`${getBookingPath(id)}/notifications`, parseEtaMin),
    getJournalTotal: (id) =>
      sendRequest(`/payment/journal-entry?id=${encodeURIComponent(id)}`, parseJournalTotal),
  };
}

export function createPartnerGateway(settings: PartnerSettings): PartnerGateway {
  return {
    callbackToken: settings.callbackToken,
    createClient: (options) => createClient(settings, options),
  };
}
