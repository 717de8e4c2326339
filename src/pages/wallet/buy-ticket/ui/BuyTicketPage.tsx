import { omit } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProducts, useWallet } from '@/entities/ticket';
import { MoveTicketsCard } from '@/features/move-tickets';
import type { Purchase } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import { EmptyState, ErrorState, ListSkeleton, NavigationHeader, Screen } from '@/shared/ui';

import { PurchaseConfirmation, type CompletedPurchase } from './PurchaseConfirmation';
import { PurchaseForm } from './PurchaseForm';

export function BuyTicketPage({ navigation, route }: ScreenProps<'BuyTicket'>): ReactElement {
  const { t } = useTranslation(['wallet', 'ui']);
  const { data, error, isFetching, refetch } = useProducts();
  const wallet = useWallet().query.data;
  const [productId, setProductId] = useState(route.params?.productId);
  const [quantity, setQuantity] = useState(1);
  const [purchase, setPurchase] = useState<CompletedPurchase>();
  const products = data?.products ?? [];
  const product = products.find(({ id }) => id === productId) ?? products[0];
  const header = <NavigationHeader icon="close" title={t('buy.title')} />;

  function showConfirmation(result: Purchase): void {
    setPurchase({ ...omit(result, ['tickets']), firstTicketId: result.tickets[0]?.id });
  }

  function renderFallback(): ReactElement {
    if (wallet?.isOnOtherDevice) return <MoveTicketsCard movesLeft={wallet.movesLeft} />;
    if (error)
      return <ErrorState error={error} onRetry={() => void refetch()} isRetrying={isFetching} />;
    if (!data) return <ListSkeleton />;
    return (
      <EmptyState
        icon="ticket-outline"
        title={t('buy.emptyTitle')}
        message={t('buy.emptyMessage')}
        action={{ label: t('ui:action.back'), onPress: navigation.goBack }}
      />
    );
  }

  if (purchase) return <PurchaseConfirmation purchase={purchase} />;
  if (!product || wallet?.isOnOtherDevice)
    return <Screen header={header}>{renderFallback()}</Screen>;
  return (
    <PurchaseForm
      header={header}
      products={products}
      product={product}
      quantity={quantity}
      onSelectProduct={setProductId}
      onChangeQuantity={setQuantity}
      onPurchased={showConfirmation}
    />
  );
}
