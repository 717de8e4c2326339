import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { findNearby } from './find-nearby.ts';
import { nearbyQuerySchema, nearbySchema } from './schemas.ts';

export function registerNearbyRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/nearby',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getNearby',
        tags: ['nearby'],
        querystring: nearbyQuerySchema,
        response: { 200: nearbySchema },
      },
    },
    ({ query }) => findNearby(context, query),
  );
}
