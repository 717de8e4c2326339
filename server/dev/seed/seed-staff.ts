import { STAFF_ROLES } from '../../src/db/schema/staff.ts';
import type { AppContext } from '../../src/modules/context.ts';
import { addStaffMember } from '../../src/modules/staff/staff-members.ts';

export async function seedStaff(context: AppContext): Promise<void> {
  for (const role of STAFF_ROLES) {
    const localPart = role === 'administrator' ? 'staff' : role;
    await addStaffMember(context, 'Development seed', `${localPart}@vialo.test`, role);
  }
}
