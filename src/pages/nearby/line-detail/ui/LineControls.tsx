import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLineLabel } from '@/entities/line';
import { FavouriteStar } from '@/features/toggle-favourite';
import { LineAlertButton } from '@/features/toggle-line-alerts';
import type { LineSummary } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { IconButton, MapControls } from '@/shared/ui';

/** Shows only the back button until `line` has loaded. */
export function LineControls({ line }: { line?: LineSummary }): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useAppNavigation();
  const getLineLabel = useLineLabel();
  return (
    <MapControls>
      <IconButton
        variant="floating"
        icon="chevron-left"
        label={t('action.back')}
        onPress={navigation.goBack}
      />
      {line && (
        <View className="flex-row gap-2">
          <LineAlertButton line={line} />
          <FavouriteStar
            variant="floating"
            favourite={{
              kind: 'line',
              refId: line.id,
              label: getLineLabel(line.mode, line.shortName),
            }}
          />
        </View>
      )}
    </MapControls>
  );
}
