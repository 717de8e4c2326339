import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { listBoard } from './departures.ts';
import {
  arrivalBoardSchema,
  boardQuerySchema,
  departureBoardSchema,
  idParamsSchema,
  stopDetailSchema,
} from './schemas.ts';
import { getStopDetail } from './stop-detail.ts';

export function registerStopRoutes(app: ApiInstance, context: AppContext): void {
  const config = { isPublic: true };
  const tags = ['stops'];
  const boardRequest = { tags, params: idParamsSchema, querystring: boardQuerySchema };

  app.get(
    '/stops/:id',
    {
      config,
      schema: {
        operationId: 'getStop',
        tags,
        params: idParamsSchema,
        response: { 200: stopDetailSchema },
      },
    },
    ({ params }) => getStopDetail(context.region.timetable, params.id),
  );

  app.get(
    '/stops/:id/departures',
    {
      config,
      schema: {
        operationId: 'listDepartures',
        ...boardRequest,
        response: { 200: departureBoardSchema },
      },
    },
    ({ params, query }) => ({ departures: listBoard(context, params.id, 'departure', query) }),
  );

  app.get(
    '/stops/:id/arrivals',
    {
      config,
      schema: {
        operationId: 'listArrivals',
        ...boardRequest,
        response: { 200: arrivalBoardSchema },
      },
    },
    ({ params, query }) => ({ arrivals: listBoard(context, params.id, 'arrival', query) }),
  );
}
