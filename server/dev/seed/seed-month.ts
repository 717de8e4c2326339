import { randomUUID } from 'node:crypto';
import { addHours, parseISO, set } from 'date-fns';
import { tz } from '@date-fns/tz';
import type { AppContext } from '../../src/modules/context.ts';
import { billSession } from '../../src/modules/payments/bill-session.ts';
import { uploadValidation } from '../../src/modules/tickets/record-validation.ts';
import type { UserDevice } from '../../src/modules/tickets/ticket-device.ts';
import type { AdjustableClock } from '../adjustable-clock.ts';
import { buyProduct } from './traveller-actions.ts';

export type SeedContext = AppContext & { clock: AdjustableClock };

interface Activity {
  dayOfMonth: number;
  hour: number;
  run: (context: SeedContext, device: UserDevice) => Promise<unknown>;
}

type Ride = Pick<
  Parameters<typeof billSession>[2],
  'service' | 'amountCents' | 'description' | 'note'
>;

const MAX_ACTIVITY_HOURS = 12;

function createTransitDay(dayOfMonth: number, productName: string, quantity: number): Activity {
  return {
    dayOfMonth,
    hour: 8,
    async run(context, device) {
      for (const ticket of await buyProduct(context, device, productName, quantity)) {
        const validatedAt = context.clock.now();
        await uploadValidation(context, device, ticket.id, { id: randomUUID(), validatedAt });
        context.clock.set(addHours(validatedAt, 3));
      }
    },
  };
}

function createRide(dayOfMonth: number, ride: Ride): Activity {
  return {
    dayOfMonth,
    hour: 18,
    run: (context, { userId }) =>
      context.database.transaction((transaction) =>
        billSession(context, transaction, {
          ...ride,
          userId,
          sessionId: randomUUID(),
          kind: 'fare',
          paymentMethodId: null,
        }),
      ),
  };
}

const ACTIVITIES = {
  shortBikeRide: createRide(2, {
    service: 'bike',
    amountCents: 100,
    description: { en: 'Bike · 14 min', fr: 'Vélo · 14 min' },
  }),
  returnTrip: createTransitDay(4, 'Single · 1 hour', 2),
  cappedDay: createTransitDay(9, 'Single · 1 hour', 4),
  taxiRide: createRide(13, {
    service: 'taxi',
    amountCents: 1460,
    description: { en: 'Taxi to the station', fr: 'Taxi vers la gare' },
    note: { en: '5.2 km', fr: '5,2 km' },
  }),
  dayPass: createTransitDay(17, 'Day pass', 1),
  carRental: createRide(21, {
    service: 'car',
    amountCents: 1350,
    description: { en: 'Renault Zoe · 3 h', fr: 'Renault Zoe · 3 h' },
  }),
  longBikeRide: createRide(25, {
    service: 'bike',
    amountCents: 200,
    description: { en: 'Bike · 42 min', fr: 'Vélo · 42 min' },
  }),
};

export interface MonthPlan {
  month: string;
  activityNames: (keyof typeof ACTIVITIES)[];
  /** Activities that would end after this time are skipped. */
  endTime: Date;
}

export async function seedMonth(
  context: SeedContext,
  device: UserDevice,
  plan: MonthPlan,
): Promise<void> {
  for (const name of plan.activityNames) {
    const { dayOfMonth, hour, run } = ACTIVITIES[name];
    const startTime = set(parseISO(plan.month, { in: tz(context.region.timeZone) }), {
      date: dayOfMonth,
      hours: hour,
      minutes: 20,
    });
    if (addHours(startTime, MAX_ACTIVITY_HOURS) > plan.endTime) continue;
    context.clock.set(startTime);
    await run(context, device);
  }
}
