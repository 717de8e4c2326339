import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTicketText } from '@/entities/ticket';
import {
  CheckoutBar,
  CheckoutButton,
  PaymentChoice,
  PendingRequestCards,
  useCheckout,
} from '@/features/checkout';
import { useRegion, type ListedProduct, type Purchase } from '@/shared/api';
import { joinDetails, useFormatters } from '@/shared/lib';
import { Card, Screen, Stepper } from '@/shared/ui';

import { ProductPicker } from './ProductPicker';

interface PurchaseFormProps {
  header: ReactElement;
  products: ListedProduct[];
  product: ListedProduct;
  quantity: number;
  onSelectProduct: (productId: string) => void;
  onChangeQuantity: (quantity: number) => void;
  onPurchased: (purchase: Purchase) => void;
}

export function PurchaseForm({
  header,
  products,
  product,
  quantity,
  onSelectProduct,
  onChangeQuantity,
  onPurchased,
}: PurchaseFormProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const { formatProduct } = useTicketText();
  const { maxTicketQuantity } = useRegion().limits;
  const checkout = useCheckout('purchaseTickets', { onSuccess: onPurchased });
  // The server computes the amount, and refuses the purchase if it differs from the one shown.
  const expectedTotalCents = product.priceCents * quantity;
  const total = formatMoney(expectedTotalCents);

  function submitPurchase(): void {
    const description = joinDetails([formatProduct(product, quantity), total]);
    checkout.submit({ productId: product.id, quantity, expectedTotalCents }, description);
  }

  const footer = (
    <CheckoutBar checkout={checkout} summary={{ label: t('statement.total'), value: total }}>
      <CheckoutButton
        checkout={checkout}
        label={t('checkout.pay', { amount: total })}
        pendingLabel={t('checkout.paying')}
        onPress={submitPurchase}
      />
    </CheckoutBar>
  );
  return (
    <Screen header={header} footer={footer}>
      {!checkout.status && <PendingRequestCards />}
      <ProductPicker
        products={products}
        selectedProduct={product}
        onSelect={checkout.isBusy ? undefined : onSelectProduct}
      />
      <Card isPadded={false} className="mt-1 px-4 py-2.5">
        <Stepper
          label={t('buy.quantity')}
          value={quantity}
          min={checkout.isBusy ? quantity : 1}
          max={checkout.isBusy ? quantity : maxTicketQuantity}
          onChange={onChangeQuantity}
        />
      </Card>
      <PaymentChoice checkout={checkout} />
    </Screen>
  );
}
