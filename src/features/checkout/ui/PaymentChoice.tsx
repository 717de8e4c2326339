import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePaymentMethods } from '@/entities/billing';
import { useIsSignedIn } from '@/shared/auth';
import { useAppNavigation } from '@/shared/navigation';
import {
  Card,
  Divider,
  ListRow,
  ListSkeleton,
  ModalSheet,
  RadioRow,
  SectionHeader,
  Text,
  type Action,
} from '@/shared/ui';

import type { CheckoutState } from '../model/useCheckout';
import { AddCardRow } from './AddCardRow';
import { usePaymentOptionRows } from './usePaymentOptionRows';

interface PaymentChoiceProps {
  checkout: CheckoutState;
}

interface OptionListProps extends PaymentChoiceProps {
  isInset: boolean;
  onSelect: (optionId: string) => void;
}

function OptionList({ checkout, isInset, onSelect }: OptionListProps): ReactElement {
  const rows = usePaymentOptionRows(checkout);
  return (
    <View>
      {rows.map(({ id, content, isAvailable }) => (
        <Fragment key={id}>
          <RadioRow
            {...content}
            isInset={isInset}
            isSelected={id === checkout.paymentOptions.selectedId}
            isDisabled={!isAvailable || checkout.isBusy}
            onPress={() => onSelect(id)}
          />
          <Divider />
        </Fragment>
      ))}
      <AddCardRow isInset={isInset} isDisabled={checkout.isBusy} onAdded={onSelect} />
    </View>
  );
}

/** Paying the balance makes the statement available again after the credit limit was reached. */
function usePayBalanceAction(
  { paymentOptions }: CheckoutState,
  onLeave?: () => void,
): Action | undefined {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  if (paymentOptions.statementOption !== 'limitReached') return undefined;
  return {
    label: t('checkout.payBalance'),
    onPress() {
      onLeave?.();
      navigation.navigate('PayBalance');
    },
  };
}

/** The "Pay with" section. Without a card it is empty, and `CheckoutButton` offers to add one. */
export function PaymentChoice({ checkout }: PaymentChoiceProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const { isLoading } = usePaymentMethods();
  const isSignedIn = useIsSignedIn();
  const payBalanceAction = usePayBalanceAction(checkout);
  const { cards, selectOption } = checkout.paymentOptions;

  if (!isSignedIn || (!isLoading && cards.length === 0)) return null;
  return (
    <>
      <SectionHeader title={t('checkout.payWith')} action={payBalanceAction} />
      {isLoading ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <Card isPadded={false}>
          <OptionList checkout={checkout} isInset onSelect={selectOption} />
        </Card>
      )}
    </>
  );
}

/** The selected option as one row that opens the others in a sheet, for a screen with a map. */
export function PaymentChoiceRow({ checkout }: PaymentChoiceProps): ReactElement | null {
  const { t } = useTranslation('wallet');
  const [isOpen, setIsOpen] = useState(false);
  const { selectedId, selectOption } = checkout.paymentOptions;
  const selectedRow = usePaymentOptionRows(checkout).find(({ id }) => id === selectedId);
  const payBalanceAction = usePayBalanceAction(checkout, () => setIsOpen(false));

  function selectAndClose(optionId: string): void {
    selectOption(optionId);
    setIsOpen(false);
  }

  if (!selectedRow) return null;
  return (
    <>
      <ListRow
        {...selectedRow.content}
        isInset={false}
        isDisabled={checkout.isBusy}
        trailing={
          <Text weight="semibold" color="brand">
            {t('checkout.change')}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isOpen={isOpen}
        title={t('checkout.payWith')}
        action={payBalanceAction}
        onClose={() => setIsOpen(false)}
      >
        <OptionList checkout={checkout} isInset={false} onSelect={selectAndClose} />
      </ModalSheet>
    </>
  );
}
