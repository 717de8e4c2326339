import type { AppContext } from '../../src/modules/context.ts';
import { addStaffMember } from '../../src/modules/staff/staff-members.ts';

export async function seedStaff(context: AppContext): Promise<void> {
  await addStaffMember(context, 'Development seed', 'staff@vialo.test');
}
