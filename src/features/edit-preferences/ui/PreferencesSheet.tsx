import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_PREFERENCES, setPreferences, usePreferencesStore } from '@/entities/preferences';
import { useRegion, type PreferenceMode, type Preferences } from '@/shared/api';
import {
  Button,
  Chip,
  IconCircle,
  ModalSheet,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/shared/ui';

import { getModeOptions } from '../model/modeOptions';
import { WalkSlider } from './WalkSlider';

const OPTIMIZE_VALUES = ['fastest', 'fewest_changes'] as const;

function toggleMode(modes: PreferenceMode[], mode: PreferenceMode): PreferenceMode[] {
  return modes.includes(mode) ? modes.filter((other) => other !== mode) : [...modes, mode];
}

interface PreferencesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PreferencesSheet({ isOpen, onClose }: PreferencesSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const region = useRegion();
  const savedPreferences = usePreferencesStore((state) => state.preferences);
  const [edits, setEdits] = useState<Partial<Preferences>>({});
  const draft = { ...savedPreferences, ...edits };

  function updateDraft(changes: Partial<Preferences>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function closeSheet(): void {
    setEdits({});
    onClose();
  }

  function applyDraft(): void {
    setPreferences(draft);
    closeSheet();
  }

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('preferences.title')}
      action={{ label: t('preferences.reset'), onPress: () => setEdits(DEFAULT_PREFERENCES) }}
      footer={<Button label={t('form.apply')} onPress={applyDraft} />}
    >
      <View className="gap-1.5">
        <Text role="heading" variant="heading">
          {t('preferences.modes')}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {getModeOptions(region).map(({ mode, icon }) => (
            <Chip
              key={mode}
              icon={icon}
              label={t(`preferences.mode.${mode}`)}
              isSelected={draft.modes.includes(mode)}
              onPress={() => updateDraft({ modes: toggleMode(draft.modes, mode) })}
            />
          ))}
        </View>
      </View>
      <WalkSlider
        minutes={draft.maxWalkMin}
        onChange={(maxWalkMin) => updateDraft({ maxWalkMin })}
      />
      <View className="gap-2.5 pt-1">
        <Text role="heading" variant="heading">
          {t('preferences.optimize')}
        </Text>
        <SegmentedControl
          options={OPTIMIZE_VALUES.map((value) => ({ value, label: t(`label.${value}`) }))}
          value={draft.optimize}
          onChange={(optimize) => updateDraft({ optimize })}
        />
      </View>
      <SwitchRow
        isInset={false}
        leading={<IconCircle name="wheelchair-accessibility" />}
        title={t('preferences.stepFree')}
        subtitle={t('preferences.stepFreeHint')}
        isOn={draft.stepFree}
        onChange={(stepFree) => updateDraft({ stepFree })}
      />
    </ModalSheet>
  );
}
