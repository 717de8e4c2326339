import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardLabel, usePaymentMethods, useSavePostpaidConsent } from '@/entities/billing';
import { useAddCard } from '@/features/checkout';
import { useRegion } from '@/shared/api';
import { useFormatters } from '@/shared/lib';
import type { ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  Button,
  IconCircle,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  Text,
} from '@/shared/ui';

const TERMS = [
  { key: 'statement', icon: 'receipt-text-outline' },
  { key: 'charge', icon: 'calendar-month-outline' },
  { key: 'limit', icon: 'gauge' },
  { key: 'withdrawal', icon: 'toggle-switch-off-outline' },
] as const;

export function PostpaidConsentPage({ navigation }: ScreenProps<'PostpaidConsent'>): ReactElement {
  const { t } = useTranslation('wallet');
  const limit = useFormatters().formatMoney(useRegion().limits.creditLimitCents);
  const getCardLabel = useCardLabel('spoken');
  const defaultCard = usePaymentMethods().data?.paymentMethods.find((card) => card.isDefault);
  const { addCard, isPending: isAddingCard } = useAddCard();
  const { mutate: saveConsent, isPending } = useSavePostpaidConsent();

  const footer = (
    <ActionBar>
      <Text variant="caption" color="text-secondary">
        {defaultCard
          ? t('postpaid.mandate', { card: getCardLabel(defaultCard) })
          : t('postpaid.cardRequired')}
      </Text>
      {defaultCard ? (
        <Button
          label={t('postpaid.agree')}
          isPending={isPending}
          onPress={() => saveConsent(true, { onSuccess: () => navigation.goBack() })}
        />
      ) : (
        <Button
          label={t('checkout.addCard')}
          icon="credit-card-plus-outline"
          isPending={isAddingCard}
          onPress={addCard}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen header={<NavigationHeader icon="close" title={t('postpaid.title')} />} footer={footer}>
      <Text role="heading" variant="display" className="py-2">
        {t('postpaid.heading')}
      </Text>
      <ListCard>
        {TERMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconCircle name={icon} />}
            title={t(`postpaid.terms.${key}.title`, { limit })}
            subtitle={t(`postpaid.terms.${key}.message`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
