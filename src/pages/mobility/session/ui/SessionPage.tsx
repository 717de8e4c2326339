import type { ReactElement } from 'react';

import { isSessionActive, useSession } from '@/entities/mobility-session';
import type { ScreenProps } from '@/shared/navigation';

import { useStateChangeHaptic } from '../model/useStateChangeHaptic';
import { BikeRide } from './BikeRide';
import { CarpoolRide } from './CarpoolRide';
import { CarRental } from './CarRental';
import { SessionFallback } from './SessionFallback';
import { SessionNotices } from './SessionNotices';
import { SessionSummary } from './SessionSummary';
import { TaxiRide } from './TaxiRide';

const RIDE_COMPONENTS = { bike: BikeRide, car: CarRental, taxi: TaxiRide, carpool: CarpoolRide };

export function SessionPage({ route }: ScreenProps<'MobilitySession'>): ReactElement {
  const query = useSession(route.params.sessionId);
  const { session } = query;
  useStateChangeHaptic(session?.state);

  if (!session) return <SessionFallback query={query} />;
  if (!isSessionActive(session)) return <SessionSummary session={session} />;

  const ActiveRide = RIDE_COMPONENTS[session.service];
  return (
    <ActiveRide key={session.id} session={session} notices={<SessionNotices query={query} />} />
  );
}
