import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredNotice } from '@/entities/account';
import { OverdueNotice } from '@/entities/billing';
import { ServiceShortcuts } from '@/entities/mobility-session';
import { useIsOffline } from '@/shared/api';
import { useAccountId } from '@/shared/auth';
import { useAppNavigation } from '@/shared/navigation';
import { Button, LargeHeader, Screen } from '@/shared/ui';

import { GuestCard } from './GuestCard';
import { RecentHistory } from './RecentHistory';
import { WalletContent } from './WalletContent';

export function WalletPage(): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const hasAccount = useAccountId() !== null;
  const isOffline = useIsOffline();

  const buyButton = (
    <Button
      label={t('buy.shortAction')}
      aria-label={t('buy.title')}
      icon="plus"
      variant="secondary"
      size="small"
      isDisabled={isOffline}
      onPress={() => navigation.navigate('BuyTicket')}
    />
  );
  return (
    <Screen
      header={<LargeHeader title={t('title')} trailing={buyButton} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <SessionExpiredNotice />
      <OverdueNotice />
      {hasAccount ? <WalletContent /> : <GuestCard />}
      <ServiceShortcuts />
      {hasAccount && <RecentHistory />}
    </Screen>
  );
}
