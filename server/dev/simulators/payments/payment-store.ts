import { getCardToken, parseCardToken, type TestCardName } from './test-cards.ts';

export interface SimulatedPayment {
  id: string;
  customerId: string;
  amountCents: number;
  currency: string;
  status: string;
  refundedCents: number;
  cardName?: TestCardName;
  returnUrl?: string;
  cancellationReason?: string;
}

export interface SimulatedRefund {
  id: string;
  payment: SimulatedPayment;
  amountCents: number;
  status: 'succeeded' | 'pending' | 'failed';
}

/** `error_after` applies the request and answers 500. Delays and outages are fault switches. */
type PaymentFault = 'error_after' | 'lock_contention';

type NewPayment = Pick<SimulatedPayment, 'id' | 'customerId' | 'amountCents' | 'currency'>;

const CANCELLABLE_STATUSES = [
  'requires_payment_method',
  'requires_capture',
  'requires_confirmation',
  'requires_customer_action',
];

export class PaymentApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

function getChargeStatus(cardName: TestCardName): string {
  if (cardName === 'declines') return 'failed';
  return cardName === 'needsAuthentication' ? 'requires_customer_action' : 'succeeded';
}

/** The state of the simulated Hyperswitch server. */
export class PaymentStore {
  readonly payments = new Map<string, SimulatedPayment>();
  readonly refunds = new Map<string, SimulatedRefund>();
  readonly deletedCardTokens = new Set<string>();
  /** Each API request consumes one entry. */
  readonly faultQueue: PaymentFault[] = [];
  /** Each new charge or refund consumes one entry, which overrides the card's behaviour. */
  readonly outcomeQueue: ('failed' | 'processing')[] = [];

  getPayment(id: string): SimulatedPayment {
    const payment = this.payments.get(id);
    if (!payment) throw new PaymentApiError(404, 'HE_02', `payment_id=${id} does not exist`);
    return payment;
  }

  getRefund(id: string): SimulatedRefund {
    const refund = this.refunds.get(id);
    if (!refund) throw new PaymentApiError(404, 'HE_02', `refund_id=${id} does not exist`);
    return refund;
  }

  /** Succeeded charges, of one customer or of all. */
  listCharges(customerId?: string): SimulatedPayment[] {
    return [...this.payments.values()]
      .filter((payment) => payment.status === 'succeeded' && payment.amountCents > 0)
      .filter((payment) => !customerId || payment.customerId === customerId);
  }

  getNetChargedCents(customerId?: string): number {
    return this.listCharges(customerId).reduce(
      (total, payment) => total + payment.amountCents - payment.refundedCents,
      0,
    );
  }

  createCardSetup(payment: NewPayment, returnUrl: string): SimulatedPayment {
    return this.insertPayment({ ...payment, returnUrl, status: 'requires_payment_method' });
  }

  /** Acts as the cardholder on the hosted page. Without `cardName`, the bank refuses the card. */
  completeCardSetup(id: string, cardName?: TestCardName): SimulatedPayment {
    const payment = this.getPayment(id);
    if (payment.status !== 'requires_payment_method') return payment;
    if (cardName) this.deletedCardTokens.delete(getCardToken(payment.customerId, cardName));
    return Object.assign(payment, { cardName, status: cardName ? 'succeeded' : 'failed' });
  }

  createCharge(payment: NewPayment, cardToken: string): SimulatedPayment {
    const cardName = this.getCardName(cardToken);
    return this.insertPayment({
      ...payment,
      cardName,
      status: this.outcomeQueue.shift() ?? getChargeStatus(cardName),
    });
  }

  cancelPayment(id: string, cancellationReason?: string): SimulatedPayment {
    const payment = this.getPayment(id);
    if (!CANCELLABLE_STATUSES.includes(payment.status)) {
      throw new PaymentApiError(400, 'IR_14', `status=${payment.status} cannot be cancelled`);
    }
    return Object.assign(payment, { status: 'cancelled', cancellationReason });
  }

  createRefund(request: { id: string; paymentId: string; amountCents: number }): SimulatedRefund {
    const { id, amountCents } = request;
    const payment = this.getPayment(request.paymentId);
    if (payment.status !== 'succeeded') {
      throw new PaymentApiError(400, 'IR_14', `status=${payment.status} cannot be refunded`);
    }
    if (payment.refundedCents + amountCents > payment.amountCents) {
      throw new PaymentApiError(
        400,
        'IR_13',
        `amount=${amountCents} exceeds the refundable amount`,
      );
    }
    if (this.refunds.has(id)) throw new PaymentApiError(400, 'HE_01', `refund_id=${id} exists`);

    const outcome = this.outcomeQueue.shift() ?? 'succeeded';
    const status = outcome === 'processing' ? 'pending' : outcome;
    if (status !== 'failed') payment.refundedCents += amountCents;
    const refund: SimulatedRefund = { id, payment, amountCents, status };
    this.refunds.set(id, refund);
    return refund;
  }

  /** Makes every processing charge and pending refund succeed, and returns their count. */
  completeProcessing(): number {
    const records = [...this.payments.values(), ...this.refunds.values()].filter(
      ({ status }) => status === 'processing' || status === 'pending',
    );
    for (const record of records) record.status = 'succeeded';
    return records.length;
  }

  deleteCard(token: string): void {
    this.getCardName(token);
    this.deletedCardTokens.add(token);
  }

  private getCardName(token: string): TestCardName {
    const cardName = parseCardToken(token);
    if (!cardName || this.deletedCardTokens.has(token)) {
      throw new PaymentApiError(404, 'HE_02', 'payment_method_id does not exist');
    }
    return cardName;
  }

  private insertPayment(fields: Omit<SimulatedPayment, 'refundedCents'>): SimulatedPayment {
    if (this.payments.has(fields.id)) {
      throw new PaymentApiError(400, 'HE_01', `payment_id=${fields.id} exists`);
    }
    const payment = { ...fields, refundedCents: 0 };
    this.payments.set(payment.id, payment);
    return payment;
  }
}
