import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { getAuthentication } from '../../http/authentication.ts';
import { latLonQuerySchema } from '../../http/schemas.ts';
import type { AppContext } from '../context.ts';
import { listFavouriteCards } from './favourite-cards.ts';
import {
  deleteFavourite,
  listFavourites,
  resolveFavourite,
  saveFavourite,
  updateFavourite,
} from './favourites.ts';
import {
  favouriteCardListSchema,
  favouriteListSchema,
  favouriteSchema,
  favouriteUpdateSchema,
  newFavouriteSchema,
} from './schemas.ts';

const tags = ['favourites'];
const params = z.object({ id: z.uuid() });

export function registerFavouriteRoutes(app: ApiInstance, context: AppContext): void {
  const { database, region } = context;

  app.get(
    '/favourites',
    { schema: { operationId: 'listFavourites', tags, response: { 200: favouriteListSchema } } },
    async (request) => {
      const rows = await listFavourites(database, getAuthentication(request).userId);
      return { favourites: rows.map((row) => resolveFavourite(region.timetable, row)) };
    },
  );

  app.get(
    '/favourites/cards',
    {
      schema: {
        operationId: 'listFavouriteCards',
        description: 'The live content of every favourite',
        tags,
        querystring: latLonQuerySchema.partial(),
        response: { 200: favouriteCardListSchema },
      },
    },
    async (request) => {
      const { lat, lon } = request.query;
      const position = lat === undefined || lon === undefined ? null : { lat, lon };
      return {
        cards: await listFavouriteCards(context, getAuthentication(request).userId, position),
      };
    },
  );

  app.post(
    '/favourites',
    {
      schema: {
        operationId: 'saveFavourite',
        description: 'Updates the favourite with the same kind and refId, if there is one',
        tags,
        body: newFavouriteSchema,
        response: { 201: favouriteSchema },
      },
    },
    async (request, reply) => {
      const row = await saveFavourite(context, getAuthentication(request).userId, request.body);
      return reply.status(201).send(resolveFavourite(region.timetable, row));
    },
  );

  app.patch(
    '/favourites/:id',
    {
      schema: {
        operationId: 'updateFavourite',
        tags,
        params,
        body: favouriteUpdateSchema,
        response: { 200: favouriteSchema },
      },
    },
    async (request) => {
      const { userId } = getAuthentication(request);
      return resolveFavourite(
        region.timetable,
        await updateFavourite(database, userId, request.params.id, request.body),
      );
    },
  );

  app.delete(
    '/favourites/:id',
    { schema: { operationId: 'deleteFavourite', tags, params, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteFavourite(database, getAuthentication(request).userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
