import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, Text, useIsLargeText } from '@/shared/ui';

interface AmountRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  amount: ReactNode;
}

/** A row that ends with `amount`. With large text, `amount` moves under the title. */
export function AmountRow({ amount, title, ...rowProps }: AmountRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  if (!isLargeText) return <ListRow {...rowProps} title={title} trailing={amount} />;
  const stackedTitle = (
    <View>
      {typeof title === 'string' ? <Text weight="semibold">{title}</Text> : title}
      {amount}
    </View>
  );
  return <ListRow {...rowProps} title={stackedTitle} />;
}
