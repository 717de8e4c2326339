import type { RegionConfig } from './region-config.ts';

/** Everything that the server reads from a built region. Plain data, so threads can share it. */
export type Region = Pick<
  RegionConfig,
  'name' | 'timeZone' | 'currency' | 'center' | 'liveSources' | 'attributions'
>;
