import { randomUUID } from 'node:crypto';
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
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { parseIncidentForm, toIncidentForm } from './incident-form.ts';
import { IncidentFormPage, IncidentListPage } from './incident-pages.tsx';
import { registerPositionSearch } from './position-picker.tsx';

const options = { schema: { params: z.object({ id: z.uuid() }) } };

export function registerIncidentPages(app: ApiInstance, context: AppContext): void {
  const { geocoder, region } = context;
  registerPositionSearch(app, context);

  app.get('/admin/incidents', async (_request, reply) =>
    sendPage(reply, <IncidentListPage incidents={await listUnendedIncidents(context)} />),
  );

  app.get('/admin/incidents/new', (_request, reply) =>
    sendPage(
      reply,
      <IncidentFormPage
        id={randomUUID()}
        form={{ values: { type: 'accident' } }}
        isPublished={false}
        geocoder={geocoder}
      />,
    ),
  );

  app.get('/admin/incidents/:id/edit', options, async ({ params: { id } }, reply) => {
    const incident = await findStaffIncident(context, id);
    if (!incident)
      throw new ApiError(404, 'incident_not_found', `No staff incident has id="${id}"`);
    const form = toIncidentForm(incident, region.timeZone);
    return sendPage(
      reply,
      <IncidentFormPage id={id} form={form} isPublished geocoder={geocoder} />,
    );
  });

  app.post('/admin/incidents/:id', options, async (request, reply) => {
    const { id } = request.params;
    const { draft, form } = parseIncidentForm(context, id, request.body);
    const isPublished = Boolean(await findStaffIncident(context, id));
    if (!draft)
      return sendPage(
        reply,
        <IncidentFormPage id={id} form={form} isPublished={isPublished} geocoder={geocoder} />,
        422,
      );
    await saveStaffIncident(context, getStaffMember(request).email, draft);
    return redirectWithNotice(
      reply,
      '/admin/incidents',
      isPublished ? 'Incident updated.' : 'Incident published.',
    );
  });

  app.post('/admin/incidents/:id/end', options, async (request, reply) => {
    await endStaffIncident(context, getStaffMember(request).email, request.params.id);
    return redirectWithNotice(reply, '/admin/incidents', 'Incident ended.');
  });
}
