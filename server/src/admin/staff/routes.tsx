import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { STAFF_ROLES } from '../../db/schema/staff.ts';
import type { ApiInstance } from '../../http/api-instance.ts';
import { emailSchema } from '../../modules/auth/email-address.ts';
import type { AppContext } from '../../modules/context.ts';
import {
  addStaffMember,
  changeStaffRole,
  getStaffMemberById,
  listStaffMembers,
  removeStaffMember,
} from '../../modules/staff/staff-members.ts';
import { parseForm, type FormState } from '../form-state.ts';
import { redirectWithNotice, sendPage } from '../responses.tsx';
import { getStaffMember } from '../staff-authentication.ts';
import { RolePage, STAFF_PATH, StaffPage } from './staff-page.tsx';

const roleFormSchema = z.object({ role: z.enum(STAFF_ROLES, 'Choose a role.') });
const staffFormSchema = roleFormSchema.extend({ email: emailSchema });

export function registerStaffPages(app: ApiInstance, context: AppContext): void {
  registerListRoutes(app, context);
  registerMemberRoutes(app, context);
}

function registerListRoutes(app: ApiInstance, context: AppContext): void {
  async function sendStaffPage(reply: FastifyReply, form?: FormState): Promise<FastifyReply> {
    const members = await listStaffMembers(context.database);
    return sendPage(reply, <StaffPage members={members} form={form} />, form?.errors ? 422 : 200);
  }

  app.get(STAFF_PATH, (_request, reply) => sendStaffPage(reply));

  app.post(STAFF_PATH, async (request, reply) => {
    const { data, form } = parseForm(staffFormSchema, request.body);
    if (!data) return sendStaffPage(reply, form);
    const { email, role } = data;
    const isAdded = await addStaffMember(context, getStaffMember(request).email, email, role);
    if (isAdded) return redirectWithNotice(reply, STAFF_PATH, `${email} can now sign in.`);
    return sendStaffPage(reply, { ...form, errors: { email: 'This person already has access.' } });
  });
}

function registerMemberRoutes(app: ApiInstance, context: AppContext): void {
  const options = { schema: { params: z.object({ id: z.uuid() }) } };

  app.get(`${STAFF_PATH}/:id/role`, options, async (request, reply) => {
    const member = await getStaffMemberById(context.database, request.params.id);
    return sendPage(reply, <RolePage member={member} form={{ values: { role: member.role } }} />);
  });

  app.post(`${STAFF_PATH}/:id/role`, options, async (request, reply) => {
    const member = await getStaffMemberById(context.database, request.params.id);
    const { data, form } = parseForm(roleFormSchema, request.body);
    if (!data) return sendPage(reply, <RolePage member={member} form={form} />, 422);
    await changeStaffRole(context, getStaffMember(request).email, member, data.role);
    return redirectWithNotice(reply, STAFF_PATH, 'The role is saved.');
  });

  app.post(`${STAFF_PATH}/:id/remove`, options, async (request, reply) => {
    const member = await getStaffMemberById(context.database, request.params.id);
    await removeStaffMember(context, getStaffMember(request).email, member);
    return redirectWithNotice(reply, STAFF_PATH, 'Access removed.');
  });
}
