import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, TextField } from '@/shared/ui';

import { useBikeLookup } from '../model/useBikeLookup';

const MAX_NUMBER_LENGTH = 40;

interface BikeNumberFormProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function BikeNumberForm({ text, onChangeText }: BikeNumberFormProps): ReactElement {
  const { t } = useTranslation('mobility');
  const lookup = useBikeLookup(t('bike.number.notFound'));

  function submitNumber(): void {
    const bikeNumber = text.replace(/\s/g, '');
    if (bikeNumber) lookup.findBike({ bikeNumber });
    else lookup.showError(t('bike.number.required'));
  }

  function changeText(nextText: string): void {
    lookup.clearError();
    onChangeText(nextText);
  }

  return (
    <Card className="gap-4">
      <TextField
        autoFocus
        label={t('bike.number.label')}
        hint={t('bike.number.hint')}
        error={lookup.errorMessage}
        icon="bike"
        inputMode="numeric"
        autoComplete="off"
        maxLength={MAX_NUMBER_LENGTH}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitNumber}
      />
      <Button label={t('bike.number.submit')} isPending={lookup.isPending} onPress={submitNumber} />
    </Card>
  );
}
