import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { hashToken } from '../../src/modules/auth/secrets.ts';
import { listStaffMembers } from '../../src/modules/staff/staff-members.ts';
import { verifyStaffSession } from '../../src/modules/staff/staff-sessions.ts';
import { createReleasedDatabase } from '../support/released-database.ts';

const NOW = new Date('2027-03-16T08:00:00Z');

async function insertWithoutRole(database) {
  const member = { id: randomUUID(), email: 'ada@example.org', createdAt: NOW };
  await database.execute(
    sql`INSERT INTO staff_members (id, email, created_at) VALUES (${member.id}, ${member.email}, ${NOW})`,
  );
  return member;
}

it('keeps an existing staff member signed in, as an administrator', async () => {
  const { databaseUrl, database } = await createReleasedDatabase();
  const member = await insertWithoutRole(database);
  await database.execute(
    sql`INSERT INTO staff_sessions (token_hash, staff_member_id, expires_at)
        VALUES (${hashToken('token')}, ${member.id}, '2027-03-16T20:00:00Z')`,
  );

  await migrateDatabase(databaseUrl);

  expect(await verifyStaffSession(database, 'token', NOW)).toEqual({
    ...member,
    role: 'administrator',
  });
});

it('gives the least access to a staff member whom the previous release adds during an upgrade', async () => {
  const { databaseUrl, database } = await createReleasedDatabase();
  await migrateDatabase(databaseUrl);

  await insertWithoutRole(database);

  expect(await listStaffMembers(database)).toMatchObject([{ role: 'inspector' }]);
});
