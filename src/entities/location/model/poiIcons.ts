import type { PoiCategory } from '@/shared/api';
import type { MapIconName } from '@/shared/map';

export const POI_ICONS: Record<PoiCategory, MapIconName> = {
  culture: 'drama-masks',
  attraction: 'star',
  park: 'tree',
  sport: 'soccer',
  education: 'school',
  health: 'hospital-box',
  public_service: 'bank',
  worship: 'hands-pray',
  shopping: 'shopping',
  food: 'silverware-fork-knife',
  hotel: 'bed',
  airport: 'airplane',
  other: 'map-marker',
};
