import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { idParamsSchema } from '../stops/schemas.ts';
import { getLineDetail } from './line-detail.ts';
import { createLineSearch } from './line-search.ts';
import { lineShapeListSchema, listLineShapes } from './line-shapes.ts';
import { toLineSummary } from './line-summary.ts';
import { lineDetailSchema, lineListSchema, lineQuerySchema } from './schemas.ts';

export function registerLineRoutes(app: ApiInstance, context: AppContext): void {
  const config = { isPublic: true };
  const tags = ['lines'];
  const searchLines = createLineSearch(context.region.timetable.lines);

  app.get(
    '/lines',
    {
      config,
      schema: {
        operationId: 'listLines',
        tags,
        querystring: lineQuerySchema,
        response: { 200: lineListSchema },
      },
    },
    ({ query }) => ({ lines: searchLines(query.query).slice(0, query.limit).map(toLineSummary) }),
  );

  app.get(
    '/lines/:id',
    {
      config,
      schema: {
        operationId: 'getLine',
        tags,
        params: idParamsSchema,
        response: { 200: lineDetailSchema },
      },
    },
    ({ params }) => getLineDetail(context, params.id),
  );

  app.get(
    '/line-shapes',
    {
      config,
      schema: { operationId: 'listLineShapes', tags, response: { 200: lineShapeListSchema } },
    },
    () => ({ lines: listLineShapes(context.region.timetable) }),
  );
}
