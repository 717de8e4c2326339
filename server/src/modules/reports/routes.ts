import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import type { AppContext } from '../context.ts';
import { createReport } from './create-report.ts';
import { getReport, listUserReports } from './report-records.ts';
import { reportBodySchema, reportPageSchema, reportQuerySchema, reportSchema } from './schemas.ts';

const tags = ['reports'];

export function registerReportRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/reports',
    {
      schema: {
        operationId: 'createReport',
        tags,
        body: reportBodySchema,
        response: { 201: reportSchema },
      },
    },
    async (request, reply) => {
      const report = await createReport(context, getAuthentication(request).userId, request.body);
      return reply.status(201).send(report);
    },
  );

  app.get(
    '/reports',
    {
      schema: {
        operationId: 'listReports',
        tags,
        querystring: reportQuerySchema,
        response: { 200: reportPageSchema },
      },
    },
    (request) =>
      listUserReports(context.database, getAuthentication(request).userId, request.query),
  );

  app.get(
    '/reports/:id',
    {
      schema: {
        operationId: 'getReport',
        tags,
        params: z.object({ id: z.uuid() }),
        response: { 200: reportSchema },
      },
    },
    (request) => getReport(context.database, request.params.id, getAuthentication(request).userId),
  );
}
