import type { ReactNode } from 'react';

import type { MobilitySession } from '@/shared/api';

export interface ActiveRideProps {
  session: MobilitySession;
  /** Shown below the heading. */
  notices: ReactNode;
}
