import { LineDetailPage } from '@/pages/nearby/line-detail';
import { NearbyPage } from '@/pages/nearby/nearby';
import { StopDetailPage } from '@/pages/nearby/stop-detail';
import { TrafficPage } from '@/pages/traffic/traffic';

import type { AppArea } from './appArea';

export const liveArea: AppArea = {
  screens: [
    { name: 'Nearby', component: NearbyPage },
    { name: 'Traffic', component: TrafficPage },
    { name: 'StopDetail', component: StopDetailPage, hasTabBar: true, path: 'stops/:stopId' },
    { name: 'LineDetail', component: LineDetailPage, path: 'lines/:lineId' },
  ],
};
