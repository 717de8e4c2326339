import { setTimeout as sleep } from 'node:timers/promises';
import type {
  CardSetupOutcome,
  CardSetupRequest,
  ChargeOutcome,
  ChargeRequest,
  PaymentGateway,
  RefundRequest,
  RefundState,
} from './payment-gateway.ts';
import {
  AUTHENTICATION_CANCELLATION_REASON,
  CANCELLABLE_STATUSES,
  getCardSetupOutcome,
  getChargeOutcome,
  parseErrorCode,
  parsePayment,
  parsePaymentLink,
  parseRefundState,
  type PaymentResponse,
} from './payment-responses.ts';

// Two consecutive calls fit within the app's 15 s timeout.
const DEFAULT_TIMEOUT_MS = 6000;
const LOCK_RETRY_DELAYS_MS = [100, 400];
const LOCK_CONTENTION_CODE = 'HE_00';
const DUPLICATE_ID_CODE = 'HE_01';
const NOT_FOUND_CODE = 'HE_02';
const REJECTION_STATUSES = new Set([400, 404, 422]);

interface ClientOptions {
  baseUrl: string;
  apiKey: string;
  timeoutMs?: number;
}

class HyperswitchError extends Error {
  readonly status: number;
  readonly code: string | undefined;

  constructor(method: string, status: number, code: string | undefined) {
    super(`Hyperswitch ${method} request failed with status=${status} code=${code ?? 'none'}`);
    this.status = status;
    this.code = code;
  }
}

function isRejection(error: unknown): error is HyperswitchError {
  return (
    error instanceof HyperswitchError &&
    REJECTION_STATUSES.has(error.status) &&
    error.code !== undefined &&
    error.code !== LOCK_CONTENTION_CODE
  );
}

function convertNotFoundToNull(error: unknown): null {
  if (error instanceof HyperswitchError && error.code === NOT_FOUND_CODE) return null;
  throw error;
}

class HyperswitchClient implements PaymentGateway {
  private readonly options: ClientOptions;

  constructor(options: ClientOptions) {
    this.options = { ...options, baseUrl: options.baseUrl.replace(/\/$/, '') };
  }

  async createCardSetup(request: CardSetupRequest): Promise<string> {
    const body = await this.sendRequest('POST', '/payments', {
      payment_id: request.setupId,
      amount: 0,
      currency: request.currency,
      customer: { id: request.customerId },
      payment_link: true,
      confirm: false,
      return_url: request.returnUrl,
      session_expiry: request.validitySeconds,
      allowed_payment_method_types: ['credit', 'debit'],
      setup_future_usage: 'off_session',
      payment_type: 'setup_mandate',
    });
    return parsePaymentLink(body);
  }

  async getCardSetup(setupId: string): Promise<CardSetupOutcome | null> {
    const payment = await this.getPayment(setupId);
    return payment && getCardSetupOutcome(payment);
  }

  async deleteCard(cardToken: string): Promise<void> {
    const path = `/payment_methods/${encodeURIComponent(cardToken)}`;
    await this.sendRequest('DELETE', path).catch(convertNotFoundToNull);
  }

  async createCharge(request: ChargeRequest): Promise<ChargeOutcome> {
    let body: unknown;
    try {
      body = await this.sendRequest('POST', '/payments', {
        payment_id: request.paymentId,
        amount: request.amountCents,
        currency: request.currency,
        customer: { id: request.customerId },
        confirm: true,
        off_session: true,
        capture_method: 'automatic',
        recurring_details: { type: 'payment_method_id', data: request.cardToken },
      });
    } catch (error) {
      if (!isRejection(error)) throw error;
      const outcome = await this.getCharge(request.paymentId);
      if (outcome) return outcome;
      if (error.code === DUPLICATE_ID_CODE) throw error;
      return { state: 'declined', reason: 'card_declined' };
    }
    return this.resolveCharge(request.paymentId, parsePayment(body));
  }

  async getCharge(paymentId: string): Promise<ChargeOutcome | null> {
    const payment = await this.getPayment(paymentId);
    return payment && this.resolveCharge(paymentId, payment);
  }

  async createRefund(request: RefundRequest): Promise<RefundState> {
    try {
      const body = await this.sendRequest('POST', '/refunds', {
        refund_id: request.refundId,
        payment_id: request.paymentId,
        amount: request.amountCents,
      });
      return parseRefundState(body);
    } catch (error) {
      // A repeated full refund is rejected for its amount before its ID is checked.
      if (!isRejection(error)) throw error;
      const state = await this.getRefund(request.refundId);
      if (!state && error.code === DUPLICATE_ID_CODE) throw error;
      return state ?? 'failed';
    }
  }

  getRefund(refundId: string): Promise<RefundState | null> {
    const response = this.sendRequest('GET', `/refunds/${refundId}?force_sync=true`);
    return response.then(parseRefundState, convertNotFoundToNull);
  }

  private getPayment(paymentId: string): Promise<PaymentResponse | null> {
    const response = this.sendRequest('GET', `/payments/${paymentId}?force_sync=true`);
    return response.then(parsePayment, convertNotFoundToNull);
  }

  private async resolveCharge(paymentId: string, payment: PaymentResponse): Promise<ChargeOutcome> {
    if (!CANCELLABLE_STATUSES.has(payment.status)) return getChargeOutcome(payment);
    const needsAuthentication = payment.status === 'requires_customer_action';
    const body = await this.sendRequest('POST', `/payments/${paymentId}/cancel`, {
      cancellation_reason: needsAuthentication ? AUTHENTICATION_CANCELLATION_REASON : 'abandoned',
    });
    return getChargeOutcome(parsePayment(body));
  }

  private async sendRequest(method: string, path: string, body?: object): Promise<unknown> {
    const { baseUrl, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const signal = AbortSignal.timeout(timeoutMs);
    for (let retryCount = 0; ; retryCount++) {
      const response = await fetch(baseUrl + path, {
        method,
        headers: { 'api-key': apiKey, ...(body && { 'content-type': 'application/json' }) },
        body: body && JSON.stringify(body),
        // fetch would forward the API key to the target of a redirect.
        redirect: 'error',
        signal,
      });
      if (response.ok) return response.json();

      const code = parseErrorCode(await response.json().catch(() => null));
      const isLocked = response.status === 422 && code === LOCK_CONTENTION_CODE;
      const delayMs = LOCK_RETRY_DELAYS_MS[retryCount];
      if (!isLocked || !delayMs) throw new HyperswitchError(method, response.status, code);
      await sleep(delayMs);
    }
  }
}

export function createPaymentGateway(options: ClientOptions): PaymentGateway {
  return new HyperswitchClient(options);
}
