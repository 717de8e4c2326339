export { fetchOffers, findSelectedOffer, useOffers } from './model/offers';
export { useBookingHandlers } from './model/useBookingHandlers';
export { useRideLocations } from './model/useRideLocations';
export { useStationChoice } from './model/useStationChoice';
export { ActiveRideNotice } from './ui/ActiveRideNotice';
export { DateTimeSheet } from './ui/DateTimeSheet';
export { OfferResults } from './ui/OfferResults';
export { StationField } from './ui/StationField';
