import type { Clock } from '../../../src/clock.ts';
import type { BookingState } from '../../../src/gateways/partner-gateway.ts';
import type { Tariff } from '../../../src/modules/fares/fare-table.ts';
import type { Region } from '../../../src/region/region.ts';
import type { LatLon } from '../../../src/routing/geo.ts';
import type { StreetPath } from '../../../src/routing/streets/street-path.ts';
import { TARIFFS } from '../../seed/seed-fares.ts';
import type { InventoryStation } from '../gbfs/vehicle-inventory.ts';
import type { Scenario } from '../simulator.ts';
import type { Booking, BookingStore, Option, Place } from './booking-store.ts';

export type CallbackName =
  'COMMIT' | 'DENY' | 'CANCEL' | 'ASSIGN_ASSET' | 'SET_IN_USE' | 'FINISH' | 'ETA';

export interface PlanningRequest {
  from: Place;
  to?: Place;
  departureTime?: Date;
  arrivalTime?: Date;
  nrOfTravelers: number;
  useAssets?: string[];
}

/** Something that happens at the partner. It is a console scenario, and may also run on a timer. */
export interface Step extends Omit<Scenario, 'run'> {
  /** The state of the bookings that it applies to. */
  state: BookingState;
  automaticDelaySeconds?: number;
  callbacks: CallbackName[];
  run(booking: Booking, values: Record<string, string>): void;
}

/** What distinguishes one simulated partner. A refusal is an `ApiError` with its HTTP status. */
export interface Operator {
  assetClass: 'BICYCLE' | 'CAR' | 'TAXI';
  committedState: BookingState;
  findOptions(request: PlanningRequest): Option[];
  isAvailable(option: Option): boolean;
  legEventHandlers?: Record<string, (booking: Booking, time: Date) => void>;
  getProgress?(booking: Booking): { position: LatLon; remainingMin: number } | undefined;
  steps: Step[];
}

export interface OperatorSetup {
  clock: Clock;
  region: Region;
  store: BookingStore;
  findDrivingPath: (from: LatLon, to: LatLon) => StreetPath | null;
  isAutomatic: () => boolean;
}

/** The partners charge the tariffs that the API is seeded with, so estimates match fares. */
export function getSeededTariff(service: Tariff['service']): Tariff {
  const tariff = TARIFFS.find((candidate) => candidate.service === service);
  if (!tariff) throw new Error(`No seeded tariff has service="${service}"`);
  return tariff;
}

export function toStationPlace({ id, name, lat, lon }: InventoryStation): Place {
  return { stationId: id, name, lat, lon };
}

export function getAssetId({ asset }: Option): string {
  if (!asset) throw new Error('The booking has no asset');
  return asset.id;
}
