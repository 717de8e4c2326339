import { addHours, addMinutes, clamp, differenceInMinutes } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Region } from '@/shared/api';
import { ceilToMinute } from '@/shared/lib';

type CarLimits = Pick<
  Region['limits'],
  'carLeadTimeMin' | 'minCarDurationHours' | 'maxCarDurationHours'
>;

export interface BookingPeriod {
  startAt: Date;
  endAt: Date;
}

export interface PeriodError {
  /** The code with which the server refuses the same period. */
  code: 'car_start_too_soon' | 'car_duration_too_short' | 'car_duration_too_long';
  field: keyof BookingPeriod;
  /** A valid period close to the invalid one. */
  correction: BookingPeriod;
}

const DEFAULT_DURATION_HOURS = 3;
/** A suggested start stays valid for at least this long. */
const CHECKOUT_MARGIN_MIN = 3;
const START_STEP_MS = 15 * millisecondsInMinute;

function getSuggestedStart(now: Date, limits: CarLimits): Date {
  const earliestMs = addMinutes(now, limits.carLeadTimeMin + CHECKOUT_MARGIN_MIN).getTime();
  return new Date(Math.ceil(earliestMs / START_STEP_MS) * START_STEP_MS);
}

export function clampDuration({ startAt, endAt }: BookingPeriod, limits: CarLimits): BookingPeriod {
  const start = addHours(startAt, limits.minCarDurationHours);
  const end = addHours(startAt, limits.maxCarDurationHours);
  return { startAt, endAt: clamp(endAt, { start, end }) };
}

/** Keeps the duration. */
export function movePeriod(period: BookingPeriod, startAt: Date): BookingPeriod {
  return { startAt, endAt: addMinutes(startAt, differenceInMinutes(period.endAt, period.startAt)) };
}

export function findPeriodError(
  period: BookingPeriod,
  now: Date,
  limits: CarLimits,
): PeriodError | null {
  const clampedPeriod = clampDuration(period, limits);
  if (period.startAt < addMinutes(now, limits.carLeadTimeMin)) {
    const correction = movePeriod(clampedPeriod, getSuggestedStart(now, limits));
    return { code: 'car_start_too_soon', field: 'startAt', correction };
  }
  if (period.endAt < clampedPeriod.endAt)
    return { code: 'car_duration_too_short', field: 'endAt', correction: clampedPeriod };
  if (period.endAt > clampedPeriod.endAt)
    return { code: 'car_duration_too_long', field: 'endAt', correction: clampedPeriod };
  return null;
}

/** Returns a valid period, as close as possible to the requested one. */
export function getInitialPeriod(
  request: { startAt?: string; endAt?: string },
  now: Date,
  limits: CarLimits,
): BookingPeriod {
  const startAt = new Date(ceilToMinute(request.startAt ?? now));
  const endAt = new Date(ceilToMinute(request.endAt ?? addHours(startAt, DEFAULT_DURATION_HOURS)));
  const period = clampDuration({ startAt, endAt }, limits);
  const hasMargin = startAt >= addMinutes(now, limits.carLeadTimeMin + CHECKOUT_MARGIN_MIN);
  return hasMargin ? period : movePeriod(period, getSuggestedStart(now, limits));
}
