import type { JourneyLocation, Offer } from '../../api/generated/endpoints.schemas';

export interface VehicleStation {
  id: string;
  name: string;
  lat: number;
  lon: number;
}

/** A missing `from` is the device's position, and a missing `departAt` is now. */
interface RideRequest {
  from?: JourneyLocation;
  to?: JourneyLocation;
  departAt?: string;
}

export type MobilityRoutes = {
  /** `station` defaults to the nearest one. */
  BikeUnlock: { station?: VehicleStation } | undefined;
  BikeCheckout: { offer: Offer };
  CarBooking: { station?: VehicleStation; startAt?: string; endAt?: string } | undefined;
  TaxiOrder: RideRequest | undefined;
  CarpoolBooking: (RideRequest & { offerId?: string }) | undefined;
  MobilitySession: { sessionId: string };
};
