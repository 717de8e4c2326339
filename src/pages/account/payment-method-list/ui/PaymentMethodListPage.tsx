import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BalanceCard,
  QueryFallback,
  useOfflineAgeText,
  usePaymentMethods,
} from '@/entities/billing';
import { AddCardRow, useAddCard } from '@/features/checkout';
import type { PaymentMethodList } from '@/shared/api';
import { EmptyState, Icon, ListCard, NavigationHeader, Screen, Text } from '@/shared/ui';

import { SavedCardRow } from './SavedCardRow';

function CardList({
  list: { paymentMethods, postpaidEnabled },
}: {
  list: PaymentMethodList;
}): ReactElement {
  const { t } = useTranslation('wallet');
  const { addCard, isPending } = useAddCard();

  if (paymentMethods.length === 0) {
    return (
      <EmptyState
        icon="credit-card-outline"
        title={t('card.emptyTitle')}
        message={t('card.emptyMessage')}
        action={{ label: t('card.add'), isPending, onPress: addCard }}
      />
    );
  }
  return (
    <ListCard>
      {paymentMethods.map((card) => (
        <SavedCardRow
          key={card.id}
          card={card}
          endsPostpaid={postpaidEnabled && paymentMethods.length === 1}
        />
      ))}
      <AddCardRow />
    </ListCard>
  );
}

export function PaymentMethodListPage(): ReactElement {
  const { t } = useTranslation('wallet');
  const query = usePaymentMethods();
  const ageText = useOfflineAgeText(query.dataUpdatedAt);
  return (
    <Screen
      header={<NavigationHeader title={t('card.listTitle')} overline={ageText} />}
      onRefresh={query.refetch}
    >
      {query.data ? <CardList list={query.data} /> : <QueryFallback query={query} />}
      <BalanceCard />
      <View className="flex-row gap-2 px-1">
        <Icon name="lock-outline" size={17} color="text-secondary" />
        <Text variant="caption" color="text-secondary" className="flex-1">
          {t('card.privacy')}
        </Text>
      </View>
    </Screen>
  );
}
