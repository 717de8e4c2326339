import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../context.ts';
import { findOffers } from './find-offers.ts';
import { offerListSchema, offerRequestSchema } from './schemas.ts';

export function registerOfferRoutes(app: ApiInstance, context: AppContext): void {
  app.post(
    '/offers',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'findOffers',
        tags: ['sessions'],
        body: offerRequestSchema,
        response: { 200: offerListSchema },
      },
    },
    async (request) => ({ offers: await findOffers(context, request.body) }),
  );
}
