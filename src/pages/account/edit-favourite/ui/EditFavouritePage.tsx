import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeFavourite } from '@/entities/favourite';
import { DiscardGuard } from '@/features/confirm-discard';
import { useRegion } from '@/shared/api';
import type { ScreenProps } from '@/shared/navigation';
import {
  ActionBar,
  Button,
  FormScreen,
  IconButton,
  NavigationHeader,
  Notice,
  TextField,
} from '@/shared/ui';

import { AddressField } from './AddressField';
import { LineFilterField } from './LineFilterField';

export function EditFavouritePage({ route }: ScreenProps<'EditFavourite'>): ReactElement {
  const { favourite } = route.params;
  const { t } = useTranslation(['account', 'common']);
  const maxLength = useRegion().limits.maxFavouriteLabelLength;
  const { changeFavourite, isPending } = useChangeFavourite();
  const [name, setName] = useState(favourite.label);
  const [lineFilters, setLineFilters] = useState(favourite.lineFilters);
  const [to, setTo] = useState(favourite.to);
  const [isSaved, setIsSaved] = useState(false);
  const label = name.trim();
  const hasChanges =
    label !== favourite.label ||
    !isEqual(lineFilters, favourite.lineFilters) ||
    !isEqual(to, favourite.to);

  function saveFavourite(): void {
    const update = { label, lineFilters, to };
    changeFavourite({ type: 'update', favourite, update }, () => setIsSaved(true));
  }

  function removeFavourite(): void {
    changeFavourite({ type: 'remove', favourite }, () => setIsSaved(true));
  }

  const header = (
    <NavigationHeader
      title={t('editFavourite.title')}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('favourites.remove')}
          isDisabled={isPending}
          onPress={removeFavourite}
        />
      }
    />
  );
  const footer = (
    <ActionBar>
      <Button
        label={t('common:actions.save')}
        isDisabled={!hasChanges || label === ''}
        isPending={isPending}
        onPress={saveFavourite}
      />
    </ActionBar>
  );
  return (
    <FormScreen header={header} footer={footer}>
      {!favourite.isAvailable && <Notice tone="warning" title={t('favourites.unavailable')} />}
      <TextField
        label={t('editFavourite.name')}
        hint={t('editFavourite.nameLength', { length: name.length, maxLength })}
        error={label === '' ? t('editFavourite.nameRequired') : null}
        value={name}
        onChangeText={setName}
        maxLength={maxLength}
        enterKeyHint="done"
      />
      {favourite.kind === 'place' && to && <AddressField location={to} onChange={setTo} />}
      {favourite.kind === 'stop' && favourite.isAvailable && (
        <LineFilterField
          stopId={favourite.refId}
          lineFilters={lineFilters}
          onChange={setLineFilters}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} isSaved={isSaved} />
    </FormScreen>
  );
}
