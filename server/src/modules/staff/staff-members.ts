import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { staffMembers, type StaffMember } from '../../db/schema/staff.ts';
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
  const [staffMember] = await database
    .select()
    .from(staffMembers)
    .where(eq(staffMembers.email, email));
  return staffMember;
}

/** Returns false when `email` already belongs to a staff member. */
export async function addStaffMember(
  context: StaffContext,
  staffEmail: string,
  email: string,
): Promise<boolean> {
  return context.database.transaction(async (transaction) => {
    const rows = await transaction
      .insert(staffMembers)
      .values({ email, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (rows.length === 0) return false;
    await recordAuditEntry(context, transaction, {
      staffEmail,
      action: 'Added a staff member',
      detail: email,
    });
    return true;
  });
}

/** Also ends the member's sessions, by cascade. */
export async function removeStaffMember(
  context: StaffContext,
  staffEmail: string,
  staffMemberId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const [removed] = await transaction
      .delete(staffMembers)
      .where(eq(staffMembers.id, staffMemberId))
      .returning();
    if (!removed) return;
    if (removed.email === staffEmail) {
      throw new ApiError(409, 'own_staff_account', 'Only a colleague can remove your access.');
    }
    await recordAuditEntry(context, transaction, {
      staffEmail,
      action: 'Removed a staff member',
      detail: removed.email,
    });
  });
}
