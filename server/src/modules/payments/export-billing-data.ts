import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import { purchases, tickets, validations } from '../../db/schema/tickets.ts';
import { listCards } from '../payment-methods/cards.ts';
import { getBillingProfile } from './billing-account.ts';

// For a long history, PostgreSQL runs a plain join by scanning every user's rows. A lateral
// subquery with a limit or an order uses the index instead.

function exportTickets(queryable: Queryable, userId: string): Promise<object[]> {
  const purchase = queryable
    .select()
    .from(purchases)
    .where(eq(purchases.id, tickets.purchaseId))
    .limit(1)
    .as('purchase');
  return queryable
    .select({
      ...omit(getTableColumns(tickets), ['secret']),
      product: purchase.product,
      purchasedAt: purchase.createdAt,
    })
    .from(tickets)
    .crossJoinLateral(purchase)
    .where(eq(tickets.userId, userId))
    .orderBy(purchase.createdAt, tickets.id);
}

function exportValidations(queryable: Queryable, userId: string): Promise<object[]> {
  const ticketValidations = queryable
    .select()
    .from(validations)
    .where(eq(validations.ticketId, tickets.id))
    .orderBy(validations.validatedAt)
    .as('ticket_validations');
  return queryable
    .select({ ticketId: tickets.id, validatedAt: ticketValidations.validatedAt })
    .from(tickets)
    .crossJoinLateral(ticketValidations)
    .where(eq(tickets.userId, userId));
}

/** The billing part of the personal data export, without card tokens and ticket secrets. */
export async function exportBillingData(
  queryable: Queryable,
  userId: string,
): Promise<Record<string, unknown>> {
  const cards = await listCards(queryable, [userId]);
  const userPayments = await queryable.select().from(payments).where(eq(payments.userId, userId));
  return {
    ...(await getBillingProfile(queryable, userId)),
    paymentMethods: cards.map((card) => omit(card, ['token'])),
    payments: userPayments.map((payment) => omit(payment, ['cardToken'])),
    tickets: await exportTickets(queryable, userId),
    validations: await exportValidations(queryable, userId),
    statements: await queryable.select().from(statements).where(eq(statements.userId, userId)),
    statementLines: await queryable
      .select()
      .from(statementLines)
      .where(eq(statementLines.userId, userId)),
  };
}
