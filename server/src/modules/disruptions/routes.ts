import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { getDisruption, listDisruptions, toDisruptionResponse } from './disruptions.ts';
import { disruptionListSchema, disruptionSchema, languageQuerySchema } from './schemas.ts';

const tags = ['disruptions'];

export function registerDisruptionRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/disruptions',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'listDisruptions',
        description: 'Current and upcoming disruptions, the most severe first',
        tags,
        querystring: languageQuerySchema,
        response: { 200: disruptionListSchema },
      },
    },
    ({ query }) => ({
      disruptions: listDisruptions(context).map((disruption) =>
        toDisruptionResponse(context.region.timetable, disruption, query.language),
      ),
    }),
  );

  app.get(
    '/disruptions/:id',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getDisruption',
        description: 'Also returns a disruption that has ended',
        tags,
        params: z.object({ id: z.string() }),
        querystring: languageQuerySchema,
        response: { 200: disruptionSchema },
      },
    },
    async ({ params, query }) =>
      toDisruptionResponse(
        context.region.timetable,
        await getDisruption(context, params.id),
        query.language,
      ),
  );
}
