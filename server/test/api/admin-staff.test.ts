import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { recordAuditEntry } from '../../src/modules/staff/audit-log.ts';
import { generateEmail, signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context } = await createTestApp();
const staff = await signInStaff(app, context);

it('adds a staff member from the command line', async () => {
  const env = { ...process.env, DATABASE_URL: context.config.DATABASE_URL };

  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/add-staff.ts', 'First@Example.org'],
    { env },
  );

  expect((await staff.get('/admin/staff')).body).toContain('<strong>first@example.org</strong>');
});

it('adds a colleague and records it in the audit log', async () => {
  const email = generateEmail();

  await staff.post('/admin/staff', { email });

  expect((await staff.get('/admin/staff')).body).toContain(`<strong>${email}</strong>`);
  expect((await staff.get('/admin/audit')).body).toContain(
    `Added a staff member</strong><small>${email}`,
  );
});

it('signs a removed colleague out at once', async () => {
  const colleague = await signInStaff(app, context);

  await staff.post(`/admin/staff/${colleague.id}/remove`);

  expect((await colleague.get('/admin')).statusCode).toBe(303);
});

it('refuses to remove the signed-in staff member', async () => {
  const response = await staff.post(`/admin/staff/${staff.id}/remove`);

  expect(response.statusCode).toBe(409);
  expect((await staff.get('/admin/staff')).statusCode).toBe(200);
});

it('continues the audit log on the next page without a gap', async () => {
  for (let index = 0; index <= 50; index++) {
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
