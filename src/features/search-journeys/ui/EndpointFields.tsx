import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { triggerHaptic } from '@/shared/lib';
import type { JourneyEndpoint } from '@/shared/navigation';
import { FieldError, Icon, IconButton, Text, Touchable } from '@/shared/ui';

import { getEndpointLabel } from '../model/endpoints';
import type { EndpointForm } from '../model/useEndpointForm';

const FIELD_ICONS = {
  from: { name: 'circle-slice-8', color: 'brand', size: 20 },
  to: { name: 'map-marker', color: 'text', size: 20 },
} as const;

interface EndpointFieldProps {
  field: 'from' | 'to';
  endpoint: JourneyEndpoint | null;
  onPress: () => void;
}

function EndpointField({ field, endpoint, onPress }: EndpointFieldProps): ReactElement {
  const { t } = useTranslation('plan');
  const text = endpoint ? getEndpointLabel(t, endpoint) : t(`form.${field}.placeholder`);
  return (
    <Touchable
      aria-label={`${t(`form.${field}.label`)}, ${text}`}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-2.5 py-2 pl-3"
    >
      <Icon {...FIELD_ICONS[field]} />
      <Text
        weight={endpoint ? 'semibold' : 'regular'}
        color={endpoint ? 'text' : 'text-secondary'}
        numberOfLines={2}
        className="flex-1"
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function EndpointFields({ form }: { form: EndpointForm }): ReactElement {
  const { t } = useTranslation('plan');

  function swapEndpoints(): void {
    triggerHaptic('selection');
    form.swapEndpoints();
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5 rounded-control bg-surface-muted pr-2">
        <View className="flex-1">
          <EndpointField
            field="from"
            endpoint={form.from}
            onPress={() => form.pickEndpoint('from')}
          />
          <View className="ml-[42px] h-px bg-border-strong" />
          <EndpointField field="to" endpoint={form.to} onPress={() => form.pickEndpoint('to')} />
        </View>
        <IconButton
          icon="swap-vertical"
          variant="surface"
          label={t('form.swap')}
          onPress={swapEndpoints}
        />
      </View>
      {form.hasSameEndpoints && <FieldError message={t('form.sameEndpoints')} />}
    </View>
  );
}
