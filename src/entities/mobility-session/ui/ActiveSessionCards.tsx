import type { ReactElement } from 'react';

import { ModeCircle } from '@/entities/line/@x/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Card, ListRow } from '@/shared/ui';

import { useUnfinishedSessions } from '../model/sessionQueries';
import { useSessionStatus } from '../model/useSessionStatus';

function SessionCard({ session }: { session: MobilitySession }): ReactElement {
  const navigation = useAppNavigation();
  const { title, spokenTitle = title, subtitle } = useSessionStatus(session);
  return (
    <Card isPadded={false} className="py-0.5">
      <ListRow
        leading={<ModeCircle mode={session.service} />}
        title={title}
        subtitle={subtitle}
        aria-label={joinSpoken([spokenTitle, subtitle])}
        hasChevron
        onPress={() => navigation.navigate('MobilitySession', { sessionId: session.id })}
      />
    </Card>
  );
}

/** A completed session keeps its card until it has a price, and with it a line in the history. */
export function ActiveSessionCards(): ReactElement[] {
  return useUnfinishedSessions().map((session) => (
    <SessionCard key={session.id} session={session} />
  ));
}
