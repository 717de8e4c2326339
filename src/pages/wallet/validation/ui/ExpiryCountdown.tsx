import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';

import { getSecondsLeft, getTimeLeft, type ActiveTicket } from '@/entities/ticket';
import { useNow } from '@/shared/clock';
import { formatTimer, useFormatters } from '@/shared/lib';
import { Text, useTheme } from '@/shared/ui';

import { getTimeStep } from '../model/qrPayload';

const WARNING_THRESHOLD_SECONDS = 5 * secondsInMinute;
const MAX_FONT_SCALE = 1.1;

function toColorHex(color: string): ColorHex {
  return `#${color.slice(1)}`;
}

export function ExpiryCountdown({ ticket }: { ticket: ActiveTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatSpokenDuration } = useFormatters();
  const { colors } = useTheme();
  const now = useNow(1_000);
  const secondsLeft = getSecondsLeft(ticket, now);
  const { count, unit } = getTimeLeft(ticket, now);
  const days = unit === 'days' ? t('ticket.days', { count }) : undefined;
  const duration = days ?? formatSpokenDuration(Math.floor(secondsLeft / secondsInMinute));

  return (
    <View accessible role="timer" aria-label={t('validation.spokenTimeLeft', { duration })}>
      <CountdownCircleTimer
        // The ring counts animation frames, which stop in the background; remounting resynchronises it.
        key={getTimeStep(now)}
        isPlaying
        updateInterval={1}
        duration={ticket.product.validityMin * secondsInMinute}
        initialRemainingTime={secondsLeft}
        size={100}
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
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {days ?? formatTimer(secondsLeft)}
            </Text>
            <Text
              variant="caption"
              color="text-secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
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
