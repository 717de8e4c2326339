import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAdminRoutes } from './admin/routes.ts';
import type { Config } from './config.ts';
import type { ApiInstance } from './http/api-instance.ts';
import { registerAuthentication } from './http/authentication.ts';
import { registerOpenApi } from './http/openapi.ts';
import { ApiError, sendProblem } from './http/problem.ts';
import { registerRateLimit } from './http/rate-limit.ts';
import { rejectUnsafeValues } from './http/reject-unsafe-values.ts';
import { registerStartupGate } from './http/startup-gate.ts';
import type { AppContext } from './modules/context.ts';
import { registerApiRoutes } from './modules/routes.ts';

const MAX_BODY_BYTES = 2 ** 20;
/** The thread pool only adds delay to a small response, as the planner threads fill the cores. */
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;
const REQUEST_UPLOAD_TIMEOUT_MS = 60_000;

export async function buildApp(
  context: AppContext,
  isDatabaseOpen?: () => boolean,
): Promise<ApiInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    trustProxy: context.config.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    // A request that the proxy sends on an open connection during the drain is still served.
    return503OnClosing: false,
    frameworkErrors: sendProblem,
    // Stop and line IDs come from feeds, and some exceed the default of 100 characters.
    routerOptions: { maxParamLength: 500 },
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No ${request.method} route matches the path`);
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'x-request-id': request.id,
      'x-server-time': context.clock.now().toISOString(),
    });
  });
  app.addHook('preValidation', rejectUnsafeValues);

  await registerHttpPlugins(app, context.config);
  if (isDatabaseOpen) registerStartupGate(app, isDatabaseOpen);
  await registerOpenApi(app);
  await app.register(async (api) => {
    registerAuthentication(api, context);
    registerApiRoutes(api, context);
  });
  await app.register((admin) => registerAdminRoutes(admin, context));
  return app;
}

async function registerHttpPlugins(app: ApiInstance, config: Config): Promise<void> {
  const isHttps = config.PUBLIC_URL.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: isHttps ? [] : null } },
  });
  await app.register(cors, {
    origin: config.CORS_ORIGINS ?? false,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time', 'retry-after'],
  });
  await registerRateLimit(app, config.RATE_LIMIT_PER_MINUTE);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
}
