import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import { inspectTicket } from '../../modules/tickets/inspect-ticket.ts';
import { sendPage } from '../responses.tsx';
import { InspectionPage } from './inspection-page.tsx';

const PATH = '/admin/inspection';

export function registerInspectionPages(app: ApiInstance, context: AppContext): void {
  // The page imports the QR decoder's ES modules as they are published.
  const decoderDirectory = dirname(createRequire(import.meta.url).resolve('qr'));
  void app.register(fastifyStatic, {
    root: decoderDirectory,
    prefix: `${PATH}/qr/`,
    decorateReply: false,
  });

  app.get(PATH, (_request, reply) => sendPage(reply, <InspectionPage />));

  app.post(PATH, { schema: { body: z.object({ payload: z.string() }) } }, async (request, reply) =>
    sendPage(
      reply,
      <InspectionPage inspection={await inspectTicket(context, request.body.payload)} />,
    ),
  );
}
