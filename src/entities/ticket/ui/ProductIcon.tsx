import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import type { Product } from '@/shared/api';
import { IconCircle, type IconName } from '@/shared/ui';

function getIconName({ trips, validityMin }: Product): IconName {
  if (validityMin > minutesInDay) return 'calendar-month';
  if (validityMin === minutesInDay) return 'calendar-today';
  return trips > 1 ? 'ticket-confirmation-outline' : 'ticket-outline';
}

export function ProductIcon({ product, size }: { product: Product; size?: number }): ReactElement {
  return <IconCircle name={getIconName(product)} size={size} />;
}
