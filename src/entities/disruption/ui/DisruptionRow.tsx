import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLineLabel } from '@/entities/line/@x/disruption';
import type { Disruption } from '@/shared/api';
import { joinDetails, joinSpoken } from '@/shared/lib';
import { IconCircle, ListRow } from '@/shared/ui';

import { SEVERITY_STYLES } from '../model/severity';
import { usePeriodText } from '../model/usePeriodText';

const MAX_NAMED_LINE_COUNT = 3;

interface DisruptionRowProps {
  disruption: Disruption;
  onPress: () => void;
}

export function DisruptionRow({ disruption, onPress }: DisruptionRowProps): ReactElement {
  const { t } = useTranslation('live');
  const getLineLabel = useLineLabel();
  const periodText = usePeriodText(disruption);
  const { lines, severity, title } = disruption;
  const { icon, tone } = SEVERITY_STYLES[severity];
  const linesText =
    lines.length > MAX_NAMED_LINE_COUNT
      ? t('disruption.lineCount', { lineCount: lines.length })
      : lines.map((line) => getLineLabel(line.mode, line.shortName)).join(', ');

  return (
    <ListRow
      leading={<IconCircle name={icon} color={tone} />}
      title={title}
      subtitle={joinDetails([linesText, periodText])}
      aria-label={joinSpoken([title, t(`disruption.severity.${severity}`), linesText, periodText])}
      hasChevron
      onPress={onPress}
    />
  );
}
