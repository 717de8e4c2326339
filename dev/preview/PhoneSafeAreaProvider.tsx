import './preview.css';

import tokens from '@vialo/design-tokens/tokens.json';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { queryClient } from '@/app/entrypoint/queryClient';
import { getGetRegionQueryKey, type Region } from '@/shared/api';
import { useNow } from '@/shared/clock';
import { Icon } from '@/shared/ui';

import { useFakeDeviceStore } from '../fakeDeviceStore';
import { useSystemBarColor } from './useSystemBarColor';

const INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

function SystemBars(): ReactElement {
  const now = useNow(1_000);
  const isOffline = useFakeDeviceStore((state) => state.isOffline);
  const { height } = useWindowDimensions();
  const statusColor = useSystemBarColor(INSETS.top / 2);
  const indicatorColor = useSystemBarColor(height - INSETS.bottom / 2);
  const timeZone = queryClient.getQueryData<Region>(getGetRegionQueryKey())?.timeZone;
  return (
    <div aria-hidden className="system-bars">
      <div className="status-bar" style={{ color: statusColor }}>
        <span
          className="status-time"
          data-time={now.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' })}
          style={{ fontFamily: tokens.fonts.semibold }}
        />
        <Icon
          name={isOffline ? 'airplane' : 'signal-cellular-3'}
          size={16}
          customColor={statusColor}
        />
        {!isOffline && <Icon name="wifi" size={16} customColor={statusColor} />}
        <Icon name="battery-80" size={16} customColor={statusColor} />
      </div>
      <div className="home-indicator" style={{ color: indicatorColor }} />
    </div>
  );
}

/** Gives the browser preview a phone's safe-area insets, status bar and home indicator. */
export function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>
        {children}
        <SystemBars />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
