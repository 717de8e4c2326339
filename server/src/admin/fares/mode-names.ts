import type { EmissionFactor } from '../../modules/fares/fare-table.ts';

export const MODE_NAMES: Record<EmissionFactor['mode'], string> = {
  walk: 'Walk',
  bus: 'Bus',
  tram: 'Tram',
  metro: 'Metro',
  ferry: 'Ferry',
  coach: 'Coach',
  train: 'Train',
  bike: 'Shared bike',
  car: 'Shared car',
  taxi: 'Taxi',
  carpool: 'Carpool',
};
