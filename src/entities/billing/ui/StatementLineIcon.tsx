import type { ReactElement } from 'react';

import { getModeColor, getModeIcon } from '@/entities/line/@x/billing';
import type { StatementLine } from '@/shared/api';
import { IconCircle } from '@/shared/ui';

export function StatementLineIcon({
  line,
  size,
}: {
  line: StatementLine;
  size?: number;
}): ReactElement {
  const { amountCents, kind, service } = line;
  if (amountCents < 0) {
    const name = kind === 'fare_cap' ? 'piggy-bank-outline' : 'cash-refund';
    return <IconCircle name={name} color="success" size={size} />;
  }
  if (service === 'ticket') return <IconCircle name="ticket-outline" size={size} />;
  return <IconCircle name={getModeIcon(service)} color={getModeColor(service)} size={size} />;
}
