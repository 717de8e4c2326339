import { randomUUID } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../../modules/context.ts';
import { listDisruptions } from '../../modules/disruptions/disruptions.ts';
import { previewDisruption } from '../../modules/disruptions/preview-disruption.ts';
import {
  endDisruption,
  findStaffDisruption,
  listEndedDisruptions,
  saveDisruption,
} from '../../modules/disruptions/staff-disruptions.ts';
import type { FormState } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { parseDisruptionForm, toDisruptionForm } from './disruption-form.ts';
import { DisruptionFormPage } from './form-page.tsx';
import { DisruptionListPage } from './list-page.tsx';
import { registerPickerRoutes } from './pickers.tsx';
import { DisruptionPreviewPage } from './preview-page.tsx';

const ENDED_ROW_COUNT = 20;

const options = { schema: { params: z.object({ id: z.uuid() }) } };

export function registerDisruptionPages(app: ApiInstance, context: AppContext): void {
  registerListRoutes(app, context);
  registerFormRoutes(app, context);
  registerPublicationRoutes(app, context);
  registerPickerRoutes(app, context);
}

function registerListRoutes(app: ApiInstance, context: AppContext): void {
  app.get('/admin/disruptions', async (_request, reply) => {
    // The change that led here may have been made on another instance.
    await context.disruptionCache.refresh();
    return sendPage(
      reply,
      <DisruptionListPage
        timetable={context.region.timetable}
        published={context.disruptionCache.getRows()}
        fromFeeds={listDisruptions(context).filter(({ source }) => source === 'feed')}
        ended={await listEndedDisruptions(context, ENDED_ROW_COUNT)}
      />,
    );
  });

  app.post('/admin/disruptions/:id/end', options, async (request, reply) => {
    await endDisruption(context, getStaffMember(request).email, request.params.id);
    return redirectWithNotice(reply, '/admin/disruptions', 'Disruption ended.');
  });
}

function registerFormRoutes(app: ApiInstance, context: AppContext): void {
  app.get('/admin/disruptions/new', (_request, reply) =>
    sendFormPage(context, reply, randomUUID(), { values: { severity: 'warning' } }),
  );

  app.get('/admin/disruptions/:id/edit', options, async ({ params: { id } }, reply) => {
    const disruption = await findStaffDisruption(context.database, id);
    if (!disruption)
      throw new ApiError(404, 'disruption_not_found', `No disruption has id="${id}"`);
    return sendFormPage(context, reply, id, toDisruptionForm(disruption, context.region.timeZone));
  });

  app.post('/admin/disruptions/:id/edit', options, ({ params: { id }, body }, reply) =>
    sendFormPage(context, reply, id, parseDisruptionForm(context, id, body).form),
  );
}

function registerPublicationRoutes(app: ApiInstance, context: AppContext): void {
  app.post('/admin/disruptions/:id/preview', options, async ({ params: { id }, body }, reply) => {
    const { draft, shouldNotifyAgain, form } = parseDisruptionForm(context, id, body);
    if (!draft) return sendFormPage(context, reply, id, form);
    const isPublished = Boolean(await findStaffDisruption(context.database, id));
    const preview = await previewDisruption(context, draft);
    return sendPage(
      reply,
      <DisruptionPreviewPage
        preview={preview}
        form={form}
        isPublished={isPublished}
        shouldNotify={!isPublished || shouldNotifyAgain}
      />,
    );
  });

  app.post('/admin/disruptions/:id', options, async (request, reply) => {
    const { id } = request.params;
    const { draft, shouldNotifyAgain, form } = parseDisruptionForm(context, id, request.body);
    if (!draft) return sendFormPage(context, reply, id, form);
    const outcome = await saveDisruption(
      context,
      getStaffMember(request).email,
      draft,
      shouldNotifyAgain,
    );
    if (outcome !== 'already_ended')
      return redirectWithNotice(reply, '/admin/disruptions', `Disruption ${outcome}.`);
    const warning =
      'This disruption has already ended. Your text is kept below, if you want to publish it as a new one.';
    return sendPage(
      reply,
      <DisruptionFormPage
        id={randomUUID()}
        form={form}
        timetable={context.region.timetable}
        isPublished={false}
        warning={warning}
      />,
      409,
    );
  });
}

async function sendFormPage(
  { database, region }: AppContext,
  reply: FastifyReply,
  id: string,
  form: FormState,
): Promise<FastifyReply> {
  const isPublished = Boolean(await findStaffDisruption(database, id));
  return sendPage(
    reply,
    <DisruptionFormPage
      id={id}
      form={form}
      timetable={region.timetable}
      isPublished={isPublished}
    />,
    form.errors ? 422 : 200,
  );
}
