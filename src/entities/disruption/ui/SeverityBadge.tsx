import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisruptionSeverity } from '@/shared/api';
import { Badge } from '@/shared/ui';

import { SEVERITY_STYLES } from '../model/severity';

export function SeverityBadge({ severity }: { severity: DisruptionSeverity }): ReactElement {
  const { t } = useTranslation('live');
  return <Badge {...SEVERITY_STYLES[severity]} label={t(`disruption.severity.${severity}`)} />;
}
