import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { refreshCaches } from '../../src/background-work.ts';
import { ApiError, sendProblem } from '../../src/http/problem.ts';
import { isoDateTimeSchema } from '../../src/http/schemas.ts';
import { enqueueScheduledJobs } from '../run-jobs.ts';
import type { DevelopmentStack } from '../start-stack.ts';
import { registerConsolePage } from './console/console-page.tsx';
import { faultSchema } from './fault-switches.ts';
import type { Simulator } from './simulator.ts';

const clockChangeSchema = z.union([
  z.object({ time: isoDateTimeSchema }),
  z.object({ advanceMinutes: z.coerce.number().min(0).max(1_000_000) }),
]);

/** The simulator console: its page, and the JSON API that the page and end-to-end tests call. */
export function buildConsoleApp(stack: DevelopmentStack): FastifyInstance {
  const app = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  const simulators: Simulator[] = Object.values(stack.simulators);
  const scenarios = simulators.flatMap((simulator) => simulator.scenarios ?? []);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendProblem);

  app.get('/clock', () => ({ time: stack.clock.now() }));

  app.post('/clock', { schema: { body: clockChangeSchema } }, async ({ body }) => {
    if ('time' in body) stack.clock.set(body.time);
    else stack.clock.advance(body.advanceMinutes * 60_000);
    // Live data would otherwise be stale at the new time until the next poll.
    await stack.simulators.ingest.pushAll();
    await refreshCaches(stack.context);
    await enqueueScheduledJobs(stack.context);
    return { time: stack.clock.now() };
  });

  app.put(
    '/faults/:name',
    { schema: { params: z.object({ name: z.string() }), body: faultSchema } },
    ({ params, body }) => {
      stack.faults.set(params.name, body);
      return body;
    },
  );

  app.post(
    '/scenarios/:id',
    { schema: { params: z.object({ id: z.string() }), body: z.record(z.string(), z.string()) } },
    async ({ params, body }) => {
      const scenario = scenarios.find(({ id }) => id === params.id);
      if (!scenario) throw new ApiError(404, 'not_found', `No scenario has id="${params.id}"`);
      const defaults = Object.fromEntries(
        (scenario.fields ?? []).map((field) => [field.name, field.defaultValue ?? '']),
      );
      try {
        const message = await scenario.run({ ...defaults, ...body });
        await refreshCaches(stack.context);
        return { message };
      } catch (error) {
        throw new ApiError(
          422,
          'scenario_failed',
          error instanceof Error ? error.message : String(error),
        );
      }
    },
  );

  for (const simulator of simulators) {
    app.register(async (scope) => simulator.registerConsoleRoutes?.(scope), {
      prefix: `/${simulator.name}`,
    });
  }
  registerConsolePage(app, stack);
  return app;
}
