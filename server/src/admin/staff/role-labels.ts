import type { StaffRole } from '../../db/schema/staff.ts';

export const ROLE_LABELS: Record<StaffRole, { label: string; hint: string }> = {
  inspector: { label: 'Inspector', hint: 'Checks tickets' },
  dispatcher: { label: 'Dispatcher', hint: 'Publishes disruptions and incidents' },
  support: { label: 'Support agent', hint: 'Answers reports and gives credits' },
  accountant: { label: 'Accountant', hint: 'Manages fares and billing' },
  administrator: { label: 'Administrator', hint: 'Uses every page and manages staff' },
};
