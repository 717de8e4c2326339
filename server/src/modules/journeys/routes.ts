import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import {
  journeyPageSchema,
  journeyRefreshSchema,
  journeySearchSchema,
  refreshedJourneySchema,
} from './schemas.ts';

export function registerJourneyRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/journeys/search',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'searchJourneys',
        tags: ['journeys'],
        body: journeySearchSchema,
        response: { 200: journeyPageSchema },
      },
    },
    () => ({ journeys: [], earlierCursor: null, laterCursor: null, relaxation: null }),
  );
  app.post(
    '/journeys/refresh',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'refreshJourney',
        tags: ['journeys'],
        body: journeyRefreshSchema,
        response: { 200: refreshedJourneySchema },
      },
    },
    ({ body }) => ({ journey: body.journey, problem: null }),
  );
}
