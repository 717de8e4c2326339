import type { StaffRole } from '../db/schema/staff.ts';
import { canAccessRoute } from './access.ts';
import type { IconName } from './components/icon.tsx';

interface NavigationGroup {
  title: string;
  links: { label: string; path: string; icon: IconName }[];
}

export const NAVIGATION: NavigationGroup[] = [
  {
    title: 'Network',
    links: [
      { label: 'Overview', path: '/admin', icon: 'mdiViewDashboardOutline' },
      { label: 'Disruptions', path: '/admin/disruptions', icon: 'mdiAlertOutline' },
      { label: 'Road incidents', path: '/admin/incidents', icon: 'mdiTrafficCone' },
    ],
  },
  {
    title: 'Sales',
    links: [
      { label: 'Inspection', path: '/admin/inspection', icon: 'mdiQrcodeScan' },
      { label: 'Fares', path: '/admin/fares', icon: 'mdiTagOutline' },
      { label: 'Statements', path: '/admin/statements', icon: 'mdiFileDocumentOutline' },
      { label: 'Payments', path: '/admin/payments', icon: 'mdiCreditCardOutline' },
      { label: 'Reports', path: '/admin/reports', icon: 'mdiMessageAlertOutline' },
      { label: 'Travellers', path: '/admin/travellers', icon: 'mdiAccountSearchOutline' },
    ],
  },
  {
    title: 'Administration',
    links: [
      { label: 'Staff', path: '/admin/staff', icon: 'mdiAccountKeyOutline' },
      { label: 'Audit log', path: '/admin/audit', icon: 'mdiHistory' },
    ],
  },
];

export function getNavigation(role: StaffRole): NavigationGroup[] {
  return NAVIGATION.map(({ title, links }) => ({
    title,
    links: links.filter(({ path }) => canAccessRoute(role, path)),
  })).filter(({ links }) => links.length > 0);
}
