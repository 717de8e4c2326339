import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AmountRow } from '@/entities/billing';
import { ProductIcon, useTicketText } from '@/entities/ticket';
import type { ListedProduct } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Badge, Card, Chip, Text } from '@/shared/ui';

interface ProductCardProps {
  product: ListedProduct;
  isSelected: boolean;
  onPress: () => void;
}

function ProductCard({ product, isSelected, onPress }: ProductCardProps): ReactElement {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { priceCents, savingCents, trips } = product;
  const name = product.name[language];
  const price = formatMoney(priceCents);
  const saving = savingCents > 0 && t('buy.saving', { amount: formatMoney(savingCents) });
  const details = [
    product.description[language],
    trips > 1 && t('buy.pricePerTrip', { amount: formatMoney(Math.round(priceCents / trips)) }),
  ];

  return (
    <Card
      aria-label={joinSpoken([name, price, ...details, saving])}
      isPadded={false}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View aria-hidden>
        <AmountRow
          leading={<ProductIcon product={product} />}
          title={
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              <Text weight="semibold" className="shrink">
                {name}
              </Text>
              {saving ? <Badge label={saving} tone="success" /> : null}
            </View>
          }
          subtitle={joinDetails(details)}
          amount={
            <Text variant="heading" isTabular>
              {price}
            </Text>
          }
        />
      </View>
    </Card>
  );
}

interface ProductPickerProps {
  products: ListedProduct[];
  selectedProduct: ListedProduct;
  /** Undefined while the selection is locked. */
  onSelect?: (productId: string) => void;
}

function NetworkChips({
  products,
  selectedProduct,
  onSelect,
}: ProductPickerProps): ReactElement | null {
  const { formatNetwork } = useTicketText();
  const firstProducts = uniqBy(products, formatNetwork);

  if (firstProducts.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {firstProducts.map((product) => {
        const isSelected = formatNetwork(product) === formatNetwork(selectedProduct);
        return (
          <Chip
            key={product.id}
            role="radio"
            label={formatNetwork(product)}
            isSelected={isSelected}
            onPress={() => onSelect?.(isSelected ? selectedProduct.id : product.id)}
          />
        );
      })}
    </ScrollView>
  );
}

/** Lists the products of one network at a time. */
export function ProductPicker(props: ProductPickerProps): ReactElement {
  const { products, selectedProduct, onSelect } = props;
  const { formatNetwork } = useTicketText();
  const networkProducts = products.filter(
    (product) => formatNetwork(product) === formatNetwork(selectedProduct),
  );
  return (
    <View className="gap-2">
      <NetworkChips {...props} />
      {networkProducts.map((product) => (
        <ProductCard
          key={product.id}
          product={product}
          isSelected={product.id === selectedProduct.id}
          onPress={() => onSelect?.(product.id)}
        />
      ))}
    </View>
  );
}
