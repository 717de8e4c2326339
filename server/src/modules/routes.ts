import type { ApiInstance } from '../http/api-instance.ts';
import type { AppContext } from './context.ts';
import { registerAccountRoutes } from './account/routes.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerDisruptionRoutes } from './disruptions/routes.ts';
import { registerFareRoutes } from './fares/routes.ts';
import { registerFavouriteRoutes } from './favourites/routes.ts';
import { registerGeocodingRoutes } from './geocoding/routes.ts';
import { registerHealthRoutes } from './health/routes.ts';
import { registerIngestRoutes } from './ingest/routes.ts';
import { registerJourneyRoutes } from './journeys/routes.ts';
import { registerLineRoutes } from './lines/routes.ts';
import { registerNearbyRoutes } from './nearby/routes.ts';
import { registerPaymentMethodRoutes } from './payment-methods/routes.ts';
import { registerRegionRoutes } from './region/routes.ts';
import { registerStatementRoutes } from './statements/routes.ts';
import { registerStopRoutes } from './stops/routes.ts';
import { registerTicketRoutes } from './tickets/routes.ts';
import { registerTrafficRoutes } from './traffic/routes.ts';

export function registerApiRoutes(app: ApiInstance, context: AppContext): void {
  registerHealthRoutes(app, context);
  registerRegionRoutes(app, context);
  registerGeocodingRoutes(app, context);
  registerJourneyRoutes(app, context);
  registerStopRoutes(app, context);
  registerLineRoutes(app, context);
  registerNearbyRoutes(app, context);
  registerTrafficRoutes(app, context);
  registerIngestRoutes(app, context);
  registerDisruptionRoutes(app, context);
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerFavouriteRoutes(app, context);
  registerFareRoutes(app, context);
  registerPaymentMethodRoutes(app, context);
  registerTicketRoutes(app, context);
  registerStatementRoutes(app, context);
}
