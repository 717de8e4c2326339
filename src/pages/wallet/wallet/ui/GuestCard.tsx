import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInPrompt } from '@/entities/account';
import { TICKET_COLORS, TicketStripes, useProducts, useTicketText } from '@/entities/ticket';
import { useFormatters } from '@/shared/lib';
import { Card, Icon, Text } from '@/shared/ui';

/** Returns undefined unless a product on sale has a fare cap. */
function useFareCapText(): string | undefined {
  const { t } = useTranslation('wallet');
  const { formatMoney } = useFormatters();
  const { formatNetwork } = useTicketText();
  const product = useProducts().data?.products.find(({ capCents }) => capCents);

  if (!product?.capCents) return undefined;
  return t('guest.bestPrice', {
    network: formatNetwork(product),
    amount: formatMoney(product.capCents),
  });
}

export function GuestCard(): ReactElement {
  const { t } = useTranslation('wallet');
  const fareCapText = useFareCapText();
  return (
    <Card isPadded={false}>
      <View className="overflow-hidden rounded-t-card">
        <TicketStripes />
        <View className="flex-row items-center gap-4 px-4 py-6">
          <Text role="heading" variant="title" customColor={TICKET_COLORS.text} className="flex-1">
            {t('guest.title')}
          </Text>
          <Icon name="qrcode" size={56} customColor={TICKET_COLORS.text} />
        </View>
      </View>
      <View className="p-4">
        <SignInPrompt
          benefits={compact([
            { icon: 'wifi-off', text: t('guest.offline') },
            fareCapText && { icon: 'piggy-bank-outline', text: fareCapText },
            { icon: 'receipt-text-outline', text: t('guest.statement') },
          ])}
        />
      </View>
    </Card>
  );
}
