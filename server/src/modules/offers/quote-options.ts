import type {
  MobilityService,
  PartnerBooking,
  PlanningQuery,
  RideLocation,
} from '../../gateways/partner-gateway.ts';
import type { Offer } from './schemas.ts';

interface QuotedOption extends Omit<Offer, 'token' | 'geometry'> {
  optionId: string;
}

export function hasDriver(service: MobilityService): boolean {
  return service === 'taxi' || service === 'carpool';
}

/** A partner may leave a location out, or return it without its name. */
export function mergeLocations(
  booking: PartnerBooking,
  known: Pick<PlanningQuery, 'from' | 'to'>,
): { from: RideLocation; to: RideLocation | null } {
  const to = booking.to ?? known.to;
  return {
    from: { ...booking.from, label: booking.from.label || known.from.label },
    to: to ? { ...to, label: to.label || (known.to?.label ?? '') } : null,
  };
}

/** Drops the options that have no price. */
export function quoteOptions(
  service: MobilityService,
  query: PlanningQuery,
  options: PartnerBooking[],
  now: Date,
): QuotedOption[] {
  const { seatCount = 1 } = query;
  return options.flatMap((option) => {
    if (!option.price) return [];
    const freeSeats = service === 'carpool' ? option.availableCount : null;
    return {
      id: option.vehicle?.id ?? option.assetTypeId,
      optionId: option.id,
      service,
      ...mergeLocations(option, query),
      startAt: option.startAt ?? query.startAt ?? now,
      endAt: option.endAt ?? query.endAt ?? null,
      vehicle: option.vehicle,
      seatCount,
      distanceMeters: option.distanceMeters,
      ...option.price,
      cancellationFeeCents: hasDriver(service) ? option.cancellationFeeCents : 0,
      isAvailable: !option.isReserved && (freeSeats ?? seatCount) >= seatCount,
      bookedUntil: option.isReserved ? option.reservedUntil : null,
      freeSeats,
      waitMin: option.waitMin,
    };
  });
}
