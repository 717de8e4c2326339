import { max } from 'date-fns';
import { chunk, sortBy } from 'es-toolkit';
import {
  MAX_RECORDS_PER_BATCH,
  MAX_SPEEDS_PER_BATCH,
} from '../../../src/modules/ingest/schemas.ts';
import { getDistanceMeters } from '../../../src/routing/geo.ts';
import { findByName } from '../find-by-name.ts';
import type { Scenario, Simulator, SimulatorSetup } from '../simulator.ts';
import { simulateCarParkCounts } from './car-park-counts.ts';
import { createIncident, createInitialIncidents, listIncidentSites } from './road-incidents.ts';
import { simulateRoadSpeeds } from './road-speeds.ts';

export interface IngestSimulator extends Simulator {
  /** Sends the current car park counts, road speeds and incidents to the API. */
  pushAll(): Promise<void>;
}

interface Sender {
  pushRecords(): Promise<void>;
  scenarios: Scenario[];
}

const INGEST_TOKEN = 'development-only-ingest-token-of-vialo';
const PUSH_INTERVAL_MS = 30_000;

async function sendBatch(apiUrl: string, resource: string, body: object): Promise<void> {
  const response = await fetch(`${apiUrl}/ingest/${resource}`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${INGEST_TOKEN}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok)
    throw new Error(`PUT /ingest/${resource} answered ${response.status} ${responseText}`);
}

function createCarParkSender({ region, clock, apiUrl }: SimulatorSetup): Sender {
  const facilities = sortBy(region.facilities.carParks, [
    (facility) => getDistanceMeters(facility, region.center),
  ]);
  const fullCarParkIds = new Set<string>();

  async function pushRecords(): Promise<void> {
    const counts = simulateCarParkCounts(facilities, clock.now(), region.timeZone).map((carPark) =>
      fullCarParkIds.has(carPark.id) ? { ...carPark, free: 0 } : carPark,
    );
    for (const carParks of chunk(counts, MAX_RECORDS_PER_BATCH))
      await sendBatch(apiUrl, 'car-parks', { carParks });
  }

  const fillScenario: Scenario = {
    id: 'fill-car-park',
    label: 'Fill or release a car park',
    fields: [{ name: 'name', label: 'Car park', defaultValue: facilities[0]?.name }],
    async run(values) {
      const { id, name } = findByName(facilities, values.name ?? '');
      const wasFull = fullCarParkIds.delete(id);
      if (!wasFull) fullCarParkIds.add(id);
      await pushRecords();
      return wasFull ? `${name} has free spaces again.` : `${name} is now full.`;
    },
  };
  return { pushRecords, scenarios: [fillScenario] };
}

function createTrafficSender({ region, clock, apiUrl }: SimulatorSetup): Sender {
  const sites = listIncidentSites(region);
  let incidents = createInitialIncidents(sites, clock.now());

  async function pushRecords(): Promise<void> {
    const updatedAt = clock.now();
    await sendBatch(apiUrl, 'incidents', { incidents });
    for (const speeds of chunk(
      simulateRoadSpeeds(region, incidents, updatedAt),
      MAX_SPEEDS_PER_BATCH,
    )) {
      await sendBatch(apiUrl, 'road-speeds', { updatedAt, speeds });
    }
  }

  const reportScenario: Scenario = {
    id: 'report-accident',
    label: 'Report an accident',
    fields: [{ name: 'road', label: 'Main road', defaultValue: sites[0]?.name }],
    async run(values) {
      const accident = createIncident(
        'accident',
        findByName(sites, values.road ?? ''),
        clock.now(),
      );
      incidents = [accident, ...incidents.filter(({ id }) => id !== accident.id)];
      await pushRecords();
      return `An accident is slowing ${accident.road}.`;
    },
  };
  const clearScenario: Scenario = {
    id: 'clear-incidents',
    label: 'End all incidents',
    async run() {
      incidents = incidents.map((incident) => ({
        ...incident,
        endAt: max([incident.startAt, clock.now()]),
      }));
      await pushRecords();
      return 'All simulated incidents have ended.';
    },
  };
  return { pushRecords, scenarios: [reportScenario, clearScenario] };
}

/** The operator's car park and traffic systems, which push to the API's ingest routes. */
export function createIngestSimulator(setup: SimulatorSetup): IngestSimulator {
  const senders = [createCarParkSender(setup), createTrafficSender(setup)];
  let pushTimer: NodeJS.Timeout | undefined;

  async function pushAll(): Promise<void> {
    // This simulator receives no requests, so any fault mode suspends its pushes.
    if (setup.faults.take('ingest')) return;
    for (const sender of senders) await sender.pushRecords();
  }

  return {
    name: 'ingest',
    environment: { INGEST_TOKEN },
    scenarios: senders.flatMap(({ scenarios }) => scenarios),
    pushAll,
    async start() {
      await pushAll();
      pushTimer = setInterval(() => {
        pushAll().catch((error: unknown) => setup.print(`Ingest simulator: ${String(error)}`));
      }, PUSH_INTERVAL_MS);
    },
    stop: () => clearInterval(pushTimer),
  };
}
