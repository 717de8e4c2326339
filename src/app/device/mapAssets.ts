import { Asset } from 'expo-asset';

import type { MapArchiveName } from '@/shared/device';

// `npm run build:map` writes these files.
import basemap from '../../../assets/map/basemap.pmtiles';
import cyclePaths from '../../../assets/map/cycle-paths.pmtiles';
import page from '../../../assets/map/page.html';

export type MapAssetName = MapArchiveName | 'page';

const ASSET_MODULES = { basemap, 'cycle-paths': cyclePaths, page };

export function getMapAsset(name: MapAssetName): Asset {
  return Asset.fromModule(ASSET_MODULES[name]);
}
