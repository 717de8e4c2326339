import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createDurationFormatters, type DurationFormatters } from './durationFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

interface Formatters extends DateFormatters, DurationFormatters, NumberFormatters {
  timeZone: string;
}

interface FormattersProviderProps {
  timeZone: string;
  currency: string;
  children: ReactNode;
}

const FormattersContext = createContext<Formatters | null>(null);

/** Shares one set of formatters, because constructing an `Intl` format is slow on Hermes. */
export function FormattersProvider({
  timeZone,
  currency,
  children,
}: FormattersProviderProps): ReactElement {
  const { t, i18n } = useTranslation('ui');
  const formatters = useMemo(
    () => ({
      timeZone,
      ...createDateFormatters(t, i18n.language, timeZone),
      ...createDurationFormatters(t),
      ...createNumberFormatters(t, i18n.language, currency),
    }),
    [t, i18n.language, timeZone, currency],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersProvider ancestor');
  return formatters;
}
