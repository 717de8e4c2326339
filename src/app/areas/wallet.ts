import { useTicketSync } from '@/entities/ticket';
import { useOutcomeLookups } from '@/features/checkout';
import { PayBalancePage } from '@/pages/account/pay-balance';
import { PaymentMethodListPage } from '@/pages/account/payment-method-list';
import { PostpaidConsentPage } from '@/pages/account/postpaid-consent';
import { StatementDetailPage } from '@/pages/account/statement-detail';
import { StatementListPage } from '@/pages/account/statement-list';
import { BuyTicketPage } from '@/pages/wallet/buy-ticket';
import { HistoryPage } from '@/pages/wallet/history';
import { ReceiptPage } from '@/pages/wallet/receipt';
import { ReportProblemPage } from '@/pages/wallet/report-problem';
import { TicketDetailPage } from '@/pages/wallet/ticket-detail';
import { ValidationPage } from '@/pages/wallet/validation';
import { WalletPage } from '@/pages/wallet/wallet';

import type { AppArea } from './appArea';

const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

function WalletEffects(): null {
  useTicketSync();
  useOutcomeLookups();
  return null;
}

export const walletArea: AppArea = {
  screens: [
    { name: 'Wallet', component: WalletPage },
    { name: 'BuyTicket', component: BuyTicketPage, path: 'buy', options: MODAL_OPTIONS },
    {
      name: 'Validation',
      component: ValidationPage,
      hidesOfflineBanner: true,
      options: MODAL_OPTIONS,
    },
    { name: 'TicketDetail', component: TicketDetailPage },
    { name: 'History', component: HistoryPage, hasTabBar: true },
    { name: 'Receipt', component: ReceiptPage, hasTabBar: true, path: 'receipts/:lineId' },
    { name: 'ReportProblem', component: ReportProblemPage },
    { name: 'PaymentMethods', component: PaymentMethodListPage, hasTabBar: true },
    { name: 'PostpaidConsent', component: PostpaidConsentPage, options: MODAL_OPTIONS },
    { name: 'PayBalance', component: PayBalancePage, path: 'pay', options: MODAL_OPTIONS },
    { name: 'Statements', component: StatementListPage, hasTabBar: true, path: 'statements' },
    {
      name: 'StatementDetail',
      component: StatementDetailPage,
      hasTabBar: true,
      path: 'statements/:statementId',
    },
  ],
  Effects: WalletEffects,
  openPush({ billing, lineId }, navigation) {
    if (billing === 'declined') navigation.navigate('PayBalance');
    if (typeof lineId === 'string') navigation.navigate('Receipt', { lineId });
  },
};
