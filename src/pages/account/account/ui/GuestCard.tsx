import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/entities/account';
import { useRegion } from '@/shared/api';
import { Card, Text } from '@/shared/ui';

export function GuestCard(): ReactElement {
  const { t } = useTranslation('account');
  const hasRides = useRegion().services.length > 0;
  return (
    <Card className="gap-3">
      <Text role="heading" variant="title">
        {t('guest.title')}
      </Text>
      <SignInPrompt
        benefits={[
          { icon: 'ticket-outline', text: t(hasRides ? 'guest.ticketsAndRides' : 'guest.tickets') },
          { icon: 'star-outline', text: t('guest.favourites') },
          { icon: 'receipt-text-outline', text: t('guest.statement') },
        ]}
      />
    </Card>
  );
}
