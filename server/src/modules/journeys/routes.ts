import type { FastifyReply } from 'fastify';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { refreshJourney } from './refresh-journey.ts';
import {
  journeyPageSchema,
  journeyRefreshSchema,
  journeySearchSchema,
  refreshedJourneySchema,
} from './schemas.ts';
import { searchJourneysAsJson } from './search-journeys.ts';

export function registerJourneyRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/journeys/search',
    {
      config: { isPublic: true },
      // An excess search is refused before its body is parsed and the carpool partner is called.
      preParsing: async () => context.planner.assertCapacity(),
      schema: {
        operationId: 'searchJourneys',
        tags: ['journeys'],
        body: journeySearchSchema,
        response: { 200: journeyPageSchema },
      },
    },
    async (request, reply) =>
      sendJsonText(reply, await searchJourneysAsJson(context, request.body)),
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
    (request) => refreshJourney(context, request.body.journey),
  );
}

// Fastify sends a string that has a content type without serializing it again.
function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}
