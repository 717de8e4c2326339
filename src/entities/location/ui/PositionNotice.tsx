import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegion } from '@/shared/api';
import { Notice } from '@/shared/ui';

import { useRegionPosition } from '../model/useRegionPosition';

interface PositionNoticeProps {
  /** What the user can do instead. Defaults to typing a start. */
  message?: string;
}

/** Explains why the current location cannot be used. Renders nothing when it can. */
export function PositionNotice({ message }: PositionNoticeProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const { status, requestPermission } = useRegionPosition();
  if (status === 'available' || status === 'locating') return null;

  const needsPermission = status !== 'outside' && status !== 'unavailable';
  const action = {
    label: t(status === 'blocked' ? 'position.openSettings' : 'position.allow'),
    onPress: () => void requestPermission(),
  };
  const reason = status === 'blocked' ? 'denied' : status;

  return (
    <Notice
      tone="brand"
      icon={status === 'undetermined' ? 'crosshairs-gps' : 'map-marker-off-outline'}
      title={t(`position.${reason}.title`, { region: region.name })}
      message={message ?? t(`position.${reason}.message`)}
      action={needsPermission ? action : undefined}
    />
  );
}
