import { encodePolyline } from '../../http/polyline.ts';
import { memoizeLast } from '../../realtime/memoize-last.ts';
import { createStreetRouter } from '../../routing/streets/street-router.ts';
import type { AppContext } from '../context.ts';
import { hasDriver } from './quote-options.ts';
import type { Quote } from './schemas.ts';

const getStreetRouter = memoizeLast(createStreetRouter);

/** TOMP has no planned route. Returns null when the traveller drives, or outside the street extract. */
export function findRouteGeometry(
  { region }: AppContext,
  { service, from, to }: Quote,
): string | null {
  if (!to || !hasDriver(service)) return null;
  const path = getStreetRouter(region.streets).findPath({ from, to, profile: 'car' });
  return path && encodePolyline(path.geometry);
}
