import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { emissionFactors, products, tariffs } from '../../db/schema/fares.ts';
import type { FareTable } from './fare-table.ts';

/** An in-memory copy of the fare tables, so that planning works while PostgreSQL is down. */
export interface FareCache {
  getTable(): FareTable;
  /** Keeps the previous copy when it rejects. */
  refresh(): Promise<void>;
}

export async function loadFareTable(database: Database): Promise<FareTable> {
  return {
    products: await database
      .select()
      .from(products)
      .where(eq(products.isOnSale, true))
      .orderBy(products.sortOrder, products.priceCents),
    tariffs: await database.select().from(tariffs),
    emissionFactors: await database.select().from(emissionFactors),
  };
}

export function createFareCache(database: Database): FareCache {
  let table: FareTable = { products: [], tariffs: [], emissionFactors: [] };
  return {
    getTable: () => table,
    async refresh() {
      table = await loadFareTable(database);
    },
  };
}
