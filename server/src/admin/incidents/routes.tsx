import { randomUUID } from 'node:crypto';
import type { JSX } from 'preact';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../../modules/context.ts';
import {
  endStaffIncident,
  findStaffIncident,
  listUnendedIncidents,
  saveStaffIncident,
} from '../../modules/staff/staff-incidents.ts';
import type { FormState } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { parseIncidentForm, toIncidentForm } from './incident-form.ts';
import { IncidentFormPage, IncidentListPage } from './incident-pages.tsx';
import { registerPositionSearch } from './position-picker.tsx';

const ALREADY_ENDED_WARNING =
  'This incident has already ended. Your text is kept below, if you want to publish it as a new one.';

const options = { schema: { params: z.object({ id: z.uuid() }) } };

export function registerIncidentPages(app: ApiInstance, context: AppContext): void {
  registerListRoutes(app, context);
  registerFormRoutes(app, context);
  registerPositionSearch(app, context);
}

function registerListRoutes(app: ApiInstance, context: AppContext): void {
  app.get('/admin/incidents', async (_request, reply) =>
    sendPage(reply, <IncidentListPage incidents={await listUnendedIncidents(context)} />),
  );

  app.post('/admin/incidents/:id/end', options, async (request, reply) => {
    await endStaffIncident(context, getStaffMember(request).email, request.params.id);
    return redirectWithNotice(reply, '/admin/incidents', 'Incident ended.');
  });
}

function registerFormRoutes(app: ApiInstance, context: AppContext): void {
  async function renderFormPage(
    id: string,
    form: FormState,
    warning?: string,
  ): Promise<JSX.Element> {
    const isPublished = Boolean(await findStaffIncident(context, id));
    return (
      <IncidentFormPage
        id={id}
        form={form}
        isPublished={isPublished}
        geocoder={context.geocoder}
        warning={warning}
      />
    );
  }

  app.get('/admin/incidents/new', async (_request, reply) =>
    sendPage(reply, await renderFormPage(randomUUID(), { values: { type: 'accident' } })),
  );

  app.get('/admin/incidents/:id/edit', options, async ({ params: { id } }, reply) => {
    const incident = await findStaffIncident(context, id);
    if (!incident)
      throw new ApiError(404, 'incident_not_found', `No staff incident has id="${id}"`);
    const form = toIncidentForm(incident, context.region.timeZone);
    return sendPage(reply, await renderFormPage(id, form));
  });

  app.post('/admin/incidents/:id', options, async (request, reply) => {
    const { id } = request.params;
    const { draft, form } = parseIncidentForm(context, id, request.body);
    if (!draft) return sendPage(reply, await renderFormPage(id, form), 422);
    const outcome = await saveStaffIncident(context, getStaffMember(request).email, draft);
    if (outcome === 'already_ended')
      return sendPage(reply, await renderFormPage(randomUUID(), form, ALREADY_ENDED_WARNING), 409);
    return redirectWithNotice(reply, '/admin/incidents', `Incident ${outcome}.`);
  });
}
