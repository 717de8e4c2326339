import type { JSX } from 'preact';
import { z } from 'zod';
import type { ApiInstance } from '../../http/api-instance.ts';
import type { AppContext } from '../../modules/context.ts';
import type { LatLon } from '../../routing/geo.ts';
import type { Choice } from '../components/fields.tsx';
import { useField } from '../components/form.tsx';
import { SearchPicker, SearchResults, searchRouteOptions } from '../components/search-picker.tsx';
import { sendFragment } from '../responses.tsx';

const SEARCH_PATH = '/admin/incidents/position-choices';

type Geocoder = AppContext['geocoder'];

export const positionSchema = z
  .string('Choose where the incident is.')
  .trim()
  .regex(/^-?\d{1,2}\.\d+, *-?\d{1,3}\.\d+$/, {
    error: 'Choose where the incident is.',
    abort: true,
  })
  .transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  });

export function formatPosition({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function registerPositionSearch(app: ApiInstance, { geocoder, region }: AppContext): void {
  app.get(SEARCH_PATH, searchRouteOptions, ({ query: { query } }, reply) => {
    const { data: position } = positionSchema.safeParse(query);
    const choices = position
      ? [describePosition(geocoder, position)]
      : geocoder.searchLocations(query, region.center).map((location) => ({
          value: formatPosition(location),
          label: location.name,
          hint: location.locality ?? undefined,
        }));
    return sendFragment(reply, <SearchResults name="position" type="radio" choices={choices} />);
  });
}

export function PositionPicker({ geocoder }: { geocoder: Geocoder }): JSX.Element {
  const { data: position } = positionSchema.safeParse(useField('position').values[0]);
  return (
    <SearchPicker
      name="position"
      label="Marker position"
      hint="Search for an address, or paste a latitude and a longitude separated by a comma."
      type="radio"
      choices={position ? [describePosition(geocoder, position)] : []}
      searchLabel="Search addresses"
      searchPath={SEARCH_PATH}
    />
  );
}

function describePosition(geocoder: Geocoder, position: LatLon): Choice {
  const value = formatPosition(position);
  const nearest = geocoder.findLocationAt(position);
  return { value, label: nearest ? `Near ${nearest.name}` : 'Exact point', hint: value };
}
