import tokens from '@vialo/design-tokens/tokens.json';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIsScreenActive } from '@/shared/clock';
import { useDeviceServices, type ScannerViewProps } from '@/shared/device';
import { addAlpha } from '@/shared/lib';
import { IconButton, Notice, Text, useLiveRegion } from '@/shared/ui';

// The camera image is not themed, so the overlay is light on dark in both colour schemes.
const colors = tokens.colors.dark;
const CORNERS_PATH =
  'M2 24V14A12 12 0 0 1 14 2H24M76 2H86A12 12 0 0 1 98 14V24M98 76V86A12 12 0 0 1 86 98H76M24 98H14A12 12 0 0 1 2 86V76';

interface ViewfinderProps extends Omit<ScannerViewProps, 'isTorchOn'> {
  hint: string;
  /** Covers the hint. */
  errorMessage: string | null;
  onRetry: () => void;
}

export function Viewfinder({
  hint,
  errorMessage,
  onRetry,
  ...scannerProps
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation('mobility');
  const { ScannerView } = useDeviceServices().scanner;
  const isScreenActive = useIsScreenActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const liveRegionProps = useLiveRegion(errorMessage ?? hint);

  return (
    <View
      className="grow items-center justify-between gap-4 overflow-hidden rounded-sheet px-4 py-6"
      style={{ backgroundColor: colors.background }}
    >
      {isScreenActive && <ScannerView {...scannerProps} isTorchOn={isTorchOn} />}
      <View
        aria-hidden={errorMessage !== null}
        className="rounded-sheet px-4 py-2"
        style={{ backgroundColor: addAlpha(colors.background, 0.7), opacity: errorMessage ? 0 : 1 }}
      >
        <Text
          {...liveRegionProps}
          weight="semibold"
          customColor={colors.text}
          className="text-center"
        >
          {hint}
        </Text>
      </View>
      <View aria-hidden className="aspect-square w-[72%]">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <IconButton
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        variant="floating"
        label={t(isTorchOn ? 'bike.scan.torchOff' : 'bike.scan.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
      {errorMessage !== null && (
        <View className="absolute inset-x-3 top-3">
          <Notice
            tone="danger"
            title={errorMessage}
            action={{ label: t('bike.scan.again'), onPress: onRetry }}
          />
        </View>
      )}
    </View>
  );
}
