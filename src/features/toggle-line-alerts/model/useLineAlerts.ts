import { useState } from 'react';

import { findFavourite, useChangeFavourite, useFavourites } from '@/entities/favourite';
import { useLineLabel } from '@/entities/line';
import type { LineSummary } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { usePermission } from '@/shared/device';

export interface LineAlerts {
  /** True when the line's disruptions reach this phone: subscribed, with the permission granted. */
  isOn: boolean;
  isPermissionDenied: boolean;
  setIsOn: (isOn: boolean) => void;
  isExplanationOpen: boolean;
  acceptExplanation: () => void;
  closeExplanation: () => void;
}

export function useLineAlerts(line: LineSummary): LineAlerts {
  const { favourites } = useFavourites();
  const { changeFavourite } = useChangeFavourite();
  const { permission, requestPermission } = usePermission('push');
  const getLineLabel = useLineLabel();
  const requireSignIn = useRequireSignIn();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const key = { kind: 'line', refId: line.id } as const;
  const favourite = findFavourite(favourites, key);

  function saveNotify(notify: boolean): void {
    const label = favourite?.label ?? getLineLabel(line.mode, line.shortName);
    changeFavourite({ type: 'save', favourite: { ...key, label, notify } });
  }

  function setIsOn(isOn: boolean): void {
    if (isOn && permission !== 'granted')
      requireSignIn('favourite', () => setIsExplanationOpen(true));
    else saveNotify(isOn);
  }

  // The subscription is saved whatever the answer, so it works once the permission is granted.
  function acceptExplanation(): void {
    setIsExplanationOpen(false);
    saveNotify(true);
    void requestPermission();
  }

  return {
    isOn: permission === 'granted' && favourite?.notify === true,
    isPermissionDenied: permission === 'denied' || permission === 'blocked',
    setIsOn,
    isExplanationOpen,
    acceptExplanation,
    closeExplanation: () => setIsExplanationOpen(false),
  };
}
