import { Readable } from 'node:stream';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import { recordAuditEntry } from '../../modules/staff/audit-log.ts';
import { enqueueMonthClose, hasMonthEnded } from '../../modules/statements/close-month.ts';
import { generateLinesCsv, generateStatementsCsv } from '../../modules/statements/month-csv.ts';
import { getMonthTotals } from '../../modules/statements/month-report.ts';
import { getMonth, shiftMonth } from '../../modules/statements/months.ts';
import { monthSchema } from '../../modules/statements/schemas.ts';
import { sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { MonthPage } from './month-page.tsx';

const CSV_GENERATORS = { statements: generateStatementsCsv, lines: generateLinesCsv };

export function registerStatementPages(app: ApiInstance, context: AppContext): void {
  const params = z.object({ month: monthSchema });
  const querystring = z.object({ closing: z.stringbool().default(false) });

  app.get('/admin/statements', (_request, reply) => {
    const previousMonth = shiftMonth(getMonth(context.clock.now(), context.region.timeZone), -1);
    return reply.redirect(`/admin/statements/${previousMonth}`);
  });

  app.get(
    '/admin/statements/:month',
    { schema: { params, querystring } },
    async (request, reply) => {
      const { month } = request.params;
      const totals = await getMonthTotals(context.database, month);
      return sendPage(
        reply,
        <MonthPage
          month={month}
          totals={totals}
          hasEnded={hasMonthEnded(context, month)}
          isCloseRequested={request.query.closing}
        />,
      );
    },
  );

  app.post('/admin/statements/:month/close', { schema: { params } }, async (request, reply) => {
    const { month } = request.params;
    await context.database.transaction(async (transaction) => {
      await enqueueMonthClose(context, transaction, month);
      await recordAuditEntry(context, transaction, {
        staffEmail: getStaffMember(request).email,
        action: 'Closed a month',
        detail: month,
      });
    });
    return reply.redirect(`/admin/statements/${month}?closing=true`, 303);
  });

  for (const [name, generateCsv] of Object.entries(CSV_GENERATORS)) {
    app.get(
      `/admin/statements/:month/${name}.csv`,
      { schema: { params } },
      async (request, reply) => {
        const { month } = request.params;
        const filename = `vialo-${name}-${month}.csv`;
        await recordAuditEntry(context, context.database, {
          staffEmail: getStaffMember(request).email,
          action: 'Exported a month',
          detail: filename,
        });
        return reply
          .type('text/csv; charset=utf-8')
          .headers({
            'content-disposition': `attachment; filename="${filename}"`,
            'cache-control': 'no-store',
          })
          .send(Readable.from(generateCsv(context.database, month), { objectMode: false }));
      },
    );
  }
}
