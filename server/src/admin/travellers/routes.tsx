import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../db/schema/users.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import { ApiError } from '../../http/problem.ts';
import { emailSchema } from '../../modules/auth/email-address.ts';
import type { AppContext } from '../../modules/context.ts';
import { listPaymentMethods } from '../../modules/payment-methods/payment-methods.ts';
import { getBillingSummary } from '../../modules/payments/billing-summary.ts';
import { recordAuditEntry } from '../../modules/staff/audit-log.ts';
import { listHistory } from '../../modules/statements/history.ts';
import {
  loadStatementDocument,
  sendStatementPdf,
} from '../../modules/statements/statement-document.ts';
import { listStatementSummaries } from '../../modules/statements/statement-list.ts';
import {
  getDeviceBinding,
  getMoveCount,
  resetMoveCount,
} from '../../modules/tickets/ticket-device.ts';
import { countUsableTickets } from '../../modules/tickets/ticket-records.ts';
import { parseForm } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { SearchPage } from './search-page.tsx';
import { TravellerPage, type TravellerPageProps } from './traveller-page.tsx';

const PATH = '/admin/travellers';
const LATEST_LINE_COUNT = 20;

async function loadTraveller(context: AppContext, userId: string): Promise<TravellerPageProps> {
  const { database, clock } = context;
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError(404, 'user_not_found', `No user has id="${userId}"`);
  return {
    user,
    ...(await listPaymentMethods(context, userId)),
    ...(await listHistory(database, userId, { limit: LATEST_LINE_COUNT })),
    billing: await getBillingSummary(context, userId),
    statements: await listStatementSummaries(database, userId),
    usableTicketCount: await countUsableTickets(database, userId, clock.now()),
    moveCount: getMoveCount(context, await getDeviceBinding(database, userId)),
  };
}

export function registerTravellerPages(app: ApiInstance, context: AppContext): void {
  const params = z.object({ userId: z.uuid() });

  app.get(PATH, (_request, reply) => sendPage(reply, <SearchPage />));

  app.post(PATH, async (request, reply) => {
    const { data, form } = parseForm(z.object({ email: emailSchema }), request.body);
    if (!data) return sendPage(reply, <SearchPage form={form} />, 422);
    const [user] = await context.database.select().from(users).where(eq(users.email, data.email));
    if (user) return reply.redirect(`${PATH}/${user.id}`, 303);
    return sendPage(
      reply,
      <SearchPage form={{ ...form, errors: { email: 'No account has this address.' } }} />,
      422,
    );
  });

  app.get(`${PATH}/:userId`, { schema: { params } }, async (request, reply) =>
    sendPage(reply, <TravellerPage {...await loadTraveller(context, request.params.userId)} />),
  );

  app.get(
    `${PATH}/:userId/statements/:id`,
    { schema: { params: params.extend({ id: z.uuid() }) } },
    async (request, reply) =>
      sendStatementPdf(reply, await loadStatementDocument(context, request.params)),
  );

  app.post(`${PATH}/:userId/reset-moves`, { schema: { params } }, async (request, reply) => {
    const { userId } = request.params;
    await context.database.transaction(async (transaction) => {
      await resetMoveCount(transaction, userId);
      await recordAuditEntry(context, transaction, {
        staffEmail: getStaffMember(request).email,
        action: 'Reset ticket moves',
        detail: `Traveller ${userId}`,
      });
    });
    return redirectWithNotice(
      reply,
      `${PATH}/${userId}`,
      'The traveller can move their tickets again.',
    );
  });
}
