import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ReceivedEmail } from './received-email.ts';

const listQuerySchema = z.object({ to: z.string().optional() });
const attachmentParamsSchema = z.object({ id: z.coerce.number(), index: z.coerce.number() });

export function registerInboxRoutes(
  app: FastifyInstance,
  listMessages: (to?: string) => ReceivedEmail[],
): void {
  app.get('/messages', (request) => ({
    messages: listMessages(listQuerySchema.parse(request.query).to).map(
      ({ attachments, ...email }) => ({
        ...email,
        attachmentNames: attachments.map(({ filename }) => filename),
      }),
    ),
  }));

  app.get('/messages/:id/attachments/:index', (request, reply) => {
    const { id, index } = attachmentParamsSchema.parse(request.params);
    const attachment = listMessages().find((email) => email.id === id)?.attachments[index];
    if (!attachment) return reply.callNotFound();
    return reply.type(attachment.contentType).send(attachment.content);
  });
}
