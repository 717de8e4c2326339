import { z } from 'zod';
import { LANGUAGES } from '../../db/schema/users.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import type { AppContext } from '../context.ts';
import { getReceipt, listHistory } from './history.ts';
import {
  historyPageSchema,
  historyQuerySchema,
  monthSchema,
  receiptSchema,
  statementDetailSchema,
  statementPageSchema,
} from './schemas.ts';
import { getStatementDetail } from './statement-detail.ts';
import { loadStatementDocument, sendStatementPdf } from './statement-document.ts';
import { listStatements } from './statement-list.ts';

const tags = ['statements'];
const params = z.object({ id: z.uuid() });
const pdfResponse = {
  description: 'The statement as a PDF file',
  content: {
    'application/pdf': { schema: z.unknown().meta({ type: 'string', format: 'binary' }) },
  },
};

function registerHistoryRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/statement-lines',
    {
      schema: {
        operationId: 'listHistory',
        tags,
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    (request) => listHistory(context.database, getAuthentication(request).userId, request.query),
  );

  app.get(
    '/statement-lines/:id',
    { schema: { operationId: 'getReceipt', tags, params, response: { 200: receiptSchema } } },
    (request) => getReceipt(context.database, getAuthentication(request).userId, request.params.id),
  );
}

export function registerStatementRoutes(app: ApiInstance, context: AppContext): void {
  registerHistoryRoutes(app, context);

  app.get(
    '/statements',
    {
      schema: {
        operationId: 'listStatements',
        tags,
        querystring: z.object({ cursor: monthSchema.optional() }),
        response: { 200: statementPageSchema },
      },
    },
    (request) =>
      listStatements(context.database, getAuthentication(request).userId, request.query.cursor),
  );

  app.get(
    '/statements/:id',
    {
      schema: {
        operationId: 'getStatement',
        tags,
        params,
        response: { 200: statementDetailSchema },
      },
    },
    (request) =>
      getStatementDetail(context.database, getAuthentication(request).userId, request.params.id),
  );

  app.get(
    '/statements/:id/pdf',
    {
      schema: {
        operationId: 'getStatementPdf',
        tags,
        params,
        querystring: z.object({ language: z.enum(LANGUAGES).optional() }),
        response: { 200: pdfResponse },
      },
    },
    async (request, reply) => {
      const statement = { userId: getAuthentication(request).userId, id: request.params.id };
      return sendStatementPdf(
        reply,
        await loadStatementDocument(context, statement, request.query.language),
      );
    },
  );
}
