import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { StaffMember } from '../db/schema/staff.ts';

/** What every page needs from the request and the region. */
interface PageContextValue {
  path: string;
  csrfToken: string;
  staffMember: StaffMember | null;
  notice: string | undefined;
  region: { name: string; timeZone: string; currency: string };
}

declare module 'fastify' {
  interface FastifyInstance {
    adminRegion: PageContextValue['region'];
  }
}

export const PageContext = createContext<PageContextValue | null>(null);

export function usePageContext(): PageContextValue {
  const value = useContext(PageContext);
  if (!value) throw new Error('PageContext is missing: render the page with sendPage');
  return value;
}

export function useStaffMember(): StaffMember {
  const { staffMember, path } = usePageContext();
  if (!staffMember) throw new Error(`Route ${path} has isPublic=true, so it has no staff member`);
  return staffMember;
}
