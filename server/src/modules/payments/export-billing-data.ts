import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { statementLines, statements } from '../../db/schema/statements.ts';
import { tickets, validations } from '../../db/schema/tickets.ts';
import { listCards } from '../payment-methods/cards.ts';
import { listTicketRecords } from '../tickets/ticket-records.ts';
import { getBillingProfile } from './billing-account.ts';

/** The billing part of the personal data export, without card tokens and ticket secrets. */
export async function exportBillingData(
  queryable: Queryable,
  userId: string,
): Promise<Record<string, unknown>> {
  const cards = await listCards(queryable, [userId]);
  const userPayments = await queryable.select().from(payments).where(eq(payments.userId, userId));
  const userTickets = await listTicketRecords(queryable, eq(tickets.userId, userId));
  return {
    ...(await getBillingProfile(queryable, userId)),
    paymentMethods: cards.map((card) => omit(card, ['token'])),
    payments: userPayments.map((payment) => omit(payment, ['cardToken'])),
    tickets: userTickets.map((ticket) => omit(ticket, ['secret'])),
    validations: await queryable
      .select({ ticketId: validations.ticketId, validatedAt: validations.validatedAt })
      .from(validations)
      .innerJoin(tickets, eq(tickets.id, validations.ticketId))
      .where(eq(tickets.userId, userId)),
    statements: await queryable.select().from(statements).where(eq(statements.userId, userId)),
    statementLines: await queryable
      .select()
      .from(statementLines)
      .where(eq(statementLines.userId, userId)),
  };
}
