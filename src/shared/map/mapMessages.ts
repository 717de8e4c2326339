import type { MapArchiveName } from '../device/mapHost';
import type {
  MapCamera,
  MapPadding,
  MapPin,
  MapPoint,
  MapRoute,
  MapTrafficSegment,
  MapViewport,
} from './mapTypes';

/** Everything that the page draws. Each key is sent only when its value changes. */
export interface MapState {
  colorScheme: 'light' | 'dark';
  camera: MapCamera;
  padding: MapPadding;
  routes: MapRoute[];
  pins: MapPin[];
  isClustered: boolean;
  selectedPinId: string | null;
  userPosition: MapPoint | null;
  traffic: MapTrafficSegment[];
  showsCyclePaths: boolean;
  /** Spoken after the number of pins in a cluster. */
  clusterLabel: string;
}

export type RangeResult =
  | { type: 'rangeData'; requestId: number; base64: string }
  | { type: 'rangeError'; requestId: number; reason: string };

export type AppMessage =
  | { type: 'initialize'; state: MapState }
  | { type: 'update'; changes: Partial<MapState> }
  | RangeResult;

export interface RangeRequest {
  type: 'rangeRequest';
  requestId: number;
  archiveName: MapArchiveName;
  offset: number;
  length: number;
}

export type PageMessage =
  | { type: 'ready' }
  | { type: 'loaded' }
  | { type: 'failed'; reason: string }
  | { type: 'pinPress'; pinId: string }
  | { type: 'mapPress'; point: MapPoint }
  | { type: 'viewportChange'; viewport: MapViewport }
  | RangeRequest;
