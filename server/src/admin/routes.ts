import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { ApiInstance } from '../http/api-instance.ts';
import type { AppContext } from '../modules/context.ts';
import { registerAssetRoutes } from './assets.ts';
import { registerErrorPages } from './error-pages.tsx';
import { registerPages } from './pages.ts';
import { registerStaffAuthentication } from './staff-authentication.ts';

export async function registerAdminRoutes(app: ApiInstance, context: AppContext): Promise<void> {
  await app.register(registerAssetRoutes);
  await app.register(async (scope: ApiInstance) => {
    scope.decorate('adminRegion', context.region);
    await registerFormHandling(scope, context);
    registerStaffAuthentication(scope, context);
    registerErrorPages(scope);
    registerPages(scope, context);
  });
}

async function registerFormHandling(app: ApiInstance, { config }: AppContext): Promise<void> {
  const cookieOptions = {
    path: '/admin',
    httpOnly: true,
    sameSite: 'lax',
    secure: config.PUBLIC_URL.startsWith('https:'),
  } as const;
  await app.register(formbody);
  await app.register(cookie, { secret: config.SECRET_KEY, parseOptions: cookieOptions });
  await app.register(csrfProtection, {
    cookieKey: 'vialo_csrf',
    cookieOpts: { ...cookieOptions, signed: true },
  });
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'GET' || request.method === 'HEAD') done();
    else app.csrfProtection(request, reply, done);
  });
}
