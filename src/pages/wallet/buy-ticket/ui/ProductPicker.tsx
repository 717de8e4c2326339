import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductIcon, useTicketText } from '@/entities/ticket';
import type { ListedProduct } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { joinDetails, joinSpoken, useFormatters } from '@/shared/lib';
import { Badge, Card, Chip, ListRow, Text } from '@/shared/ui';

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
      <ListRow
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
        trailing={
          <Text variant="heading" isTabular>
            {price}
          </Text>
        }
      />
    </Card>
  );
}

interface ProductPickerProps {
  products: ListedProduct[];
  selectedProduct: ListedProduct;
  /** Undefined while the selection is locked. */
  onSelect?: (productId: string) => void;
}

/** Lists the products of one network at a time. */
export function ProductPicker({
  products,
  selectedProduct,
  onSelect,
}: ProductPickerProps): ReactElement {
  const { formatNetwork } = useTicketText();
  const selectedNetwork = formatNetwork(selectedProduct);
  const firstProducts = uniqBy(products, formatNetwork);
  return (
    <View className="gap-2">
      {firstProducts.length > 1 && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {firstProducts.map((product) => (
            <Chip
              key={product.id}
              label={formatNetwork(product)}
              isSelected={formatNetwork(product) === selectedNetwork}
              onPress={() => onSelect?.(product.id)}
            />
          ))}
        </View>
      )}
      {products
        .filter((product) => formatNetwork(product) === selectedNetwork)
        .map((product) => (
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
