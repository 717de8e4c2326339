import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';

import { getSecondsLeft, getTimeLeft, useTicketText, type ActiveTicket } from '@/entities/ticket';
import { useNow } from '@/shared/clock';
import { formatTimer } from '@/shared/lib';
import { Text, useIsLargeText, useTheme } from '@/shared/ui';

import { getTimeStep } from '../model/qrPayload';

const WARNING_THRESHOLD_SECONDS = 5 * secondsInMinute;
const REGULAR_RING = { size: 100, maxFontScale: 1.1 };
const LARGE_RING = { size: 160, maxFontScale: 1.8 };

function toColorHex(color: string): ColorHex {
  return `#${color.slice(1)}`;
}

export function ExpiryCountdown({ ticket }: { ticket: ActiveTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatSpokenTimeLeft } = useTicketText();
  const { colors } = useTheme();
  const { size, maxFontScale } = useIsLargeText() ? LARGE_RING : REGULAR_RING;
  const now = useNow(1_000);
  const secondsLeft = getSecondsLeft(ticket, now);
  const { count, unit } = getTimeLeft(ticket, now);
  const days = unit === 'days' ? t('ticket.days', { count }) : undefined;

  return (
    <View accessible role="timer" aria-label={formatSpokenTimeLeft(ticket, now)}>
      <CountdownCircleTimer
        // The ring counts animation frames, which stop in the background; remounting resynchronises it.
        key={getTimeStep(now)}
        isPlaying
        updateInterval={1}
        duration={ticket.product.validityMin * secondsInMinute}
        initialRemainingTime={secondsLeft}
        size={size}
        strokeWidth={7}
        rotation="counterclockwise"
        colors={toColorHex(
          secondsLeft < WARNING_THRESHOLD_SECONDS ? colors.warning : colors.success,
        )}
        trailColor={toColorHex(colors.border)}
      >
        {() => (
          <>
            <Text
              variant={secondsLeft < secondsInHour ? 'title' : 'body'}
              weight="bold"
              isTabular
              maxFontSizeMultiplier={maxFontScale}
            >
              {days ?? formatTimer(secondsLeft)}
            </Text>
            <Text
              variant="caption"
              color="text-secondary"
              maxFontSizeMultiplier={maxFontScale}
              className="-mt-1"
            >
              {t('validation.left')}
            </Text>
          </>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
