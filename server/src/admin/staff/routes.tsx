import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { emailSchema } from '../../modules/auth/email-address.ts';
import type { AppContext } from '../../modules/context.ts';
import {
  addStaffMember,
  listStaffMembers,
  removeStaffMember,
} from '../../modules/staff/staff-members.ts';
import { parseForm, type FormState } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { StaffPage } from './staff-page.tsx';

const staffFormSchema = z.object({ email: emailSchema });

export function registerStaffPages(app: ApiInstance, context: AppContext): void {
  async function sendStaffPage(
    reply: FastifyReply,
    invalidForm?: FormState,
  ): Promise<FastifyReply> {
    const members = await listStaffMembers(context.database);
    return sendPage(
      reply,
      <StaffPage members={members} form={invalidForm} />,
      invalidForm ? 422 : 200,
    );
  }

  app.get('/admin/staff', (_request, reply) => sendStaffPage(reply));

  app.post('/admin/staff', async (request, reply) => {
    const { data, form } = parseForm(staffFormSchema, request.body);
    if (!data) return sendStaffPage(reply, form);
    const isAdded = await addStaffMember(context, getStaffMember(request).email, data.email);
    if (!isAdded)
      return sendStaffPage(reply, {
        ...form,
        errors: { email: 'This person already has access.' },
      });
    return redirectWithNotice(reply, '/admin/staff', `${data.email} can now sign in.`);
  });

  app.post(
    '/admin/staff/:id/remove',
    { schema: { params: z.object({ id: z.uuid() }) } },
    async (request, reply) => {
      await removeStaffMember(context, getStaffMember(request).email, request.params.id);
      return redirectWithNotice(reply, '/admin/staff', 'Access removed.');
    },
  );
}
