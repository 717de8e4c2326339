import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { getAuthentication } from './authentication.ts';
import { ApiError, sendProblem } from './problem.ts';

type Limiter = ReturnType<FastifyInstance['createRateLimit']>;

/** Public routes have their own counter, so guests cannot lock out the accounts on their address. */
function getAddressKey(request: FastifyRequest): string {
  const scope = request.routeOptions.config.isPublic ? 'public' : 'private';
  return `${scope} ${normalizeIP(request.ip)}`;
}

async function enforceLimit(limiter: Limiter, reply: FastifyReply): Promise<void> {
  const result = await limiter(reply.request);
  if (result.isAllowed || !result.isExceeded) return;
  const detail = `At most ${result.max} requests are accepted per minute`;
  const parameters = { retryAfterSeconds: result.ttlInSeconds };
  sendProblem(new ApiError(429, 'rate_limited', detail, parameters), reply.request, reply);
  await reply;
}

/**
 * Counts a request against its address before authentication, so that wrong tokens and unknown
 * paths count too. A valid token moves the count to its account, because a carrier puts many
 * phones behind one address.
 */
export async function registerRateLimit(app: FastifyInstance, maxPerMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false, max: maxPerMinute, timeWindow: '1 minute' });
  const addressLimiter = app.createRateLimit({ keyGenerator: getAddressKey });
  const accountLimiter = app.createRateLimit({
    keyGenerator: (request) => getAuthentication(request).userId,
  });

  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.rateLimit !== false) await enforceLimit(addressLimiter, reply);
  });
  app.addHook('preParsing', async (request, reply) => {
    if (!request.authentication) return;
    await addressLimiter(request, { refund: true });
    await enforceLimit(accountLimiter, reply);
  });
}
