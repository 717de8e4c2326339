import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  isActiveTicket,
  TICKET_COLORS,
  TicketStripes,
  useWallet,
  type ActiveTicket,
} from '@/entities/ticket';
import { useIsScreenActive } from '@/shared/clock';
import { useDeviceServices } from '@/shared/device';
import type { ScreenProps } from '@/shared/navigation';
import { Icon, NavigationHeader, Text } from '@/shared/ui';

import { InactiveTicketScreen } from './InactiveTicketScreen';
import { TicketCard } from './TicketCard';
import { TicketPager } from './TicketPager';

const TICK_INTERVAL_MS = 1_000;

interface ActiveTicketScreenProps {
  ticket: ActiveTicket;
  pager: ReactElement | false;
}

function ActiveTicketScreen({ ticket, pager }: ActiveTicketScreenProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { display } = useDeviceServices();
  const insets = useSafeAreaInsets();
  const isScreenActive = useIsScreenActive();

  useEffect(
    () => (isScreenActive ? display.holdFullBrightness() : undefined),
    [display, isScreenActive],
  );

  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      {isScreenActive && <StatusBar style="light" />}
      <TicketStripes />
      <NavigationHeader
        icon="close"
        title={t('validation.title')}
        customColor={TICKET_COLORS.text}
        trailing={pager}
      />
      <ScrollView>
        <View className="gap-5 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
          <TicketCard key={ticket.id} ticket={ticket} />
          <View className="flex-row items-center justify-center gap-2">
            <Icon name="wifi-off" size={18} customColor={TICKET_COLORS.text} />
            <Text customColor={TICKET_COLORS.text} className="shrink">
              {t('validation.worksOffline')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

export function ValidationPage({ navigation, route }: ScreenProps<'Validation'>): ReactElement {
  const { ticketId } = route.params;
  const wallet = useWallet({ tickIntervalMs: TICK_INTERVAL_MS });
  const activeTickets = wallet.query.data?.isOnOtherDevice
    ? []
    : (wallet.tickets?.filter(isActiveTicket) ?? []);
  const ticket = activeTickets.find(({ id }) => id === ticketId);

  if (!ticket) return <InactiveTicketScreen wallet={wallet} ticketId={ticketId} />;
  const pager = activeTickets.length > 1 && (
    <TicketPager
      ticketIds={activeTickets.map(({ id }) => id)}
      selectedId={ticketId}
      onSelect={(id) => navigation.setParams({ ticketId: id })}
    />
  );
  return <ActiveTicketScreen ticket={ticket} pager={pager} />;
}
