import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';

export function useVatLabel(): (vatPercent: number) => string {
  const { t } = useTranslation('wallet');
  const language = useLanguage();
  return (vatPercent) => t('statement.vat', { percent: vatPercent.toLocaleString(language) });
}
