import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickLocation, useRegionPosition } from '@/entities/location';
import type { JourneyEndpoint } from '@/shared/navigation';

import { isSameEndpoint } from './endpoints';

type Endpoints = Record<'from' | 'to', JourneyEndpoint | null>;

interface EndpointFormOptions extends Partial<Endpoints> {
  hasTimetableLinks?: boolean;
}

/** An endpoint is null when it is empty, or is the current location without a usable position. */
export interface EndpointForm extends Endpoints {
  hasSameEndpoints: boolean;
  pickEndpoint: (field: keyof Endpoints) => void;
  swapEndpoints: () => void;
}

export function useEndpointForm(options: EndpointFormOptions): EndpointForm {
  const { t } = useTranslation('plan');
  const pickLocation = usePickLocation();
  const { status } = useRegionPosition();
  const [endpoints, setEndpoints] = useState<Endpoints>({
    from: options.from ?? 'current',
    to: options.to ?? null,
  });

  const canUsePosition = status === 'available' || status === 'locating';
  const from = endpoints.from === 'current' && !canUsePosition ? null : endpoints.from;
  const to = endpoints.to === 'current' && !canUsePosition ? null : endpoints.to;

  function pickEndpoint(field: keyof Endpoints): void {
    pickLocation({
      title: t(`form.${field}.title`),
      hasTimetableLinks: options.hasTimetableLinks,
      onPick: (location, isCurrentPosition) =>
        setEndpoints((previous) => ({
          ...previous,
          [field]: isCurrentPosition ? 'current' : location,
        })),
    });
  }

  return {
    from,
    to,
    hasSameEndpoints: from !== null && to !== null && isSameEndpoint(from, to),
    pickEndpoint,
    swapEndpoints: () => setEndpoints({ from: endpoints.to, to: endpoints.from }),
  };
}
