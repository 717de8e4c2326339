import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/entities/account';
import { joinSpoken } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Card, IconCircle, ListRow, Skeleton } from '@/shared/ui';

export function PersonalDetailsCard(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { data: account, isLoading } = useAccount();
  return (
    <Card isPadded={false} className="py-1">
      <ListRow
        leading={<IconCircle name="account" />}
        title={account?.displayName || t('details.title')}
        subtitle={isLoading ? <Skeleton className="mt-1.5 h-3 w-40" /> : account?.email}
        aria-label={joinSpoken([t('details.title'), account?.displayName, account?.email])}
        hasChevron
        onPress={() => navigation.navigate('PersonalDetails')}
      />
    </Card>
  );
}
