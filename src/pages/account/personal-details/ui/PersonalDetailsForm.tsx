import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAccount } from '@/entities/account';
import { DiscardGuard } from '@/features/confirm-discard';
import { getErrorMessage, type User } from '@/shared/api';
import { useRequireSignIn } from '@/shared/auth';
import { useFormatters } from '@/shared/lib';
import {
  ActionBar,
  Button,
  FieldError,
  FormScreen,
  Icon,
  ListCard,
  ListRow,
  NavigationHeader,
  showToast,
  TextField,
} from '@/shared/ui';

const MAX_NAME_LENGTH = 80;

export function PersonalDetailsForm({ account }: { account: User }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { formatLongDate } = useFormatters();
  const requireSignIn = useRequireSignIn();
  const { mutate, error, isPending, isSuccess } = useSaveAccount();
  const [name, setName] = useState(account.displayName);
  const hasChanges = name.trim() !== account.displayName;

  function saveName(): void {
    if (!hasChanges || isPending) return;
    const onSuccess = (): void => showToast({ tone: 'success', message: t('details.saved') });
    requireSignIn('account', () => mutate({ displayName: name.trim() }, { onSuccess }));
  }

  const footer = (
    <ActionBar>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={t('common:actions.save')}
        isDisabled={!hasChanges}
        isPending={isPending}
        onPress={saveName}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={<NavigationHeader title={t('details.title')} />} footer={footer}>
      <TextField
        label={t('details.name')}
        hint={t('details.nameHint')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <ListCard>
        <ListRow
          leading={<Icon name="email-outline" size={22} />}
          title={account.email}
          subtitle={t('details.emailHint')}
        />
        <ListRow
          leading={<Icon name="calendar-outline" size={22} />}
          title={formatLongDate(account.createdAt)}
          subtitle={t('details.createdAt')}
        />
      </ListCard>
      <DiscardGuard hasChanges={hasChanges} isSaved={isSuccess} />
    </FormScreen>
  );
}
