import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLineFill, getModeIcon } from '@/entities/line/@x/mobility-session';
import type { MobilitySession } from '@/shared/api';
import { getReadableTextColor, joinSpoken } from '@/shared/lib';
import { useAppNavigation, useOpenTab } from '@/shared/navigation';
import { Icon, Text, TextButton, Touchable } from '@/shared/ui';

import { useActiveSessions } from '../model/sessionQueries';
import { useSessionStatus } from '../model/useSessionStatus';

const MAX_BAR_COUNT = 2;

function SessionBar({ session }: { session: MobilitySession }): ReactElement {
  const navigation = useAppNavigation();
  const { title, spokenTitle = title, subtitle } = useSessionStatus(session);
  const fillColor = getLineFill(session.service);
  const textColor = getReadableTextColor(fillColor);
  return (
    <Touchable
      feedback="scale"
      aria-label={joinSpoken([spokenTitle, subtitle])}
      onPress={() => navigation.navigate('MobilitySession', { sessionId: session.id })}
      className="min-h-14 flex-row items-center gap-3 rounded-card px-4 py-2"
      style={{ backgroundColor: fillColor }}
    >
      <Icon name={getModeIcon(session.service)} size={24} customColor={textColor} />
      <View className="flex-1">
        <Text weight="bold" customColor={textColor}>
          {title}
        </Text>
        <Text variant="caption" customColor={textColor}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" customColor={textColor} />
    </Touchable>
  );
}

export function ActiveSessionBar(): ReactElement | null {
  const { t } = useTranslation('mobility');
  const openTab = useOpenTab();
  const sessions = useActiveSessions();
  if (sessions.length === 0) return null;

  const hiddenCount = sessions.length - MAX_BAR_COUNT;
  return (
    <View className="gap-2">
      {sessions.slice(0, MAX_BAR_COUNT).map((session) => (
        <SessionBar key={session.id} session={session} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('moreSessions', { count: hiddenCount })}
          onPress={() => openTab('Wallet')}
          className="-my-2"
        />
      )}
    </View>
  );
}
