import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredNotice } from '@/entities/account';
import { useRegion } from '@/shared/api';
import { useAccountId } from '@/shared/auth';
import { APP_VERSION } from '@/shared/config';
import { LargeHeader, Screen, Text } from '@/shared/ui';

import { BillingSection } from './BillingSection';
import { GuestCard } from './GuestCard';
import { LineAlertsSection } from './LineAlertsSection';
import { PersonalDetailsCard } from './PersonalDetailsCard';
import { SessionActions } from './SessionActions';
import { SettingsSection } from './SettingsSection';

export function AccountPage(): ReactElement {
  const { t } = useTranslation('account');
  const region = useRegion();
  const queryClient = useQueryClient();
  const hasAccount = useAccountId() !== null;

  return (
    <Screen
      header={<LargeHeader title={t('title')} />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {hasAccount ? (
        <>
          <SessionExpiredNotice />
          <PersonalDetailsCard />
          <BillingSection />
          <LineAlertsSection />
        </>
      ) : (
        <GuestCard />
      )}
      <SettingsSection hasAccount={hasAccount} />
      {hasAccount && <SessionActions />}
      <Text variant="caption" color="text-secondary" className="pt-1 text-center">
        {t('version', { version: APP_VERSION, region: region.name })}
      </Text>
    </Screen>
  );
}
