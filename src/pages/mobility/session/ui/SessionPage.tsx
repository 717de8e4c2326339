import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSessionActive, useSession, type SessionQuery } from '@/entities/mobility-session';
import { useIsSignedIn, useRequireSignIn } from '@/shared/auth';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, ErrorState, ListSkeleton, NavigationHeader, Screen } from '@/shared/ui';

import { useStateChangeHaptic } from '../model/useStateChangeHaptic';
import { BikeRide } from './BikeRide';
import { CarpoolRide } from './CarpoolRide';
import { CarRental } from './CarRental';
import { SessionNotices } from './SessionNotices';
import { SessionSummary } from './SessionSummary';
import { TaxiRide } from './TaxiRide';

const RIDE_COMPONENTS = { bike: BikeRide, car: CarRental, taxi: TaxiRide, carpool: CarpoolRide };

function SessionFallback({ query }: { query: SessionQuery }): ReactElement {
  const { t } = useTranslation('mobility');
  const requireSignIn = useRequireSignIn();
  if (!useIsSignedIn()) {
    return (
      <EmptyState
        icon="account-lock-outline"
        title={t('session.guestTitle')}
        message={t('session.guestMessage')}
        action={{ label: t('session.signIn'), onPress: () => requireSignIn('booking') }}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View className="grow justify-end">
      <ListSkeleton />
    </View>
  );
}

export function SessionPage({ route }: ScreenProps<'MobilitySession'>): ReactElement {
  const query = useSession(route.params.sessionId);
  const { session } = query;
  useStateChangeHaptic(session?.state);

  if (!session) {
    return (
      <Screen header={<NavigationHeader icon="close" />}>
        <SessionFallback query={query} />
      </Screen>
    );
  }
  if (!isSessionActive(session)) return <SessionSummary session={session} />;

  const ActiveRide = RIDE_COMPONENTS[session.service];
  return (
    <ActiveRide key={session.id} session={session} notices={<SessionNotices query={query} />} />
  );
}
