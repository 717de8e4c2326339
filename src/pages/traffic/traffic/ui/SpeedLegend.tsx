import tokens from '@vialo/design-tokens/tokens.json';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useTheme } from '@/shared/ui';

const LABEL_PROPS = { variant: 'caption', weight: 'semibold', maxFontSizeMultiplier: 1.2 } as const;

/** Slower roads are also wider, here and on the map, so colour is not the only signal. */
export function SpeedLegend(): ReactElement {
  const { t } = useTranslation('live');
  const { shadows } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('traffic.spokenLegend')}
      className="min-h-[38px] flex-1 flex-row flex-wrap items-center gap-x-2 rounded-full border border-border bg-surface px-3.5"
      style={{ boxShadow: shadows.card }}
    >
      <Text {...LABEL_PROPS}>{t('traffic.fluid')}</Text>
      <View className="h-9 flex-1 flex-row items-center">
        <View
          className="h-1 flex-1 rounded-l-full"
          style={{ backgroundColor: tokens.traffic.fluid }}
        />
        <View
          className="h-1.5 flex-1 rounded-l-full"
          style={{ backgroundColor: tokens.traffic.slow }}
        />
        <View
          className="h-2 flex-1 rounded-full"
          style={{ backgroundColor: tokens.traffic.jammed }}
        />
      </View>
      <Text {...LABEL_PROPS}>{t('traffic.jammed')}</Text>
    </View>
  );
}
