import { useTranslation } from 'react-i18next';

import type { LiveStation } from './useVehicleStations';

export type CountKind = 'bikes' | 'docks' | 'cars';

/** Returns a function that gives a station's count, such as "11 docks". */
export function useCountText(countKind: CountKind): (station: LiveStation) => string {
  const { t } = useTranslation(['mobility', 'live']);
  return (station) => {
    if (station.kind === 'bike_station' && countKind === 'docks') {
      if (!station.isReturning) return t('live:nearby.closed');
      return station.docks === null
        ? t('station.unlimitedDocks')
        : t('live:nearby.docks', { count: station.docks });
    }
    if (!station.isRenting) return t('live:nearby.closed');
    return station.kind === 'bike_station'
      ? t('live:nearby.bikes', { count: station.bikes })
      : t('live:nearby.cars', { count: station.cars });
  };
}
