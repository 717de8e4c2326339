import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNow } from '@/shared/clock';
import { useAppNavigation } from '@/shared/navigation';
import { Button, ConfirmDialog } from '@/shared/ui';

import { isActiveTicket, type WalletTicket } from '../model/ticketState';
import { useTicketText } from '../model/useTicketText';
import { useValidateTicket } from '../model/useValidateTicket';
import { useUsableTickets } from '../model/useWallet';

interface TicketButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'className' | 'size' | 'variant' | 'aria-label'
> {
  ticket: WalletTicket;
  /** Opens the QR code in place of the current screen instead of above it. */
  replacesScreen?: boolean;
}

/** "Show ticket" for an active ticket, and otherwise "Validate". */
export function TicketButton({
  ticket,
  replacesScreen = false,
  ...buttonProps
}: TicketButtonProps): ReactElement {
  const { t } = useTranslation('wallet');
  const { formatExpiry, formatProduct } = useTicketText();
  const navigation = useAppNavigation();
  const activeTicket = useUsableTickets().find(isActiveTicket);
  const [isConfirming, setIsConfirming] = useState(false);

  function showTicket(ticketId: string): void {
    if (replacesScreen) navigation.replace('Validation', { ticketId });
    else navigation.navigate('Validation', { ticketId });
  }

  const { validateTicket, isPending } = useValidateTicket(ticket, showTicket);

  function confirmValidation(): void {
    setIsConfirming(false);
    validateTicket();
  }

  if (ticket.state === 'active') {
    return (
      <Button
        {...buttonProps}
        icon="qrcode"
        label={t('ticket.show')}
        onPress={() => showTicket(ticket.id)}
      />
    );
  }
  return (
    <>
      <Button
        {...buttonProps}
        label={t('ticket.validate')}
        isPending={isPending}
        onPress={activeTicket ? () => setIsConfirming(true) : validateTicket}
      />
      {activeTicket && (
        <ConfirmDialog
          isOpen={isConfirming}
          title={t('companion.title')}
          message={t('companion.message', {
            product: formatProduct(activeTicket.product),
            until: formatExpiry(activeTicket, getNow()),
          })}
          confirmLabel={t('companion.confirm')}
          onConfirm={confirmValidation}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
