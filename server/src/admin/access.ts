import type { StaffRole } from '../db/schema/staff.ts';

export const OVERVIEW_PATH = '/admin';

/** An administrator opens every section, so an unlisted one is closed to all other roles. */
const SECTION_PATHS_BY_ROLE: Record<Exclude<StaffRole, 'administrator'>, [string, ...string[]]> = {
  inspector: ['/admin/inspection'],
  dispatcher: [OVERVIEW_PATH, '/admin/disruptions', '/admin/incidents'],
  support: ['/admin/reports', '/admin/travellers'],
  accountant: ['/admin/statements', '/admin/payments', '/admin/fares', '/admin/travellers'],
};

/** Returns `/admin/fares` for `/admin/fares/products/:id`. */
export function getSectionPath(routePath: string): string {
  return routePath.split('/').slice(0, 3).join('/');
}

/** `routePath` is the pattern of the matched route, never the URL that the client sent. */
export function canAccessRoute(role: StaffRole, routePath: string): boolean {
  return (
    role === 'administrator' || SECTION_PATHS_BY_ROLE[role].includes(getSectionPath(routePath))
  );
}

export function getHomePath(role: StaffRole): string {
  return role === 'administrator' ? OVERVIEW_PATH : SECTION_PATHS_BY_ROLE[role][0];
}
