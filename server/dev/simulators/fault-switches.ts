import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

/**
 * - `delay`: waits, then acts and answers.
 * - `delay_response`: acts, then waits before it answers.
 * - `drop`: waits, then answers 504 without acting.
 * - `fail`: answers 503 without acting.
 * - `refuse`: answers 403 without acting.
 */
export const faultSchema = z.object({
  mode: z.enum(['none', 'delay', 'delay_response', 'drop', 'fail', 'refuse']),
  delayMs: z.coerce.number().int().min(0).max(120_000).default(20_000),
  /** Limits the fault to requests whose "METHOD /path" contains this text. */
  match: z.string().default(''),
  /** Switches the fault off after this many affected requests. */
  requestCount: z.coerce.number().int().positive().optional(),
});

type Fault = z.infer<typeof faultSchema>;

export interface FaultSwitches {
  get(name: string): Fault | undefined;
  set(name: string, fault: z.input<typeof faultSchema>): void;
  /** Returns the fault that applies to one request, and counts that request. */
  take(name: string, requestLine?: string): Fault | undefined;
  clear(): void;
}

export function createFaultSwitches(): FaultSwitches {
  const faults = new Map<string, Fault>();
  return {
    get: (name) => faults.get(name),
    set(name, input) {
      const fault = faultSchema.parse(input);
      if (fault.mode === 'none') faults.delete(name);
      else faults.set(name, fault);
    },
    take(name, requestLine = '') {
      const fault = faults.get(name);
      if (!fault || !requestLine.includes(fault.match)) return undefined;
      if (fault.requestCount !== undefined) fault.requestCount -= 1;
      if (fault.requestCount === 0) faults.delete(name);
      return fault;
    },
    clear: () => faults.clear(),
  };
}

/** Makes every route of `app` obey the switch `name`. */
export function addFaultHooks(app: FastifyInstance, faults: FaultSwitches, name: string): void {
  const responseDelaysMs = new WeakMap<FastifyRequest, number>();
  app.addHook('preHandler', async (request, reply) => {
    const fault = faults.take(name, `${request.method} ${request.url}`);
    if (!fault) return;
    if (fault.mode === 'delay_response') responseDelaysMs.set(request, fault.delayMs);
    if (fault.mode === 'delay' || fault.mode === 'drop')
      await sleep(fault.delayMs, null, { ref: false });
    if (fault.mode === 'drop') return reply.status(504).send();
    if (fault.mode === 'fail') return reply.status(503).send();
    if (fault.mode === 'refuse') return reply.status(403).send();
  });
  app.addHook('onSend', async (request) => {
    const delayMs = responseDelaysMs.get(request);
    if (delayMs) await sleep(delayMs, null, { ref: false });
  });
}
