import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillingSummary } from '@/entities/billing';
import { useIsOffline } from '@/shared/api';
import { IconCircle, ListRow, Spinner, Text } from '@/shared/ui';

import { useAddCard } from '../model/useAddCard';

interface AddCardRowProps {
  onAdded?: (paymentMethodId: string) => void;
  isDisabled?: boolean;
  isInset?: boolean;
}

export function AddCardRow({ onAdded, isDisabled, isInset }: AddCardRowProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { data: summary } = useBillingSummary();
  const { addCard, isPending } = useAddCard(onAdded);
  const isOffline = useIsOffline();
  return (
    <ListRow
      leading={<IconCircle name="plus" />}
      title={
        <Text weight="semibold" color="brand">
          {t('card.add')}
        </Text>
      }
      subtitle={summary?.isBlocked && t('card.addWhileBlocked')}
      trailing={isPending && <Spinner />}
      isInset={isInset}
      isDisabled={isDisabled || isOffline || isPending}
      onPress={addCard}
    />
  );
}
