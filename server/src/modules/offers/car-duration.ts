import { addHours } from 'date-fns/addHours';
import { ApiError } from '../../http/problem.ts';
import { LIMITS } from '../region/limits.ts';

const { minCarDurationHours, maxCarDurationHours } = LIMITS;

export function assertCarDuration(startAt: Date, endAt: Date | null): void {
  if (!endAt || endAt < addHours(startAt, minCarDurationHours)) {
    const detail = `endAt must be at least ${minCarDurationHours} h after startAt`;
    throw new ApiError(422, 'car_duration_too_short', detail, { minCarDurationHours });
  }
  if (endAt > addHours(startAt, maxCarDurationHours)) {
    const detail = `endAt must be at most ${maxCarDurationHours} h after startAt`;
    throw new ApiError(422, 'car_duration_too_long', detail, { maxCarDurationHours });
  }
}
