import type { Region } from '@/shared/api';

export const TEST_NOW = new Date('2027-03-16T08:41:00+01:00');

export const testRegion: Region = {
  name: 'Nantes',
  timeZone: 'Europe/Paris',
  currency: 'EUR',
  center: { lat: 47.2143, lon: -1.5559 },
  bounds: { south: 46.9, west: -2.1, north: 47.5, east: -1.1 },
  attributions: [],
  services: ['bike', 'car', 'taxi', 'carpool'],
  mapCredit: '© OpenStreetMap contributors',
  lastServiceDate: '2027-06-30',
  limits: {
    minWalkMin: 5,
    maxWalkMin: 30,
    liveDataMaxAgeMin: 5,
    maxFavouriteLabelLength: 40,
    maxTicketQuantity: 10,
    carLeadTimeMin: 15,
    minCarDurationHours: 1,
    maxCarDurationHours: 72,
    maxCarpoolSeatCount: 4,
    maxReportMessageLength: 1000,
    creditLimitCents: 15_000,
  },
};
