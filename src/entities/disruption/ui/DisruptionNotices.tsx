import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Disruption } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';
import { Notice, TextButton } from '@/shared/ui';

import type { DisruptionTarget } from '../model/selectDisruptions';
import { SEVERITY_STYLES } from '../model/severity';
import { useTargetDisruptions } from '../model/useDisruptions';
import { usePeriodText } from '../model/usePeriodText';

const LOOKAHEAD_HOURS = 24;

interface DisruptionNoticesProps {
  target: DisruptionTarget;
  /** The number of notices that are shown until the user asks for more. */
  maxCount?: number;
}

function DisruptionNotice({ disruption }: { disruption: Disruption }): ReactElement {
  const navigation = useAppNavigation();
  const periodText = usePeriodText(disruption);
  return (
    <Notice
      {...SEVERITY_STYLES[disruption.severity]}
      title={disruption.title}
      message={periodText}
      onPress={() => navigation.push('DisruptionDetail', { disruptionId: disruption.id })}
    />
  );
}

/** Lists the disruptions that affect `target`, and renders nothing when there is none. */
export function DisruptionNotices({
  target,
  maxCount = 2,
}: DisruptionNoticesProps): ReactElement | null {
  const { t } = useTranslation('live');
  const disruptions = useTargetDisruptions(target, LOOKAHEAD_HOURS);
  const [isExpanded, setIsExpanded] = useState(false);
  if (disruptions.length === 0) return null;

  const visibleDisruptions = isExpanded ? disruptions : disruptions.slice(0, maxCount);
  const hiddenCount = disruptions.length - visibleDisruptions.length;
  return (
    <View className="gap-2">
      {visibleDisruptions.map((disruption) => (
        <DisruptionNotice key={disruption.id} disruption={disruption} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('disruption.showMore', { count: hiddenCount })}
          icon="chevron-down"
          className="-my-2"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
