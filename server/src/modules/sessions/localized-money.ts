import type { LocalizedText } from '../../db/schema/users.ts';
import type { AppContext } from '../context.ts';
import { createStatementFormatter } from '../statements/statement-formatter.ts';

export function formatLocalizedMoney({ region }: AppContext, cents: number): LocalizedText {
  return {
    en: createStatementFormatter(region, 'en').formatMoney(cents),
    fr: createStatementFormatter(region, 'fr').formatMoney(cents),
  };
}
