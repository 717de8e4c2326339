import type { ComponentProps, ReactElement } from 'react';

import { TicketButton } from '@/entities/ticket';
import { Button } from '@/shared/ui';

import type { LegAction } from '../model/useLegAction';

interface LegActionButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'className' | 'size' | 'variant'
> {
  action: LegAction;
}

export function LegActionButton({ action, ...buttonProps }: LegActionButtonProps): ReactElement {
  return 'ticket' in action ? (
    <TicketButton {...action} {...buttonProps} />
  ) : (
    <Button {...action} {...buttonProps} />
  );
}
