import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExpiredNotice, useAccount } from '@/entities/account';
import { ErrorState, ListSkeleton, NavigationHeader, Screen } from '@/shared/ui';

import { PersonalDetailsForm } from './PersonalDetailsForm';

export function PersonalDetailsPage(): ReactElement {
  const { t } = useTranslation('account');
  const { data: account, error, isLoading, refetch } = useAccount();

  if (account) return <PersonalDetailsForm key={account.id} account={account} />;
  return (
    <Screen header={<NavigationHeader title={t('details.title')} />}>
      <SessionExpiredNotice />
      {isLoading && <ListSkeleton rowCount={2} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
