import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export function registerHealthRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/health/live',
    {
      config: { isPublic: true, rateLimit: false },
      schema: {
        operationId: 'getLiveness',
        tags: ['service'],
        summary: 'The instance serves planning and live data',
        response: { 200: healthSchema },
      },
    },
    () => ({ status: 'ok' as const }),
  );

  app.get(
    '/health/ready',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getReadiness',
        tags: ['service'],
        summary: 'The instance also reaches PostgreSQL',
        response: { 200: healthSchema },
      },
    },
    async () => {
      await context.database.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  );
}
