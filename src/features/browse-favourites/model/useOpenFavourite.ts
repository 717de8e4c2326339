import type { Favourite } from '@/shared/api';
import { useAppNavigation } from '@/shared/navigation';

export function useOpenFavourite(): (favourite: Favourite) => void {
  const navigation = useAppNavigation();
  return (favourite) => {
    const { kind, refId, from, to } = favourite;
    if (!favourite.isAvailable) navigation.navigate('EditFavourite', { favourite });
    else if (kind === 'stop') navigation.navigate('StopDetail', { stopId: refId });
    else if (kind === 'line') navigation.navigate('LineDetail', { lineId: refId });
    else if (to) navigation.navigate('JourneyResults', { from: from ?? 'current', to });
  };
}
