import { and, eq, max } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import { revokedTicketDevices, ticketDevices } from '../../db/schema/tickets.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { getMonth } from '../statements/months.ts';
import { countUsableTickets } from './ticket-records.ts';

export const MONTHLY_MOVE_LIMIT = 3;

type DeviceBinding = typeof ticketDevices.$inferSelect;

export interface UserDevice {
  userId: string;
  deviceId: string;
}

export async function getDeviceBinding(
  queryable: Queryable,
  userId: string,
): Promise<DeviceBinding> {
  const [binding] = await queryable
    .select()
    .from(ticketDevices)
    .where(eq(ticketDevices.userId, userId));
  return binding ?? { userId, deviceId: null, seedVersion: 0, moveMonth: null, moveCount: 0 };
}

export function getMoveCount(context: AppContext, binding: DeviceBinding): number {
  const month = getMonth(context.clock.now(), context.region.timeZone);
  return binding.moveMonth === month ? binding.moveCount : 0;
}

export function createOtherDeviceError(): ApiError {
  return new ApiError(409, 'tickets_on_other_device', 'Another device holds the tickets');
}

/** Revokes the bound device, if any, and rotates the seeds that it received. */
async function replaceDevice(
  transaction: Transaction,
  binding: DeviceBinding,
  nextDeviceId: string | null,
  now: Date,
): Promise<void> {
  const { userId, deviceId, seedVersion } = binding;
  if (deviceId)
    await transaction
      .insert(revokedTicketDevices)
      .values({ userId, deviceId, seedVersion, revokedAt: now });
  const next = {
    ...binding,
    deviceId: nextDeviceId,
    seedVersion: deviceId ? seedVersion + 1 : seedVersion,
  };
  await transaction
    .insert(ticketDevices)
    .values(next)
    .onConflictDoUpdate({ target: ticketDevices.userId, set: next });
}

/**
 * Binds `device` without counting a move, which is possible unless another device holds a usable
 * ticket. Returns whether `device` is now bound. The account must be locked.
 */
export async function tryBindDevice(
  transaction: Transaction,
  device: UserDevice,
  now: Date,
): Promise<boolean> {
  const binding = await getDeviceBinding(transaction, device.userId);
  if (binding.deviceId === device.deviceId) return true;
  if (binding.deviceId && (await countUsableTickets(transaction, device.userId, now)) > 0)
    return false;
  await replaceDevice(transaction, binding, device.deviceId, now);
  return true;
}

export async function moveTickets(context: AppContext, device: UserDevice): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, device.userId);
    const now = context.clock.now();
    if (await tryBindDevice(transaction, device, now)) return;

    const binding = await getDeviceBinding(transaction, device.userId);
    const moveCount = getMoveCount(context, binding) + 1;
    if (moveCount > MONTHLY_MOVE_LIMIT) {
      const detail = `The limit of ${MONTHLY_MOVE_LIMIT} moves per month is reached`;
      throw new ApiError(409, 'move_limit_reached', detail, { limit: MONTHLY_MOVE_LIMIT });
    }
    const moveMonth = getMonth(now, context.region.timeZone);
    await replaceDevice(transaction, { ...binding, moveMonth, moveCount }, device.deviceId, now);
  });
}

/** Lets the next device take the tickets without a move. Does nothing for an unbound device. */
export async function releaseTickets(context: AppContext, device: UserDevice): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, device.userId);
    const binding = await getDeviceBinding(transaction, device.userId);
    if (binding.deviceId === device.deviceId)
      await replaceDevice(transaction, binding, null, context.clock.now());
  });
}

/** Returns when `device` last lost the tickets, or null if it never has. */
export async function findRevocationTime(
  queryable: Queryable,
  device: UserDevice,
): Promise<Date | null> {
  const { userId, deviceId, revokedAt } = revokedTicketDevices;
  const [row] = await queryable
    .select({ revokedAt: max(revokedAt) })
    .from(revokedTicketDevices)
    .where(and(eq(userId, device.userId), eq(deviceId, device.deviceId)));
  return row?.revokedAt ?? null;
}

export async function resetMoveCount(queryable: Queryable, userId: string): Promise<void> {
  await queryable
    .update(ticketDevices)
    .set({ moveCount: 0 })
    .where(eq(ticketDevices.userId, userId));
}
