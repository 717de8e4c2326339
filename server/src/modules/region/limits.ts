import { LIVE_DATA_MAX_AGE_MIN } from '../../realtime/max-age.ts';

/** Product limits. The server enforces them, and the app reads them from `GET /region`. */
export const LIMITS = {
  minWalkMin: 5,
  maxWalkMin: 30,
  liveDataMaxAgeMin: LIVE_DATA_MAX_AGE_MIN,
  maxFavouriteLabelLength: 40,
  maxTicketQuantity: 10,
  carLeadTimeMin: 15,
  minCarDurationHours: 1,
  maxCarDurationHours: 72,
  maxCarpoolSeatCount: 4,
  maxReportMessageLength: 1000,
};
