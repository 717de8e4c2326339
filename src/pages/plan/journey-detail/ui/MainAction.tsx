import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegActionButton, type LegAction } from '@/features/book-leg';
import { Text } from '@/shared/ui';

export function MainAction({ action }: { action: LegAction }): ReactElement {
  const { t } = useTranslation('wallet');
  return (
    <>
      {'isDisabled' in action && action.isDisabled && (
        <Text variant="caption" color="text-secondary" className="text-center">
          {t('checkout.offline')}
        </Text>
      )}
      <LegActionButton action={action} />
    </>
  );
}
