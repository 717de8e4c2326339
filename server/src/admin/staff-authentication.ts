import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { StaffMember } from '../db/schema/staff.ts';
import { ApiError } from '../http/problem.ts';
import type { AppContext } from '../modules/context.ts';
import { verifyStaffSession } from '../modules/staff/staff-sessions.ts';
import { canAccessRoute, getHomePath, OVERVIEW_PATH } from './access.ts';

export const SESSION_COOKIE = 'vialo_staff_session';

declare module 'fastify' {
  interface FastifyRequest {
    staffMember: StaffMember | null;
  }
}

/** Requires a session and a permitted role on every route whose config lacks `isPublic: true`. */
export function registerStaffAuthentication(
  app: FastifyInstance,
  { database, clock }: AppContext,
): void {
  app.decorateRequest('staffMember', null);
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.isPublic) return;
    const token = request.cookies[SESSION_COOKIE];
    request.staffMember = token ? await verifyStaffSession(database, token, clock.now()) : null;
    if (!request.staffMember) return requireSignIn(request, reply);

    const { role } = request.staffMember;
    const { url: routePath = '' } = request.routeOptions;
    if (canAccessRoute(role, routePath)) return;
    if (routePath === OVERVIEW_PATH) return reply.redirect(getHomePath(role), 303);
    throw new ApiError(403, 'role_not_permitted', `role="${role}" cannot access ${routePath}`);
  });
}

function requireSignIn(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  // A redirect would discard the form's body, whereas reloading the error page sends it again.
  if (request.method === 'POST')
    throw new ApiError(401, 'unauthenticated', 'The staff session is missing or expired');
  return reply.redirect(`/admin/sign-in?next=${encodeURIComponent(request.url)}`, 303);
}

export function getStaffMember(request: FastifyRequest): StaffMember {
  if (request.staffMember) return request.staffMember;
  throw new Error(`Route ${request.routeOptions.url} has isPublic=true, so it has no staff member`);
}
