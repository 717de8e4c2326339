import type { ReactElement } from 'react';

import { IconCircle } from '@/shared/ui';

import { getModeColor, getModeIcon, type TravelMode } from '../model/modes';

export function ModeCircle({ mode }: { mode: TravelMode }): ReactElement {
  return <IconCircle name={getModeIcon(mode)} color={getModeColor(mode)} />;
}
