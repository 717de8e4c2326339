import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegActionButton, type LegAction } from '@/features/book-leg';
import type { Leg } from '@/shared/api';
import { Badge } from '@/shared/ui';

interface RideFooterProps {
  leg: Leg;
  action: LegAction | null;
}

export function RideFooter({ leg, action }: RideFooterProps): ReactElement | null {
  const { t } = useTranslation('plan');
  if (leg.bookable === 'ticket' && leg.costCents === 0) {
    return (
      <View className="mt-2 items-start">
        <Badge icon="ticket-outline" label={t('ticket.sameTicket')} />
      </View>
    );
  }
  return (
    action && (
      <LegActionButton action={action} variant="tonal" size="small" className="mt-3 self-start" />
    )
  );
}
