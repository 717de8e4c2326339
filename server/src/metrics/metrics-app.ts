import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { AppContext } from '../modules/context.ts';
import { createDatabaseCollector } from './database-metrics.ts';

const LATENCY_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15];

function registerLatencyMetric(api: FastifyInstance, registry: Registry): void {
  const histogram = new Histogram({
    name: 'vialo_http_request_duration_seconds',
    help: 'Response time by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: LATENCY_BUCKETS_SECONDS,
    registers: [registry],
  });
  api.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / 1000);
  });
}

function createSourceCollector({ liveData, clock }: AppContext, registry: Registry): () => void {
  const options = { labelNames: ['kind', 'feed'], registers: [registry] };
  const ageGauge = new Gauge({
    ...options,
    name: 'vialo_source_age_seconds',
    help: 'Age of the latest data of a live source',
  });
  const upGauge = new Gauge({
    ...options,
    name: 'vialo_source_up',
    help: '0 when the last poll of a live source failed',
  });
  return () => {
    for (const { kind, feedId, status, updatedAt } of liveData.getSourceHealth()) {
      const labels = { kind, feed: feedId ?? '' };
      upGauge.set(labels, status === 'failing' ? 0 : 1);
      if (updatedAt) ageGauge.set(labels, (clock.now().getTime() - updatedAt.getTime()) / 1000);
    }
  };
}

/** Measures `api`, and serves `GET /metrics` apart from it, so that no public port has that route. */
export function buildMetricsApp(api: FastifyInstance, context: AppContext): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerLatencyMetric(api, registry);
  const collectSourceMetrics = createSourceCollector(context, registry);
  const collectDatabaseMetrics = createDatabaseCollector(context, registry);

  return fastify({ forceCloseConnections: true }).get('/metrics', async (_request, reply) => {
    collectSourceMetrics();
    await collectDatabaseMetrics();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
