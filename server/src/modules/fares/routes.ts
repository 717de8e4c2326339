import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { findDayPass } from './fare-cap.ts';
import { getSavingCents } from './fare-table.ts';
import { productListSchema, tariffListSchema } from './schemas.ts';

export function registerFareRoutes(app: ApiInstance, context: AppContext): void {
  app.get(
    '/products',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'listProducts',
        tags: ['fares'],
        response: { 200: productListSchema },
      },
    },
    async () => {
      const table = context.fares.getTable();
      return {
        products: table.products.map((product) => ({
          ...product,
          savingCents: getSavingCents(table, product),
          capCents: findDayPass(table.products, product)?.priceCents ?? null,
        })),
      };
    },
  );

  app.get(
    '/tariffs',
    {
      config: { isPublic: true },
      schema: { operationId: 'listTariffs', tags: ['fares'], response: { 200: tariffListSchema } },
    },
    async () => context.fares.getTable(),
  );
}
