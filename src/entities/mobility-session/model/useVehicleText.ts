import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { MobilitySession } from '@/shared/api';

type Ride = Pick<MobilitySession, 'service' | 'vehicle'>;

interface VehicleText {
  /** "Bike 2041", "Renault Zoe" or "Grey Toyota Corolla". */
  getVehicleName: (ride: Ride) => string;
  /** The known ones among propulsion, seats and range. */
  listVehicleFeatures: (ride: Ride, form?: 'written' | 'spoken') => string[];
}

export function useVehicleText(): VehicleText {
  const { t } = useTranslation(['mobility', 'ui']);
  return {
    getVehicleName({ service, vehicle }) {
      if (service === 'bike' && vehicle) return t('vehicle.bike', { number: vehicle.id });
      if (!vehicle?.model) return t(`ui:mode.${service}`);
      const { colour, model } = vehicle;
      return colour && service !== 'car'
        ? upperFirst(t('vehicle.colourAndModel', { colour, model }))
        : model;
    },

    listVehicleFeatures({ service, vehicle }, form = 'written') {
      const features: string[] = [];
      if (vehicle?.propulsion) features.push(t(`vehicle.${vehicle.propulsion}`));
      if (vehicle?.seats && service !== 'bike') features.push(t('seats', { count: vehicle.seats }));
      if (vehicle?.rangeKm) features.push(t(`vehicle.range.${form}`, { rangeKm: vehicle.rangeKm }));
      return features;
    },
  };
}
