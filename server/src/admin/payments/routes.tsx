import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import { getBalance } from '../../modules/payments/billing-account.ts';
import { resolveFailedRefund } from '../../modules/payments/refunds.ts';
import { retryOverdueLines } from '../../modules/payments/retry-overdue.ts';
import { getPaymentReview } from '../../modules/payments/staff-review.ts';
import { recordAuditEntry } from '../../modules/staff/audit-log.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { ReviewPage } from './review-page.tsx';

const PATH = '/admin/payments';

const RETRY_WARNINGS = {
  declined: 'The card was declined again.',
  pending: 'The charge was sent, and the bank hasn’t answered yet.',
};

export function registerPaymentPages(app: ApiInstance, context: AppContext): void {
  const querystring = z.object({
    cursor: z.uuid().optional(),
    retry: z.enum(['declined', 'pending']).optional(),
  });
  const refundOptions = { schema: { params: z.object({ id: z.string().max(64) }) } };

  function recordAction(request: FastifyRequest, action: string, detail: string): Promise<void> {
    return recordAuditEntry(context, context.database, {
      staffEmail: getStaffMember(request).email,
      action,
      detail,
    });
  }

  async function redirectWithRetryOutcome(
    reply: FastifyReply,
    userId: string,
  ): Promise<FastifyReply> {
    const { isBlocked, isPaymentInProgress } = await getBalance(context.database, userId);
    if (!isBlocked) return redirectWithNotice(reply, PATH, 'The statement is paid.');
    return reply.redirect(`${PATH}?retry=${isPaymentInProgress ? 'pending' : 'declined'}`, 303);
  }

  app.get(PATH, { schema: { querystring } }, async (request, reply) => {
    const { cursor, retry } = request.query;
    return sendPage(
      reply,
      <ReviewPage
        review={await getPaymentReview(context, cursor)}
        warning={retry && RETRY_WARNINGS[retry]}
      />,
    );
  });

  app.post(
    `${PATH}/accounts/:userId/retry`,
    { schema: { params: z.object({ userId: z.uuid() }) } },
    async (request, reply) => {
      const { userId } = request.params;
      await recordAction(request, 'Retried a failed statement', `Traveller ${userId}`);
      await retryOverdueLines(context, userId);
      return redirectWithRetryOutcome(reply, userId);
    },
  );

  app.post(`${PATH}/refunds/:id/retry`, refundOptions, async (request, reply) => {
    await resolveFailedRefund(context, request.params.id, 'retried');
    await recordAction(request, 'Retried a refund', request.params.id);
    return redirectWithNotice(
      reply,
      PATH,
      'The refund is being sent again. It comes back here if it fails.',
    );
  });

  app.post(`${PATH}/refunds/:id/mark-paid`, refundOptions, async (request, reply) => {
    await resolveFailedRefund(context, request.params.id, 'paid_manually');
    await recordAction(request, 'Marked a refund as paid', request.params.id);
    return redirectWithNotice(reply, PATH, 'The refund is marked as paid.');
  });
}
