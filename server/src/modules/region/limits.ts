/** Product limits. The server enforces them, and the app reads them from `GET /region`. */
export const LIMITS = {
  minWalkMin: 5,
  maxWalkMin: 30,
  liveDataMaxAgeMin: 5,
  maxFavouriteLabelLength: 40,
  maxTicketQuantity: 10,
  carLeadTimeMin: 15,
  minCarDurationHours: 1,
  maxCarDurationHours: 72,
};
