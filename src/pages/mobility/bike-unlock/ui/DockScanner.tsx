import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/shared/lib';

import { useBikeLookup } from '../model/useBikeLookup';
import { Viewfinder } from './Viewfinder';

const DOCK_CODE_PREFIX = 'dock:';

export function DockScanner({ onCameraError }: { onCameraError: () => void }): ReactElement {
  const { t } = useTranslation('mobility');
  const lookup = useBikeLookup(t('bike.scan.emptyDock'));
  const lastContentRef = useRef<string>(null);

  function handleScan(content: string): void {
    const isRejectedCode = lookup.errorMessage !== null && content === lastContentRef.current;
    if (lookup.isPending || isRejectedCode) return;
    lastContentRef.current = content;
    // A foreign code can hold anything, such as a password, so it never leaves the phone.
    if (!content.trimStart().startsWith(DOCK_CODE_PREFIX)) {
      lookup.showError(t('errors.unknown_dock_code'));
      return;
    }
    triggerHaptic('selection');
    lookup.findBike({ dockCode: content });
  }

  return (
    <Viewfinder
      hint={t(lookup.isPending ? 'bike.scan.checking' : 'bike.scan.hint')}
      errorMessage={lookup.errorMessage}
      onRetry={lookup.clearError}
      onScan={handleScan}
      onCameraError={onCameraError}
    />
  );
}
