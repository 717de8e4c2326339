import { randomUUID } from 'node:crypto';
import type { Product } from '../../src/modules/fares/fare-table.ts';
import { confirmCardSetup, startCardSetup } from '../../src/modules/payment-methods/card-setups.ts';
import { purchaseTickets } from '../../src/modules/tickets/purchase-tickets.ts';
import type { Ticket } from '../../src/modules/tickets/schemas.ts';
import type { UserDevice } from '../../src/modules/tickets/ticket-device.ts';
import type { AppContext } from '../../src/modules/context.ts';
import type { TestCardName } from '../simulators/payments/test-cards.ts';
import type { DevelopmentStack } from '../start-stack.ts';

/** Completes the hosted card setup, and returns the ID of the payment method. */
export async function addTestCard(
  { context, simulators }: Pick<DevelopmentStack, 'context' | 'simulators'>,
  userId: string,
  cardName: TestCardName = 'succeeds',
): Promise<string> {
  const setup = await startCardSetup(context, userId, 'vialo://card-setup');
  simulators.payments.store.completeCardSetup(setup.id, cardName);
  const { state, paymentMethodId } = await confirmCardSetup(context, userId, setup.id);
  if (!paymentMethodId) throw new Error(`Card setup ${setup.id} has state=${state}`);
  return paymentMethodId;
}

export function getProductByName(context: AppContext, name: string): Product {
  const product = context.fares.getTable().products.find((candidate) => candidate.name.en === name);
  if (!product) throw new Error(`No product on sale has name.en="${name}"`);
  return product;
}

export async function buyProduct(
  context: AppContext,
  device: UserDevice,
  name: string,
  quantity = 1,
): Promise<Ticket[]> {
  const body = { productId: getProductByName(context, name).id, quantity };
  const purchase = await purchaseTickets(context, {
    ...device,
    idempotencyKey: randomUUID(),
    body,
  });
  return purchase.tickets;
}
