import type { MobilityService } from '../../../gateways/partner-gateway.ts';
import { bikeRules } from './bike.ts';
import { carRules } from './car.ts';
import { carpoolRules } from './carpool.ts';
import type { ServiceRules } from './service-rules.ts';
import { taxiRules } from './taxi.ts';

export const RULES_BY_SERVICE: Record<MobilityService, ServiceRules> = {
  bike: bikeRules,
  car: carRules,
  taxi: taxiRules,
  carpool: carpoolRules,
};
