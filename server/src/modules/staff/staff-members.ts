import { and, eq, ne } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import { staffMembers, type StaffMember, type StaffRole } from '../../db/schema/staff.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { recordAuditEntry } from './audit-log.ts';

type StaffContext = Pick<AppContext, 'database' | 'clock'>;

export async function listStaffMembers(database: Queryable): Promise<StaffMember[]> {
  return database.select().from(staffMembers).orderBy(staffMembers.email);
}

export async function findStaffMember(
  database: Queryable,
  email: string,
): Promise<StaffMember | undefined> {
  const [member] = await database.select().from(staffMembers).where(eq(staffMembers.email, email));
  return member;
}

export async function getStaffMemberById(database: Queryable, id: string): Promise<StaffMember> {
  const [member] = await database.select().from(staffMembers).where(eq(staffMembers.id, id));
  if (!member) throw new ApiError(404, 'staff_member_not_found', `No staff member has id="${id}"`);
  return member;
}

/** Returns false when `email` already belongs to a staff member. */
export async function addStaffMember(
  context: StaffContext,
  actorEmail: string,
  email: string,
  role: StaffRole,
): Promise<boolean> {
  return context.database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(staffMembers)
      .values({ email, role, createdAt: context.clock.now() })
      .onConflictDoNothing();
    if (rowCount === 0) return false;
    await recordAuditEntry(context, transaction, {
      staffEmail: actorEmail,
      action: 'Added a staff member',
      detail: `${email}: ${role}`,
    });
    return true;
  });
}

export async function changeStaffRole(
  context: StaffContext,
  actorEmail: string,
  member: StaffMember,
  role: StaffRole,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    if (role !== 'administrator') await assertAccessIsRevocable(transaction, actorEmail, member);
    const { rowCount } = await transaction
      .update(staffMembers)
      .set({ role })
      .where(and(eq(staffMembers.id, member.id), ne(staffMembers.role, role)));
    if (rowCount === 0) return;
    await recordAuditEntry(context, transaction, {
      staffEmail: actorEmail,
      action: 'Changed a role',
      detail: `${member.email}: ${role}`,
    });
  });
}

/** Also ends the member's sessions, by cascade. */
export async function removeStaffMember(
  context: StaffContext,
  actorEmail: string,
  member: StaffMember,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await assertAccessIsRevocable(transaction, actorEmail, member);
    const { rowCount } = await transaction
      .delete(staffMembers)
      .where(eq(staffMembers.id, member.id));
    if (rowCount === 0) return;
    await recordAuditEntry(context, transaction, {
      staffEmail: actorEmail,
      action: 'Removed a staff member',
      detail: member.email,
    });
  });
}

async function assertAccessIsRevocable(
  transaction: Transaction,
  actorEmail: string,
  { id, email }: StaffMember,
): Promise<void> {
  if (email === actorEmail)
    throw new ApiError(409, 'own_staff_account', `Staff member id="${id}" is the requester`);
  // The row locks keep two administrators from revoking each other's access concurrently.
  const administrators = await transaction
    .select()
    .from(staffMembers)
    .where(eq(staffMembers.role, 'administrator'))
    .orderBy(staffMembers.id)
    .for('no key update');
  if (administrators.length === 1 && administrators[0]?.id === id)
    throw new ApiError(
      409,
      'last_administrator',
      `Staff member id="${id}" is the last administrator`,
    );
}
