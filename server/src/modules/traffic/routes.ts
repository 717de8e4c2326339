import { subMinutes } from 'date-fns/subMinutes';
import type { ApiInstance } from '../../http/api-instance.ts';
import { memoizeLast } from '../../realtime/memoize-last.ts';
import type { AppContext } from '../context.ts';
import { trafficSchema } from './schemas.ts';
import { createTrafficSegments } from './traffic-segments.ts';

// Older colours would mislead even beside their timestamp.
const MAX_OVERLAY_AGE_MIN = 60;

export function registerTrafficRoutes(
  app: ApiInstance,
  { region, liveData, clock }: AppContext,
): void {
  const getSegments = memoizeLast(createTrafficSegments);

  app.get(
    '/traffic',
    {
      config: { isPublic: true },
      schema: { operationId: 'getTraffic', tags: ['traffic'], response: { 200: trafficSchema } },
    },
    () => {
      const { items, updatedAt } = liveData.getSpeedMeasurements();
      const hasOverlay =
        updatedAt !== null && updatedAt >= subMinutes(clock.now(), MAX_OVERLAY_AGE_MIN);
      return {
        updatedAt,
        segments: hasOverlay ? getSegments(region.mainRoads, items) : [],
        incidents: liveData.getIncidents(),
      };
    },
  );
}
