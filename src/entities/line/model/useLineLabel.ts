import { useTranslation } from 'react-i18next';

import type { TravelMode } from './modes';

/** Returns a function that names a line in full words, such as "Tram 1". */
export function useLineLabel(): (mode: TravelMode, name?: string | null) => string {
  const { t } = useTranslation('ui');
  return (mode, name) => (name ? `${t(`mode.${mode}`)} ${name}` : t(`mode.${mode}`));
}
