import { z } from 'zod';
import { reports } from '../../db/schema/reports.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import {
  countOpenReports,
  getReport,
  listReportQueue,
} from '../../modules/reports/report-records.ts';
import {
  getMaxAmountCents,
  resolveReport,
  type Resolution,
} from '../../modules/reports/resolve-report.ts';
import { historyQuerySchema } from '../../modules/statements/schemas.ts';
import { allowBlank, createRequiredTextSchema, parseForm } from '../form-state.ts';
import { createCentsSchema, formatAmount } from '../number-fields.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { QueuePage } from './queue-page.tsx';
import { REPORTS_PATH } from './report-labels.tsx';
import { ReportDetailPage, type ReportPageProps } from './report-page.tsx';

const params = z.object({ id: z.uuid() });
const querystring = z.object({
  state: z.enum(reports.state.enumValues).default('open'),
  cursor: historyQuerySchema.shape.cursor,
});

function createResolutionSchema({
  report,
  maxAmountCents,
}: ReportPageProps): z.ZodType<Resolution> {
  const centsSchema = createCentsSchema(0).refine(
    (cents) => cents <= maxAmountCents,
    `Enter at most ${formatAmount(maxAmountCents)}.`,
  );
  return z
    .object({
      answer: createRequiredTextSchema(2000),
      amount: report.heldCents === null ? allowBlank(centsSchema) : centsSchema,
    })
    .transform(({ answer, amount }) => ({ answer, amountCents: amount ?? 0 }));
}

export function registerReportPages(app: ApiInstance, context: AppContext): void {
  const { database } = context;

  async function loadReport(id: string): Promise<ReportPageProps> {
    const report = await getReport(database, id);
    return { report, maxAmountCents: await getMaxAmountCents(database, report) };
  }

  app.get(REPORTS_PATH, { schema: { querystring } }, async ({ query }, reply) => {
    const page = await listReportQueue(database, query.state, query.cursor);
    return sendPage(
      reply,
      <QueuePage {...page} state={query.state} openCount={await countOpenReports(database)} />,
    );
  });

  app.get(`${REPORTS_PATH}/:id`, { schema: { params } }, async (request, reply) =>
    sendPage(reply, <ReportDetailPage {...await loadReport(request.params.id)} />),
  );

  app.post(`${REPORTS_PATH}/:id`, { schema: { params } }, async (request, reply) => {
    const props = await loadReport(request.params.id);
    const { data, form } = parseForm(createResolutionSchema(props), request.body);
    if (!data) return sendPage(reply, <ReportDetailPage {...props} form={form} />, 422);
    await resolveReport(context, getStaffMember(request).email, props.report, data);
    return redirectWithNotice(reply, REPORTS_PATH, 'The answer was sent.');
  });
}
