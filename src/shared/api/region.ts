import { createContext, useContext } from 'react';

import type { Region } from './generated/endpoints.schemas';

export const RegionContext = createContext<Region | null>(null);

/** Returns the served region. No screen renders before it is loaded or restored from the cache. */
export function useRegion(): Region {
  const region = useContext(RegionContext);
  if (!region) throw new Error('useRegion requires a RegionContext value');
  return region;
}
