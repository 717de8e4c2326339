import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { ModalWindow } from './ModalWindow';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While true, the dialog cannot be dismissed. */
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Extra content below `message`, such as an error. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation('ui');

  function requestClose(): void {
    if (!isPending) onCancel();
  }

  return (
    <ModalWindow isOpen={isOpen} onClose={requestClose}>
      <View
        role="alertdialog"
        aria-label={title}
        className="mx-6 max-h-[80%] rounded-sheet border border-border bg-surface"
      >
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View className="gap-2 p-5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="text-secondary">{message}</Text>
            {children}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isPending={isPending}
              onPress={onConfirm}
              className="mt-3"
            />
            <Button
              label={cancelLabel ?? t('action.cancel')}
              variant="secondary"
              onPress={requestClose}
            />
          </View>
        </ScrollView>
      </View>
    </ModalWindow>
  );
}
