import { randomUUID } from 'node:crypto';
import { addMilliseconds, min, subMonths } from 'date-fns';
import { eq } from 'drizzle-orm';
import { maxBy, upperFirst } from 'es-toolkit';
import { payments } from '../../src/db/schema/payments.ts';
import { users } from '../../src/db/schema/users.ts';
import { findOrCreateUser } from '../../src/modules/account/users.ts';
import type { AppContext } from '../../src/modules/context.ts';
import { saveFavourite } from '../../src/modules/favourites/favourites.ts';
import { setPostpaidConsent } from '../../src/modules/payment-methods/payment-methods.ts';
import { LIMITS } from '../../src/modules/region/limits.ts';
import { closeMonth } from '../../src/modules/statements/close-month.ts';
import { getCloseTime, getMonth, shiftMonth } from '../../src/modules/statements/months.ts';
import { releaseTickets, type UserDevice } from '../../src/modules/tickets/ticket-device.ts';
import { runQueuedJobs } from '../run-jobs.ts';
import type { TestCardName } from '../simulators/payments/test-cards.ts';
import type { DevelopmentStack } from '../start-stack.ts';
import { seedMonth, type MonthPlan } from './seed-month.ts';
import { addTestCard, buyProduct } from './traveller-actions.ts';

interface AccountPlan {
  email: string;
  displayName: string;
  cardName: TestCardName;
  /** Oldest first. The last entry is the running month. */
  months: MonthPlan['activityNames'][];
}

const REGULAR_ACCOUNT: AccountPlan = {
  email: 'camille@vialo.test',
  displayName: 'Camille Martin',
  cardName: 'succeeds',
  months: [
    ['shortBikeRide', 'returnTrip', 'dayPass'],
    ['returnTrip', 'taxiRide', 'dayPass', 'longBikeRide'],
    ['cappedDay', 'taxiRide', 'carRental', 'longBikeRide'],
    ['shortBikeRide', 'returnTrip', 'cappedDay', 'taxiRide', 'carRental'],
  ],
};

const DECLINED_ACCOUNT: AccountPlan = {
  email: 'declined@vialo.test',
  displayName: 'Noé Bernard',
  cardName: 'declines',
  months: [['returnTrip', 'taxiRide', 'longBikeRide'], []],
};

/** Sets the clock back, for the simulators too, and restores it afterwards. */
async function seedAccount(stack: DevelopmentStack, plan: AccountPlan): Promise<UserDevice> {
  const { context, clock } = stack;
  const { timeZone } = context.region;
  const endTime = clock.now();
  const startMs = performance.now();
  clock.set(subMonths(endTime, plan.months.length));
  const { email, displayName } = plan;
  const { user } = await findOrCreateUser(context.database, { email, displayName }, clock.now());
  const device = { userId: user.id, deviceId: randomUUID() };
  await addTestCard(stack, user.id, plan.cardName);
  await setPostpaidConsent(context, user.id, true);

  for (const [index, activityNames] of plan.months.entries()) {
    const monthOffset = index + 1 - plan.months.length;
    const month = shiftMonth(getMonth(endTime, timeZone), monthOffset);
    await seedMonth(stack, device, { month, activityNames, endTime });
    if (monthOffset === 0) break;
    clock.set(min([getCloseTime(month, timeZone), endTime]));
    await closeMonth(context, month);
    await runQueuedJobs(context);
  }
  clock.set(addMilliseconds(endTime, performance.now() - startMs));
  return device;
}

async function seedFavourites(context: AppContext, userId: string): Promise<void> {
  const { stations, lines } = context.region.timetable;
  const station = maxBy(stations, ({ lineIndexes }) => lineIndexes.length);
  const line = lines.find(({ mode }) => mode === 'tram') ?? lines[0];
  if (!station || !line) return;
  const label = station.name.slice(0, LIMITS.maxFavouriteLabelLength);
  await saveFavourite(context, userId, { kind: 'stop', refId: station.id, label });
  await saveFavourite(context, userId, {
    kind: 'line',
    refId: line.id,
    label: `${upperFirst(line.mode)} ${line.shortName}`,
    notify: true,
  });
}

/** The simulator's state is in memory. Without this, charges of an earlier run cannot be refunded. */
async function restoreSimulatedCharges({ context, simulators }: DevelopmentStack): Promise<void> {
  const { currency } = context.region;
  const charges = await context.database
    .select()
    .from(payments)
    .where(eq(payments.state, 'succeeded'));
  for (const { id, userId: customerId, amountCents } of charges) {
    simulators.payments.store.payments.set(id, {
      id,
      customerId,
      amountCents,
      currency,
      status: 'succeeded',
      refundedCents: 0,
    });
  }
}

export async function seedAccounts(stack: DevelopmentStack): Promise<void> {
  const { context } = stack;
  const isSeeded = (await context.database.$count(users)) > 0;
  if (isSeeded) return restoreSimulatedCharges(stack);

  const device = await seedAccount(stack, REGULAR_ACCOUNT);
  await buyProduct(context, device, '10 trips');
  await buyProduct(context, device, 'Single · 1 hour', 2);
  await releaseTickets(context, device);
  await seedFavourites(context, device.userId);
  await seedAccount(stack, DECLINED_ACCOUNT);
}
