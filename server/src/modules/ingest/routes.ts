import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getBearerToken } from '../../http/authentication.ts';
import { ApiError } from '../../http/problem.ts';
import { hashToken } from '../auth/secrets.ts';
import type { AppContext } from '../context.ts';
import { deleteIncident, saveIncidents } from '../traffic/incidents.ts';
import { deleteCarPark, saveCarParks, saveRoadSpeeds } from './measurements.ts';
import {
  carParkBatchSchema,
  incidentBatchSchema,
  MAX_SPEEDS_PER_BATCH,
  recordParamsSchema,
  speedBatchSchema,
  speedReportSchema,
} from './schemas.ts';

const commonSchema = {
  tags: ['ingest'],
  security: [{ ingestToken: [] }],
  response: { 204: z.undefined() },
};

/** The prefix keeps a sender from replacing or deleting an incident that staff entered. */
function getIncidentId(senderId: string): string {
  return `ingest:${senderId}`;
}

export function registerIngestRoutes(app: ApiInstance, context: AppContext): void {
  const { config, database, liveData } = context;

  async function requireIngestToken(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const token = getBearerToken(request);
    // The duration of a comparison of hashes reveals nothing about the token.
    if (token && config.INGEST_TOKEN && hashToken(token) === hashToken(config.INGEST_TOKEN)) return;
    reply.header('www-authenticate', 'Bearer');
    throw new ApiError(
      401,
      'unauthenticated',
      'The bearer token is missing or is not INGEST_TOKEN',
    );
  }
  const access = {
    config: { isPublic: true, maxArrayLength: MAX_SPEEDS_PER_BATCH },
    onRequest: requireIngestToken,
  };

  app.put(
    '/ingest/car-parks',
    {
      ...access,
      schema: { ...commonSchema, operationId: 'ingestCarParks', body: carParkBatchSchema },
    },
    async ({ body }, reply) => {
      await saveCarParks(context, body.carParks);
      await liveData.refresh('car_parks');
      return reply.status(204).send();
    },
  );

  app.delete(
    '/ingest/car-parks/:id',
    {
      ...access,
      schema: { ...commonSchema, operationId: 'deleteCarPark', params: recordParamsSchema },
    },
    async ({ params }, reply) => {
      await deleteCarPark(context, params.id);
      await liveData.refresh('car_parks');
      return reply.status(204).send();
    },
  );

  app.put(
    '/ingest/road-speeds',
    {
      ...access,
      schema: {
        ...commonSchema,
        operationId: 'ingestRoadSpeeds',
        body: speedBatchSchema,
        response: { 200: speedReportSchema },
      },
    },
    async ({ body }) => {
      const report = await saveRoadSpeeds(context, body);
      await liveData.refresh('road_speeds');
      return report;
    },
  );

  app.put(
    '/ingest/incidents',
    {
      ...access,
      schema: { ...commonSchema, operationId: 'ingestIncidents', body: incidentBatchSchema },
    },
    async ({ body }, reply) => {
      await saveIncidents(
        database,
        body.incidents.map((incident) => ({
          ...incident,
          id: getIncidentId(incident.id),
          source: 'ingest',
        })),
      );
      await liveData.refresh('incidents');
      return reply.status(204).send();
    },
  );

  app.delete(
    '/ingest/incidents/:id',
    {
      ...access,
      schema: { ...commonSchema, operationId: 'deleteIncident', params: recordParamsSchema },
    },
    async ({ params }, reply) => {
      await deleteIncident(database, getIncidentId(params.id));
      await liveData.refresh('incidents');
      return reply.status(204).send();
    },
  );
}
