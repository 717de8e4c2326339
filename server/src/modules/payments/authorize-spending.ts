import type { Transaction } from '../../db/client.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { getCard, type Card } from '../payment-methods/cards.ts';
import { getBalance, lockBillingAccount, type BillingAccount } from './billing-account.ts';
import type { PaymentChoice } from './schemas.ts';

interface SpendingAuthorization {
  account: BillingAccount;
  /** The card to charge, or null when the amount is billed on the statement. */
  card: Card | null;
}

/** Locks the account, and throws unless the user may start a purchase or a mobility session. */
export async function authorizeSpending(
  context: Pick<AppContext, 'config'>,
  transaction: Transaction,
  userId: string,
  choice: PaymentChoice,
): Promise<SpendingAuthorization> {
  const account = await lockBillingAccount(transaction, userId);
  const { balanceCents, isBlocked } = await getBalance(transaction, userId);
  if (isBlocked) {
    throw new ApiError(402, 'payment_required', 'A declined charge is unpaid', { balanceCents });
  }

  const defaultPayWith =
    account.postpaidConsentAt && !choice.paymentMethodId ? 'statement' : 'card';
  const card = await getCard(transaction, account, choice.paymentMethodId);
  if ((choice.payWith ?? defaultPayWith) === 'card') return { account, card };

  if (!account.postpaidConsentAt) {
    throw new ApiError(
      409,
      'postpaid_not_enabled',
      'payWith="statement" requires postpaid consent',
    );
  }
  const creditLimitCents = context.config.CREDIT_LIMIT_CENTS;
  if (balanceCents >= creditLimitCents) {
    const detail = `balanceCents=${balanceCents} has reached creditLimitCents=${creditLimitCents}`;
    throw new ApiError(409, 'credit_limit_reached', detail, { balanceCents, creditLimitCents });
  }
  return { account, card: null };
}
