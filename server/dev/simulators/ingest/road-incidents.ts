import { subMinutes } from 'date-fns';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Incident } from '../../../src/db/schema/road-data.ts';
import type { Region } from '../../../src/region/region.ts';
import { getDistanceMeters, type LatLon } from '../../../src/routing/geo.ts';

export type SimulatedIncident = Omit<Incident, 'source'>;

type IncidentSite = LatLon & { name: string };

const TEMPLATES = {
  accident: {
    delayMin: 9,
    text: {
      en: 'The right lane is closed after a collision. Expect queues.',
      fr: 'La voie de droite est fermée après une collision. Des ralentissements sont à prévoir.',
    },
  },
  roadworks: {
    delayMin: 4,
    text: {
      en: 'The road is being resurfaced. Temporary traffic lights are in use.',
      fr: 'Réfection de la chaussée. La circulation est alternée par des feux.',
    },
  },
  hazard: {
    delayMin: null,
    text: {
      en: 'A broken-down vehicle is partly blocking the road.',
      fr: 'Un véhicule en panne occupe une partie de la chaussée.',
    },
  },
};

const INITIAL_INCIDENTS = [
  { type: 'accident', siteIndex: 12, ageMin: 29 },
  { type: 'roadworks', siteIndex: 30, ageMin: 160 },
  { type: 'hazard', siteIndex: 45, ageMin: 48 },
] as const;

/** One point on each named major road, nearest to the centre first. */
export function listIncidentSites({
  mainRoads,
  center,
}: Pick<Region, 'mainRoads' | 'center'>): IncidentSite[] {
  const sites = mainRoads.flatMap(({ name, roadClass, geometry }) => {
    const point = geometry[Math.floor(geometry.length / 2)];
    return name && point && roadClass !== 'tertiary'
      ? [{ name, lat: point.lat, lon: point.lon }]
      : [];
  });
  return uniqBy(sortBy(sites, [(site) => getDistanceMeters(site, center)]), ({ name }) => name);
}

/** The ID is the type, so a restarted simulator replaces the incidents of its previous run. */
export function createIncident(
  type: keyof typeof TEMPLATES,
  { name, lat, lon }: IncidentSite,
  startAt: Date,
): SimulatedIncident {
  return { id: type, type, road: name, lat, lon, startAt, endAt: null, ...TEMPLATES[type] };
}

export function createInitialIncidents(sites: IncidentSite[], now: Date): SimulatedIncident[] {
  return INITIAL_INCIDENTS.flatMap(({ type, siteIndex, ageMin }) => {
    const site = sites[siteIndex % sites.length];
    return site ? [createIncident(type, site, subMinutes(now, ageMin))] : [];
  });
}
