import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { staffMembers } from '../../src/db/schema/staff.ts';
import { recordAuditEntry } from '../../src/modules/staff/audit-log.ts';
import { findStaffMember, listStaffMembers } from '../../src/modules/staff/staff-members.ts';
import { generateEmail, signInStaff, signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context } = await createTestApp();

let staff;
beforeEach(async () => {
  await context.database.delete(staffMembers);
  staff = await signInStaff(app, context);
});

async function getRole(email) {
  return (await findStaffMember(context.database, email))?.role;
}

describe('staff:add', () => {
  function runStaffAdd(...commandArguments) {
    const env = { ...process.env, DATABASE_URL: context.config.DATABASE_URL };
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/commands/add-staff.ts', ...commandArguments],
      { env },
    );
  }

  it('adds an administrator', async () => {
    await runStaffAdd('First@Example.org');

    expect(await getRole('first@example.org')).toBe('administrator');
  });

  it('changes the role of an existing staff member with --role', async () => {
    const { email } = await signInStaff(app, context, 'inspector');

    await runStaffAdd(email, '--role', 'accountant');

    expect(await getRole(email)).toBe('accountant');
  });
});

describe('adding a colleague', () => {
  it('gives them the chosen role', async () => {
    const email = generateEmail();

    await staff.post('/admin/staff', { email, role: 'dispatcher' });

    expect(await getRole(email)).toBe('dispatcher');
    expect((await staff.get('/admin/staff')).body).toContain(`<strong>${email}</strong>`);
  });

  it('needs a role', async () => {
    const email = generateEmail();

    const { body } = await staff.post('/admin/staff', { email });

    expect(body).toContain('Choose a role.');
    expect(await getRole(email)).toBeUndefined();
  });
});

describe('revoking access', () => {
  it('signs a removed colleague out at once', async () => {
    const colleague = await signInStaff(app, context);

    await staff.post(`/admin/staff/${colleague.id}/remove`);

    expect((await colleague.get('/admin')).statusCode).toBe(303);
  });

  it('applies a new role to a running session', async () => {
    const colleague = await signInStaff(app, context);

    await staff.post(`/admin/staff/${colleague.id}/role`, { role: 'inspector' });

    expect((await colleague.get('/admin/fares')).statusCode).toBe(403);
  });

  it.each(['remove', 'role'])('refuses /%s for the signed-in staff member', async (action) => {
    await signInStaff(app, context);

    const response = await staff.post(`/admin/staff/${staff.id}/${action}`, { role: 'inspector' });

    expect(response.statusCode).toBe(409);
    expect((await staff.get('/admin/staff')).statusCode).toBe(200);
  });

  it.each(['remove', 'role'])(
    'keeps one of two administrators who post /%s for each other',
    async (action) => {
      const colleague = await signInStaff(app, context);

      await Promise.all([
        staff.post(`/admin/staff/${colleague.id}/${action}`, { role: 'inspector' }),
        colleague.post(`/admin/staff/${staff.id}/${action}`, { role: 'inspector' }),
      ]);

      const members = await listStaffMembers(context.database);
      expect(members.filter(({ role }) => role === 'administrator')).toHaveLength(1);
    },
  );
});

describe('an inspector', () => {
  it('starts on the inspection page', async () => {
    const inspector = await signInStaff(app, context, 'inspector');

    expect((await inspector.get('/admin')).headers.location).toBe('/admin/inspection');
  });

  it('sees no link to another section', async () => {
    const inspector = await signInStaff(app, context, 'inspector');

    const [navigation] = (await inspector.get('/admin/inspection')).body.match(/<nav.*<\/nav>/);

    expect(navigation.match(/href="[^"]+"/g)).toEqual(['href="/admin/inspection"']);
  });
});

describe('the audit log', () => {
  it('records a new colleague with their role', async () => {
    const email = generateEmail();

    await staff.post('/admin/staff', { email, role: 'support' });

    expect((await staff.get('/admin/audit')).body).toContain(
      `Added a staff member</strong><small>${email}: support`,
    );
  });

  it('records a change of role', async () => {
    const { id, email } = await signInStaff(app, context, 'inspector');

    await staff.post(`/admin/staff/${id}/role`, { role: 'accountant' });

    expect((await staff.get('/admin/audit')).body).toContain(
      `Changed a role</strong><small>${email}: accountant`,
    );
  });

  it('links to the traveller of an entry', async () => {
    const { userId } = await signInTraveller(context);

    await staff.post(`/admin/travellers/${userId}/reset-moves`);

    expect((await staff.get('/admin/audit')).body).toContain(`href="/admin/travellers/${userId}"`);
  });

  it('continues the audit log on the next page without a gap', async () => {
    for (const index of range(51)) {
      await recordAuditEntry(context, context.database, {
        staffEmail: staff.email,
        action: `[${index}]`,
        detail: '',
      });
    }

    const firstPage = await staff.get('/admin/audit');
    const secondPage = await staff.get(firstPage.body.match(/\/admin\/audit\?before=\d+/)[0]);

    expect(firstPage.body.match(/\[\d+]/g)).toHaveLength(50);
    expect(secondPage.body.match(/\[\d+]/g)).toEqual(['[0]']);
  });
});
