import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/client.ts';
import { products } from '../../db/schema/fares.ts';
import type { LocalizedText } from '../../db/schema/users.ts';
import { fareCapDays, purchases, tickets, validations } from '../../db/schema/tickets.ts';
import type { AppContext } from '../context.ts';
import { findDayPass, getCountedValueCents, type ValidatedTrip } from '../fares/fare-cap.ts';
import { includesCoverage, type Product } from '../fares/fare-table.ts';
import { creditLine } from '../payments/credit-line.ts';
import type { TicketRecord } from './ticket-records.ts';

type FareCapDay = typeof fareCapDays.$inferSelect;

const DATE_FORMAT = 'yyyy-MM-dd';

function describeCap(localTime: TZDate): { description: LocalizedText; note: LocalizedText } {
  return {
    description: { en: 'Best price', fr: 'Meilleur prix' },
    note: {
      en: `Capped at the day pass on ${format(localTime, 'd MMM')}`,
      fr: `Plafonné au pass journée le ${format(localTime, 'd MMM', { locale: fr })}`,
    },
  };
}

/** A day that has begun keeps its day pass, even if staff have since withdrawn or replaced it. */
async function findCappingPass(
  context: AppContext,
  transaction: Transaction,
  { userId, product }: TicketRecord,
  date: string,
): Promise<Product | undefined> {
  const passesInUse = await transaction
    .select(getTableColumns(products))
    .from(fareCapDays)
    .innerJoin(products, eq(products.id, fareCapDays.dayPassId))
    .where(and(eq(fareCapDays.userId, userId), eq(fareCapDays.date, date)));
  const passOnSale = findDayPass(context.fares.getTable().products, product);
  // A pass for a wider network must not capture the trips that a narrower one caps.
  const candidates = passesInUse.filter(
    (pass) => !passOnSale || includesCoverage(passOnSale, pass),
  );
  return findDayPass(candidates, product) ?? passOnSale;
}

/** The day keeps the cap of its first validation, even if the day pass price changes later. */
async function getOrCreateDay(
  transaction: Transaction,
  userId: string,
  date: string,
  dayPass: Product,
): Promise<FareCapDay> {
  const rows = await transaction
    .insert(fareCapDays)
    .values({
      userId,
      date,
      dayPassId: dayPass.id,
      networkName: dayPass.networkName,
      capCents: dayPass.priceCents,
    })
    .onConflictDoUpdate({
      target: [fareCapDays.userId, fareCapDays.date, fareCapDays.dayPassId],
      set: { networkName: dayPass.networkName },
    })
    .returning();
  return getOnlyRow(rows);
}

async function listDayTrips(transaction: Transaction, dayId: string): Promise<ValidatedTrip[]> {
  const rows = await transaction
    .select({
      validatedAt: validations.validatedAt,
      expiresAt: validations.expiresAt,
      product: purchases.product,
    })
    .from(validations)
    .innerJoin(tickets, eq(tickets.id, validations.ticketId))
    .innerJoin(purchases, eq(purchases.id, tickets.purchaseId))
    .where(eq(validations.fareCapDayId, dayId));
  return rows.map(({ product, ...period }) => ({
    ...period,
    valueCents: product.priceCents / product.trips,
  }));
}

/** Adds a new validation to its local day, and credits what that day now costs above the cap. */
export async function applyFareCap(
  context: AppContext,
  transaction: Transaction,
  ticket: TicketRecord,
  validation: { id: string; validatedAt: Date },
): Promise<void> {
  const localTime = new TZDate(validation.validatedAt, context.region.timeZone);
  const date = format(localTime, DATE_FORMAT);
  const dayPass = await findCappingPass(context, transaction, ticket, date);
  if (!dayPass) return;
  const day = await getOrCreateDay(transaction, ticket.userId, date, dayPass);
  await transaction
    .update(validations)
    .set({ fareCapDayId: day.id })
    .where(eq(validations.id, validation.id));

  const countedCents = getCountedValueCents(await listDayTrips(transaction, day.id));
  // One trip raises `countedCents` by at most its own value, so its own line covers the credit.
  const credit = await creditLine(context, transaction, {
    lineId: ticket.lineId,
    sourceId: validation.id,
    kind: 'fare_cap',
    amountCents: countedCents - day.capCents - day.creditedCents,
    ...describeCap(localTime),
  });
  const creditedCents = day.creditedCents - (credit?.amountCents ?? 0);
  await transaction
    .update(fareCapDays)
    .set({ countedCents, creditedCents })
    .where(eq(fareCapDays.id, day.id));
}

export function listFareCapProgress(context: AppContext, userId: string): Promise<FareCapDay[]> {
  const today = format(new TZDate(context.clock.now(), context.region.timeZone), DATE_FORMAT);
  return context.database
    .select()
    .from(fareCapDays)
    .where(and(eq(fareCapDays.userId, userId), eq(fareCapDays.date, today)))
    .orderBy(fareCapDays.dayPassId);
}
