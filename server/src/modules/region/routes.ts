import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import { latLonSchema } from '../../http/schemas.ts';
import { attributionSchema } from '../../region/region-config.ts';
import { formatServiceDate } from '../../routing/timetable/calendar.ts';
import type { AppContext } from '../context.ts';
import { listPartnerServices } from '../offers/partners.ts';
import { mobilityServiceSchema } from '../offers/schemas.ts';
import { LIMITS } from './limits.ts';

const regionSchema = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    center: latLonSchema,
    bounds: z
      .object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
      .describe('The area with streets or stops. A position outside it is outside the region'),
    attributions: z.array(attributionSchema),
    mapCredit: z.string().nullable().describe('Shown on every map'),
    services: z.array(mobilityServiceSchema).describe('The services that have a partner'),
    lastServiceDate: z.iso.date().describe('The last date that any feed covers'),
    limits: z.object({
      minWalkMin: z.int(),
      maxWalkMin: z.int(),
      liveDataMaxAgeMin: z.int(),
      maxFavouriteLabelLength: z.int(),
      maxTicketQuantity: z.int(),
      carLeadTimeMin: z.int(),
      minCarDurationHours: z.int(),
      maxCarDurationHours: z.int(),
      maxCarpoolSeatCount: z.int(),
      maxReportMessageLength: z.int(),
      creditLimitCents: z.int(),
    }),
  })
  .meta({ id: 'Region' });

export function registerRegionRoutes(
  app: ApiInstance,
  { region, config, gateways }: AppContext,
): void {
  app.get(
    '/region',
    {
      config: { isPublic: true },
      schema: { operationId: 'getRegion', tags: ['service'], response: { 200: regionSchema } },
    },
    (): z.infer<typeof regionSchema> => ({
      name: region.name,
      timeZone: region.timeZone,
      currency: region.currency,
      center: region.center,
      bounds: region.bounds,
      attributions: region.attributions,
      mapCredit: region.mapCredit,
      services: listPartnerServices({ gateways }),
      lastServiceDate: formatServiceDate(
        Math.max(...region.timetable.feeds.map((feed) => feed.lastServiceDay)),
      ),
      limits: { ...LIMITS, creditLimitCents: config.CREDIT_LIMIT_CENTS },
    }),
  );
}
