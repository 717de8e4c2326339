import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRide } from '@/entities/journey';
import { LegActionButton, useLegAction } from '@/features/book-leg';
import { endTrip, type TripStage } from '@/features/guide-trip';
import { useOpenTab } from '@/shared/navigation';
import { Button, ConfirmDialog } from '@/shared/ui';

interface TripActionsProps {
  stage: TripStage;
  /** The variant of the current or next ride's action. */
  variant: 'primary' | 'tonal';
}

export function TripActions({
  stage: { journey, legIndex },
  variant,
}: TripActionsProps): ReactElement {
  const { t } = useTranslation('guidance');
  const openTab = useOpenTab();
  const [isConfirming, setIsConfirming] = useState(false);
  const getLegAction = useLegAction(journey.legs);
  const remainingLegs = journey.legs.slice(legIndex);
  const ride = remainingLegs.find(isRide);
  const action = ride && getLegAction(ride);

  function finishTrip(): void {
    setIsConfirming(false);
    openTab('Plan');
    endTrip();
  }

  if (remainingLegs.length === 0) return <Button label={t('done')} onPress={finishTrip} />;

  return (
    <View className="flex-row flex-wrap-reverse gap-2.5">
      <Button
        label={t('end.action')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
      {action && <LegActionButton action={action} variant={variant} className="max-w-full grow" />}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('end.title')}
        message={t('end.message')}
        confirmLabel={t('end.confirm')}
        cancelLabel={t('end.cancel')}
        onConfirm={finishTrip}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
