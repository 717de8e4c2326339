export type WalletRoutes = {
  Wallet: undefined;
  BuyTicket: { productId?: string } | undefined;
  /** Shows an active ticket. Opening it spends no trip. */
  Validation: { ticketId: string };
  TicketDetail: { ticketId: string };
  History: undefined;
  Receipt: { lineId: string };
  ReportProblem: { lineId: string };
  PaymentMethods: undefined;
  PostpaidConsent: undefined;
  PayBalance: undefined;
  Statements: undefined;
  StatementDetail: { statementId: string };
};
