import type {
  Departure,
  Disruption,
  Favourite,
  FavouriteCard,
  LineSummary,
  StopDetail,
} from '@/shared/api';

export const tramLine: LineSummary = {
  id: 'naolib:1',
  shortName: '1',
  longName: 'François Mitterrand – Beaujoire',
  mode: 'tram',
  color: '#007A45',
};

export const commerceStop: StopDetail = {
  id: 'naolib:COMM',
  name: 'Commerce',
  aliases: [],
  lat: 47.2137,
  lon: -1.5564,
  modes: ['tram'],
  accessibility: 'accessible',
  lines: [{ ...tramLine, directions: ['Beaujoire', 'François Mitterrand'] }],
};

export function buildStopFavourite(overrides: Partial<Favourite> = {}): Favourite {
  const { id, name, lat, lon } = commerceStop;
  return {
    id: 'stop-favourite',
    kind: 'stop',
    refId: id,
    label: name,
    notify: false,
    lineFilters: [],
    from: null,
    to: { lat, lon, label: name },
    lines: [tramLine],
    isAvailable: true,
    createdAt: '2027-03-01T09:00:00+01:00',
    ...overrides,
  };
}

export function buildLineFavourite(overrides: Partial<Favourite> = {}): Favourite {
  return buildStopFavourite({
    id: 'line-favourite',
    kind: 'line',
    refId: tramLine.id,
    label: 'Tram 1',
    to: null,
    ...overrides,
  });
}

function buildLiveDeparture(direction: string, time: string): Departure {
  const instant = `2027-03-16T${time}+01:00`;
  return {
    id: direction,
    stopId: commerceStop.id,
    stopName: commerceStop.name,
    tripId: direction,
    serviceDate: '2027-03-16',
    tripShortName: null,
    line: tramLine.shortName,
    lineId: tramLine.id,
    mode: tramLine.mode,
    color: tramLine.color,
    direction,
    origin: 'Jamet',
    scheduledAt: instant,
    expectedAt: instant,
    platform: null,
    isPlatformChanged: false,
    isRealtime: true,
    isCancelled: false,
    accessibility: 'accessible',
  };
}

export function buildStopCard(overrides: Partial<FavouriteCard> = {}): FavouriteCard {
  return {
    favouriteId: 'stop-favourite',
    status: 'ready',
    stop: commerceStop,
    departures: [
      buildLiveDeparture('Beaujoire', '08:46:45'),
      buildLiveDeparture('François Mitterrand', '08:58:45'),
    ],
    journeys: [],
    ...overrides,
  };
}

export function buildDisruption(overrides: Partial<Disruption> = {}): Disruption {
  return {
    id: 'track-works',
    lineIds: [tramLine.id],
    stopIds: [],
    lines: [tramLine],
    stops: [],
    severity: 'warning',
    title: 'Track works at Bouffay',
    body: 'Replacement buses run every 10 minutes.',
    startAt: '2027-03-16T06:00:00+01:00',
    endAt: '2027-03-16T11:00:00+01:00',
    ...overrides,
  };
}
