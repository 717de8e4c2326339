import type { FastifyInstance } from 'fastify';
import { createDatabaseUnavailableError, sendProblem } from './problem.ts';

const REGION_ROUTE_PATTERN =
  /^\/(health\/live|region|geocoding|journeys|stops|lines|line-shapes|nearby)\b/;

/**
 * An instance that starts while PostgreSQL is down serves only its region, until it has migrated
 * the schema, opened the job queues and loaded the fares.
 */
export function registerStartupGate(app: FastifyInstance, isDatabaseOpen: () => boolean): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (isDatabaseOpen() || REGION_ROUTE_PATTERN.test(request.routeOptions.url ?? '')) done();
    else sendProblem(createDatabaseUnavailableError(), request, reply);
  });
}
