import { randomUUID } from 'node:crypto';

import { addMinutes, subMinutes } from 'date-fns';

import type {
  BillingSummary,
  ListedProduct,
  Payment,
  PaymentMethod,
  PaymentMethodList,
  ProblemReport,
  Purchase,
  Receipt,
  StatementDetail,
  StatementLine,
  Ticket,
  Wallet,
} from '@/shared/api';

import { mockApi } from './mockApi';
import { TEST_NOW } from './testRegion';

export const TEST_QR_SEED = '5eed'.repeat(16);

export const singleProduct: ListedProduct = {
  id: 'single',
  name: { en: 'Single · 1 hour', fr: 'Ticket · 1 heure' },
  description: { en: 'Change as often as you like', fr: 'Correspondances illimitées' },
  networkName: { en: 'Bus and tram', fr: 'Bus et tram' },
  priceCents: 180,
  savingCents: 0,
  capCents: null,
  validityMin: 60,
  trips: 1,
  feedIds: ['city'],
  maxDistanceMeters: null,
};

export const tenTripProduct: ListedProduct = {
  ...singleProduct,
  id: 'ten-trips',
  name: { en: '10 trips', fr: '10 voyages' },
  description: { en: '1 hour each', fr: '1 heure chacun' },
  priceCents: 1700,
  savingCents: 100,
  trips: 10,
};

export const visaCard: PaymentMethod = {
  id: 'visa',
  brand: 'Visa',
  last4: '4417',
  expiryMonth: 8,
  expiryYear: 2030,
  isExpired: false,
  isDefault: true,
};

export const secondCard: PaymentMethod = {
  ...visaCard,
  id: 'mastercard',
  brand: 'Mastercard',
  last4: '0002',
  isDefault: false,
};

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  const product = overrides.product ?? tenTripProduct;
  return {
    id: randomUUID(),
    productId: product.id,
    product,
    lineId: 'line-1',
    state: 'unused',
    purchasedAt: '2027-03-15T18:20:00+01:00',
    activatedAt: null,
    expiresAt: null,
    refundedAt: null,
    tripsLeft: product.trips,
    validations: [],
    qrSeed: TEST_QR_SEED,
    ...overrides,
  };
}

/** Validated at 08:28, 13 minutes before `TEST_NOW`. */
export function buildActiveTicket(overrides: Partial<Ticket> = {}): Ticket {
  const ticket = buildTicket(overrides);
  const validatedAt = subMinutes(TEST_NOW, 13).toISOString();
  return {
    ...ticket,
    state: 'active',
    activatedAt: validatedAt,
    expiresAt: addMinutes(validatedAt, ticket.product.validityMin).toISOString(),
    tripsLeft: ticket.tripsLeft - 1,
    validations: [{ id: randomUUID(), validatedAt }],
  };
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    tickets: [],
    pendingPurchases: [],
    isOnOtherDevice: false,
    movesLeft: 3,
    fareCaps: [],
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    id: 'purchase-1',
    idempotencyKey: randomUUID(),
    state: 'succeeded',
    declineReason: null,
    product: tenTripProduct,
    quantity: 1,
    totalCents: 1700,
    payWith: 'card',
    createdAt: TEST_NOW.toISOString(),
    tickets: [],
    ...overrides,
  };
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    state: 'succeeded',
    declineReason: null,
    amountCents: 1700,
    card: visaCard,
    createdAt: '2027-03-01T02:00:00+01:00',
    ...overrides,
  };
}

export function buildStatementLine(overrides: Partial<StatementLine> = {}): StatementLine {
  return {
    id: 'line-1',
    month: '2027-02',
    sourceId: 'purchase-1',
    service: 'ticket',
    kind: 'fare',
    description: tenTripProduct.name,
    note: null,
    amountCents: 1700,
    vatPercent: 10,
    vatCents: 155,
    settlement: 'settled',
    createdAt: '2027-02-09T08:00:00+01:00',
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    line: buildStatementLine(),
    statementId: 'statement-1',
    card: visaCard,
    paidAt: '2027-03-01T02:00:00+01:00',
    credits: [],
    trips: [],
    ...overrides,
  };
}

export function buildReport(overrides: Partial<ProblemReport> = {}): ProblemReport {
  return {
    id: 'report-1',
    kind: 'statement_line',
    state: 'open',
    subject: tenTripProduct.name,
    lineId: 'line-1',
    sessionId: null,
    reason: 'wrong_amount',
    message: '',
    heldCents: null,
    answer: null,
    chargedCents: null,
    creditedCents: null,
    createdAt: '2027-03-15T18:00:00+01:00',
    resolvedAt: null,
    ...overrides,
  };
}

export function buildStatement(overrides: Partial<StatementDetail> = {}): StatementDetail {
  return {
    id: 'statement-1',
    month: '2027-02',
    state: 'paid',
    totalCents: 1700,
    vatCents: 155,
    closedAt: '2027-03-01T02:00:00+01:00',
    paidAt: '2027-03-01T02:00:00+01:00',
    services: [{ service: 'ticket', totalCents: 1700 }],
    alreadyPaidCents: 0,
    billedCents: 1700,
    card: visaCard,
    chargedCents: 1700,
    vatTotals: [{ vatPercent: 10, totalCents: 1700, vatCents: 155 }],
    lines: [buildStatementLine()],
    ...overrides,
  };
}

export function mockWallet(overrides: Partial<Wallet> = {}): ReturnType<typeof mockApi> {
  return mockApi('getWallet', buildWallet(overrides));
}

/** By default the account has one card, no postpaid consent and no balance. */
export function mockBilling({
  summary,
  ...paymentMethodList
}: Partial<PaymentMethodList> & { summary?: Partial<BillingSummary> } = {}): void {
  mockApi('listPaymentMethods', {
    paymentMethods: [visaCard],
    postpaidEnabled: false,
    ...paymentMethodList,
  });
  mockApi('getBillingSummary', {
    balanceCents: 0,
    creditLimitCents: 15_000,
    isBlocked: false,
    isPaymentInProgress: false,
    lastDeclinedPayment: null,
    nextRetryAt: null,
    failedStatements: [],
    currentMonth: '2027-03',
    currentStatement: null,
    nextCloseAt: '2027-04-01T02:00:00+02:00',
    ...summary,
  });
}

export function mockEmptyWallet(): void {
  mockWallet();
  mockBilling();
  mockApi('listHistory', { lines: [], nextCursor: null });
  mockApi('releaseTickets', undefined);
}
