import type { ApiInstance } from '../../http/api-instance.ts';
import { latLonQuerySchema } from '../../http/schemas.ts';
import type { AppContext } from '../context.ts';
import { toGeocodingResult } from './geocoding-result.ts';
import { reverseResponseSchema, searchQuerySchema, searchResponseSchema } from './schemas.ts';

export function registerGeocodingRoutes(app: ApiInstance, { region, geocoder }: AppContext): void {
  const { timetable } = region;

  app.get(
    '/geocoding/search',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'searchLocations',
        tags: ['geocoding'],
        querystring: searchQuerySchema,
        response: { 200: searchResponseSchema },
      },
    },
    (request) => {
      const { query, lat, lon } = request.query;
      const position = lat === undefined || lon === undefined ? null : { lat, lon };
      const locations = geocoder.searchLocations(query, position ?? region.center);
      return {
        results: locations.map((location) => toGeocodingResult(timetable, location, position)),
      };
    },
  );

  app.get(
    '/geocoding/reverse',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'reverseGeocode',
        tags: ['geocoding'],
        querystring: latLonQuerySchema,
        response: { 200: reverseResponseSchema },
      },
    },
    ({ query: position }) => {
      const location = geocoder.findLocationAt(position);
      return { result: location && toGeocodingResult(timetable, location, position) };
    },
  );
}
