export {
  invalidateBilling,
  savePaymentMethods,
  useBillingSummary,
  usePaymentMethods,
  useReceipt,
} from './model/billingQueries';
export { useCardLabel } from './model/useCardLabel';
export { useOfflineAgeText } from './model/useOfflineAgeText';
export { usePaginatedQuery } from './model/usePaginatedQuery';
export { useSavePostpaidConsent } from './model/useSavePostpaidConsent';
export { useSpokenLineText } from './model/useSpokenLineText';
export { useVatLabel } from './model/useVatLabel';
export { AmountRow } from './ui/AmountRow';
export { BalanceCard } from './ui/BalanceCard';
export { EmptyHistory } from './ui/EmptyHistory';
export { OverdueNotice } from './ui/OverdueNotice';
export { PaginatedList } from './ui/PaginatedList';
export { QueryFallback } from './ui/QueryFallback';
export { ServiceBar } from './ui/ServiceBar';
export { StatementBadge } from './ui/StatementBadge';
export { StatementLineIcon } from './ui/StatementLineIcon';
export { StatementLineRow } from './ui/StatementLineRow';
export { StatementRow } from './ui/StatementRow';
