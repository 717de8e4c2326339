import { getUnixTime, subMinutes } from 'date-fns';
import type { InventoryStation } from './vehicle-inventory.ts';

const FEED_NAMES = ['system_information', 'station_information', 'station_status'];
const LANGUAGE = 'fr';
const STALE_STATION_AGE_MIN = 25;

interface GbfsSystem {
  id: string;
  version: '2.3' | '3.0';
  baseUrl: string;
  timeZone: string;
  stations: InventoryStation[];
}

/** Returns the content of each GBFS file, by file name. */
export function createGbfsFiles(
  { id, version, baseUrl, timeZone, stations }: GbfsSystem,
  now: Date,
): Map<string, object> {
  const isVersion3 = version === '3.0';
  const formatTime = (time: Date): string | number =>
    isVersion3 ? time.toISOString() : getUnixTime(time);
  const formatText = (text: string): string | object[] =>
    isVersion3 ? [{ text, language: LANGUAGE }] : text;
  const feeds = FEED_NAMES.map((name) => ({ name, url: `${baseUrl}/${name}.json` }));

  const dataByFeedName = {
    gbfs: isVersion3 ? { feeds } : { [LANGUAGE]: { feeds } },
    system_information: {
      system_id: id,
      name: formatText(`Simulated ${id} sharing`),
      timezone: timeZone,
      ...(isVersion3
        ? { languages: [LANGUAGE], opening_hours: '24/7', feed_contact_email: 'gbfs@vialo.example' }
        : { language: LANGUAGE }),
    },
    station_information: {
      stations: stations.map((station) => ({
        station_id: station.id,
        name: formatText(station.name),
        lat: station.lat,
        lon: station.lon,
        capacity: station.capacity,
      })),
    },
    station_status: {
      stations: stations.map((station) => ({
        station_id: station.id,
        [isVersion3 ? 'num_vehicles_available' : 'num_bikes_available']: station.vehicleIds.length,
        num_docks_available: station.capacity - station.vehicleIds.length,
        is_installed: true,
        is_renting: station.isOpen,
        is_returning: station.isOpen,
        last_reported: formatTime(station.isStale ? subMinutes(now, STALE_STATION_AGE_MIN) : now),
      })),
    },
  };
  return new Map(
    Object.entries(dataByFeedName).map(([name, data]) => [
      `${name}.json`,
      { last_updated: formatTime(now), ttl: name === 'station_status' ? 0 : 300, version, data },
    ]),
  );
}
