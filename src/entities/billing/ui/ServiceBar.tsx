import tokens from '@vialo/design-tokens/tokens.json';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ServiceTotal } from '@/shared/api';
import { useTheme } from '@/shared/ui';

/** Each service's share of a statement. Decorative: Statement detail lists the amounts. */
export function ServiceBar({ services }: { services: ServiceTotal[] }): ReactElement {
  const { colors } = useTheme();
  const chargedServices = services.filter(({ totalCents }) => totalCents > 0);
  return (
    <View aria-hidden className="h-2 flex-row gap-[3px]">
      {chargedServices.length === 0 && <View className="flex-1 rounded-full bg-border" />}
      {chargedServices.map(({ service, totalCents }) => (
        <View
          key={service}
          className="min-w-2 rounded-full"
          style={{
            flex: totalCents,
            backgroundColor: service === 'ticket' ? colors.brand : tokens.modes[service],
          }}
        />
      ))}
    </View>
  );
}
