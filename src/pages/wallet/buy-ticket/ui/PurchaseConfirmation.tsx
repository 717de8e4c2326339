import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/entities/billing';
import { ProductIcon, TicketButton, useTicketText, useUsableTickets } from '@/entities/ticket';
import { SuccessScreen } from '@/features/checkout';
import type { PurchaseSummary } from '@/shared/api';
import { joinSpoken, useFormatters } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ListCard, Text } from '@/shared/ui';

export type CompletedPurchase = PurchaseSummary & { firstTicketId: string | undefined };

export function PurchaseConfirmation({ purchase }: { purchase: CompletedPurchase }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const { formatProduct } = useTicketText();
  const navigation = useAppNavigation();
  const ticket = useUsableTickets().find(({ id }) => id === purchase.firstTicketId);
  const { product, quantity: count } = purchase;
  const name = formatProduct(product, count);
  const total = formatMoney(purchase.totalCents);
  const paymentText = t(`buy.paidWith.${purchase.payWith}`);

  // "Done" takes the position of "Pay", so that a repeated tap cannot validate the ticket.
  const actions = (
    <>
      {ticket && <TicketButton ticket={ticket} variant="tonal" replacesScreen />}
      <Button label={t('checkout.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <SuccessScreen
      title={t('buy.successTitle', { count })}
      message={t('buy.successMessage', { count })}
      actions={actions}
    >
      <ListCard>
        <AmountRow
          aria-label={joinSpoken([name, total, paymentText])}
          leading={<ProductIcon product={product} />}
          title={name}
          subtitle={paymentText}
          amount={
            <Text variant="heading" isTabular>
              {total}
            </Text>
          }
        />
      </ListCard>
    </SuccessScreen>
  );
}
