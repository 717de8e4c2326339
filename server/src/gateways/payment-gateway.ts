export const DECLINE_REASONS = ['card_declined', 'card_authentication_required'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export interface CardSetupRequest {
  setupId: string;
  customerId: string;
  currency: string;
  returnUrl: string;
  validitySeconds: number;
}

export interface SavedCard {
  token: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export type CardSetupOutcome =
  { state: 'succeeded'; card: SavedCard } | { state: 'pending' | 'failed' };

export interface ChargeRequest {
  paymentId: string;
  customerId: string;
  cardToken: string;
  amountCents: number;
  currency: string;
}

export type ChargeOutcome =
  { state: 'succeeded' | 'pending' } | { state: 'declined'; reason: DeclineReason };

export interface RefundRequest {
  refundId: string;
  paymentId: string;
  amountCents: number;
}

export type RefundState = 'succeeded' | 'pending' | 'failed';

/**
 * A rejected promise means that the outcome is unknown. Repeating a call with the same ID is safe.
 * A lookup returns null when the payment server never received that ID.
 */
export interface PaymentGateway {
  /** Returns the URL of the hosted card page. */
  createCardSetup(request: CardSetupRequest): Promise<string>;
  getCardSetup(setupId: string): Promise<CardSetupOutcome | null>;
  deleteCard(cardToken: string): Promise<void>;
  createCharge(request: ChargeRequest): Promise<ChargeOutcome>;
  getCharge(paymentId: string): Promise<ChargeOutcome | null>;
  createRefund(request: RefundRequest): Promise<RefundState>;
  getRefund(refundId: string): Promise<RefundState | null>;
}
