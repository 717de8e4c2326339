import tokens from '@vialo/design-tokens/tokens.json';
import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConnectivityStore, useIsOffline } from '@/shared/api';
import { useAccountId } from '@/shared/auth';
import { FadeInView, Icon, Span, Text, useLiveRegion } from '@/shared/ui';

import { screens } from '../areas';
import { navigationRef } from './navigationRef';

// Dark in both themes, so that the banner stands out from cards and maps.
const colors = tokens.colors.dark;

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  const accountId = useAccountId();
  const title = t(hasNetwork ? 'offline.apiUnreachable' : 'offline.noNetwork');
  const liveRegionProps = useLiveRegion(title);
  return (
    <View
      accessible
      role="alert"
      {...liveRegionProps}
      className="mx-4 my-1 flex-row items-center gap-2.5 rounded-control px-3.5 py-2.5"
      style={{ backgroundColor: colors['surface-muted'] }}
    >
      <Icon
        name={hasNetwork ? 'cloud-off-outline' : 'wifi-off'}
        size={18}
        customColor={colors.text}
      />
      <Text
        variant="caption"
        customColor={colors.text}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        <Span weight="bold">{title}</Span>{' '}
        {t(accountId ? 'offline.accountHint' : 'offline.guestHint')}
      </Text>
    </View>
  );
}

function subscribeToRoute(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function isBannerHiddenByRoute(): boolean {
  const routeName = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
  return screens.some((screen) => screen.name === routeName && screen.hidesOfflineBanner);
}

/** Shows the banner above the screens. The banner consumes the top inset while it is visible. */
export function OfflineBannerLayout({ children }: PropsWithChildren): ReactElement {
  const isHiddenByRoute = useSyncExternalStore(subscribeToRoute, isBannerHiddenByRoute);
  const isVisible = useIsOffline() && !isHiddenByRoute;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isVisible ? { ...insets, top: 0 } : insets),
    [insets, isVisible],
  );
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isVisible ? insets.top : 0 }}>
      {isVisible && (
        <FadeInView>
          <OfflineBanner />
        </FadeInView>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
