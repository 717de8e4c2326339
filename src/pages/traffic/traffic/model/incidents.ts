import tokens from '@vialo/design-tokens/tokens.json';

import type { Incident, IncidentType } from '@/shared/api';
import type { MapIconName, MapPin } from '@/shared/map';

interface IncidentIcon {
  name: MapIconName;
  color: 'danger' | 'warning';
}

export const INCIDENT_ICONS: Record<IncidentType, IncidentIcon> = {
  accident: { name: 'car-emergency', color: 'danger' },
  closure: { name: 'minus-circle', color: 'danger' },
  roadworks: { name: 'traffic-cone', color: 'warning' },
  congestion: { name: 'car-multiple', color: 'warning' },
  event: { name: 'calendar-star', color: 'warning' },
  hazard: { name: 'alert', color: 'warning' },
};

export function createIncidentPin({ id, lat, lon, type }: Incident, label: string): MapPin {
  const { name, color } = INCIDENT_ICONS[type];
  return { id, lat, lon, label, kind: 'incident', icon: name, color: tokens.colors.light[color] };
}
