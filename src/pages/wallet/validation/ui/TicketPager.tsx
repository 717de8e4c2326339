import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TICKET_COLORS } from '@/entities/ticket';
import { IconButton, Text } from '@/shared/ui';

interface TicketPagerProps {
  ticketIds: string[];
  selectedId: string;
  onSelect: (ticketId: string) => void;
}

/** Steps through the tickets of a group during an inspection. */
export function TicketPager({ ticketIds, selectedId, onSelect }: TicketPagerProps): ReactElement {
  const { t } = useTranslation('wallet');
  const index = ticketIds.indexOf(selectedId);
  const previousId = ticketIds[index - 1];
  const nextId = ticketIds[index + 1];
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('validation.previous')}
        customColor={TICKET_COLORS.text}
        isDisabled={!previousId}
        onPress={() => onSelect(previousId ?? selectedId)}
      />
      <Text
        weight="semibold"
        customColor={TICKET_COLORS.text}
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
      >
        {t('validation.position', { position: index + 1, total: ticketIds.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('validation.next')}
        customColor={TICKET_COLORS.text}
        isDisabled={!nextId}
        onPress={() => onSelect(nextId ?? selectedId)}
      />
    </View>
  );
}
