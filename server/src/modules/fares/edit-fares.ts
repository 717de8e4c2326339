import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import { emissionFactors, products, tariffs } from '../../db/schema/fares.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { recordAuditEntry } from '../staff/audit-log.ts';
import type { EmissionFactor, Product, Tariff } from './fare-table.ts';

/** Includes the products that are withdrawn from sale. */
export function listAllProducts(queryable: Queryable): Promise<Product[]> {
  return queryable.select().from(products).orderBy(products.sortOrder, products.priceCents);
}

export async function getProduct(queryable: Queryable, id: string): Promise<Product> {
  const [product] = await queryable.select().from(products).where(eq(products.id, id));
  if (!product) throw new ApiError(404, 'product_not_found', `No product has id="${id}"`);
  return product;
}

/** Other instances see the change at their next periodic refresh. */
async function applyChange(
  context: AppContext,
  auditEntry: Parameters<typeof recordAuditEntry>[2],
  writeRow: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await writeRow(transaction);
    await recordAuditEntry(context, transaction, auditEntry);
  });
  await context.fares.refresh();
}

export function saveProduct(
  context: AppContext,
  staffEmail: string,
  product: typeof products.$inferInsert,
): Promise<void> {
  const detail = `${product.name.en}, ${(product.priceCents / 100).toFixed(2)} ${context.region.currency}`;
  return applyChange(context, { staffEmail, action: 'Saved a product', detail }, (transaction) =>
    transaction
      .insert(products)
      .values(product)
      .onConflictDoUpdate({ target: products.id, set: product }),
  );
}

export function saveTariff(context: AppContext, staffEmail: string, tariff: Tariff): Promise<void> {
  return applyChange(
    context,
    { staffEmail, action: 'Saved a tariff', detail: tariff.service },
    (transaction) =>
      transaction
        .insert(tariffs)
        .values(tariff)
        .onConflictDoUpdate({ target: tariffs.service, set: tariff }),
  );
}

export function saveEmissionFactor(
  context: AppContext,
  staffEmail: string,
  factor: EmissionFactor,
): Promise<void> {
  return applyChange(
    context,
    { staffEmail, action: 'Saved an emission factor', detail: factor.mode },
    (transaction) =>
      transaction
        .insert(emissionFactors)
        .values(factor)
        .onConflictDoUpdate({ target: emissionFactors.mode, set: factor }),
  );
}
