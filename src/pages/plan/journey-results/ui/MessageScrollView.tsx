import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomClearance } from '@/shared/ui';

/** Replaces the list of results. With large text, its content scrolls clear of the tab bar. */
export function MessageScrollView({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomClearance() + 16;
  return (
    <ScrollView>
      <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
