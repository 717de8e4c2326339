import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { TICKET_COLORS } from '@/entities/ticket';
import { triggerHaptic } from '@/shared/lib';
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

  function formatPosition(ticketIndex: number): string {
    return t('validation.position', { position: ticketIndex + 1, total: ticketIds.length });
  }

  function selectTicket(nextIndex: number): void {
    triggerHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatPosition(nextIndex));
    onSelect(ticketIds[nextIndex] ?? selectedId);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('validation.previous')}
        customColor={TICKET_COLORS.text}
        isDisabled={index === 0}
        onPress={() => selectTicket(index - 1)}
      />
      <Text weight="semibold" customColor={TICKET_COLORS.text} maxFontSizeMultiplier={1.4}>
        {formatPosition(index)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('validation.next')}
        customColor={TICKET_COLORS.text}
        isDisabled={index === ticketIds.length - 1}
        onPress={() => selectTicket(index + 1)}
      />
    </View>
  );
}
