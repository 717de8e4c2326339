import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { verifyAccessToken, type Authentication } from '../modules/auth/access-tokens.ts';
import type { AppContext } from '../modules/context.ts';
import { ApiError } from './problem.ts';

declare module 'fastify' {
  interface FastifyRequest {
    authentication: Authentication | null;
  }
}

/** Requires a traveller's bearer token on every route whose config lacks `isPublic: true`. */
export function registerAuthentication(
  app: FastifyInstance,
  context: Pick<AppContext, 'database' | 'clock'>,
): void {
  app.decorateRequest('authentication', null);
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.isPublic) return;
    forbidCaching(reply);
    const token = getBearerToken(request);
    request.authentication = token
      ? await verifyAccessToken(context.database, token, context.clock.now())
      : null;
    if (request.authentication) return;
    reply.header('www-authenticate', 'Bearer');
    throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, unknown or expired');
  });
}

/** The phone's HTTP cache is on disk and outlives a sign-out, so it must get no personal data. */
export function forbidCaching(reply: FastifyReply): FastifyReply {
  return reply.header('cache-control', 'no-store');
}

export function getAuthentication(request: FastifyRequest): Authentication {
  if (request.authentication) return request.authentication;
  throw new Error(`Route ${request.routeOptions.url} has isPublic=true, so it has no user`);
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
