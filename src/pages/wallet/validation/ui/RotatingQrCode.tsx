import { getUnixTime } from 'date-fns';
import { clamp } from 'es-toolkit';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ActiveTicket } from '@/entities/ticket';
import { useClockValue, useNow } from '@/shared/clock';
import { Notice, Text } from '@/shared/ui';

import { getTimeStep, TIME_STEP_SECONDS } from '../model/qrPayload';
import { useQrPayload } from '../model/useQrPayload';
import { FRAME_INSET, ProgressFrame } from './ProgressFrame';

const MIN_FRAME_SIZE = 216;
const MAX_FRAME_SIZE = 288;
/** The screen's margins and the card's padding. */
const HORIZONTAL_SPACING = 72;
/** The header and the rest of the card, down to the countdown. */
const VERTICAL_SPACING = 352;
/** Four modules of the smallest symbol that holds a payload: version 6, with 41 modules a side. */
const QUIET_ZONE_RATIO = 4 / 41;

/** Shrinks on a small phone, so that the code and the countdown are visible together. */
function useFrameSize(): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = height - top - bottom - VERTICAL_SPACING;
  return Math.min(
    width - HORIZONTAL_SPACING,
    clamp(availableHeight, MIN_FRAME_SIZE, MAX_FRAME_SIZE),
  );
}

/** The code is passed as `children`, so that a tick of the countdown does not re-render it. */
function RotationCountdown({ size, children }: PropsWithChildren<{ size: number }>): ReactElement {
  const { t } = useTranslation('wallet');
  const elapsedSeconds = getUnixTime(useNow(1_000)) % TIME_STEP_SECONDS;
  return (
    <View className="items-center gap-2.5">
      <ProgressFrame size={size} elapsedSeconds={elapsedSeconds}>
        {children}
      </ProgressFrame>
      <Text aria-hidden variant="caption" color="text-secondary" isTabular>
        {t('validation.nextCode', { seconds: TIME_STEP_SECONDS - elapsedSeconds })}
      </Text>
    </View>
  );
}

export function RotatingQrCode({ ticket }: { ticket: ActiveTicket }): ReactElement {
  const { t } = useTranslation('wallet');
  const timeStep = useClockValue(getTimeStep, 1_000);
  const payload = useQrPayload(ticket, timeStep);
  const frameSize = useFrameSize();
  const codeSize = frameSize - 2 * FRAME_INSET;

  if (payload === null) return <Notice tone="warning" title={t('validation.missingCode')} />;
  return (
    <RotationCountdown size={frameSize}>
      {payload !== undefined && (
        <View
          accessible
          accessibilityIgnoresInvertColors
          role="img"
          aria-label={t('validation.qrCode')}
        >
          <QRCode value={payload} size={codeSize} quietZone={codeSize * QUIET_ZONE_RATIO} />
        </View>
      )}
    </RotationCountdown>
  );
}
