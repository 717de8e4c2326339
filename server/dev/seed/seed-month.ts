import { randomUUID } from 'node:crypto';
import { addHours, parseISO, set } from 'date-fns';
import { tz } from '@date-fns/tz';
import { uploadValidation } from '../../src/modules/tickets/record-validation.ts';
import type { UserDevice } from '../../src/modules/tickets/ticket-device.ts';
import type { DevelopmentStack } from '../start-stack.ts';
import { seedRide, type RidePlan } from './seed-ride.ts';
import { buyProduct } from './traveller-actions.ts';

interface Activity {
  dayOfMonth: number;
  hour: number;
  run: (stack: DevelopmentStack, device: UserDevice) => Promise<unknown>;
}

const MAX_ACTIVITY_HOURS = 12;

function createTransitDay(dayOfMonth: number, productName: string, quantity: number): Activity {
  return {
    dayOfMonth,
    hour: 8,
    async run({ context, clock }, device) {
      for (const ticket of await buyProduct(context, device, productName, quantity)) {
        const validatedAt = clock.now();
        await uploadValidation(context, device, ticket.id, { id: randomUUID(), validatedAt });
        clock.set(addHours(validatedAt, 3));
      }
    },
  };
}

function createRide(dayOfMonth: number, plan: RidePlan): Activity {
  return { dayOfMonth, hour: 18, run: (stack, { userId }) => seedRide(stack, userId, plan) };
}

const ACTIVITIES = {
  shortBikeRide: createRide(2, { service: 'bike', durationMin: 14 }),
  returnTrip: createTransitDay(4, 'Single · 1 hour', 2),
  cappedDay: createTransitDay(9, 'Single · 1 hour', 4),
  taxiRide: createRide(13, { service: 'taxi', durationMin: 12 }),
  dayPass: createTransitDay(17, 'Day pass', 1),
  carRental: createRide(21, { service: 'car', durationMin: 180 }),
  longBikeRide: createRide(25, { service: 'bike', durationMin: 42 }),
};

export interface MonthPlan {
  month: string;
  activityNames: (keyof typeof ACTIVITIES)[];
  /** Activities that would end after this time are skipped. */
  endTime: Date;
}

export async function seedMonth(
  stack: DevelopmentStack,
  device: UserDevice,
  plan: MonthPlan,
): Promise<void> {
  for (const name of plan.activityNames) {
    const { dayOfMonth, hour, run } = ACTIVITIES[name];
    const startTime = set(parseISO(plan.month, { in: tz(stack.context.region.timeZone) }), {
      date: dayOfMonth,
      hours: hour,
      minutes: 20,
    });
    if (addHours(startTime, MAX_ACTIVITY_HOURS) > plan.endTime) continue;
    stack.clock.set(startTime);
    await run(stack, device);
  }
}
