import { getUnixTime } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import type { transit_realtime } from 'gtfs-realtime-bindings';
import type { Line } from '../../../src/routing/timetable/timetable.ts';
import type { Simulator, SimulatorSetup } from '../simulator.ts';
import {
  createAlertEntity,
  createTripUpdateEntity,
  createVehicleEntity,
  encodeFeedMessage,
} from './feed-entities.ts';
import { createScenarios, type ScenarioState } from './scenarios.ts';
import { createStandingAlerts } from './simulated-alerts.ts';
import { listLiveLines, simulateRuns } from './simulated-runs.ts';

const NAME = 'gtfs-realtime';

export function createGtfsRealtimeSimulator(setup: SimulatorSetup): Simulator {
  const { timetable } = setup.region;
  const liveLines = listLiveLines(timetable);
  const standingAlerts = createStandingAlerts(timetable, liveLines);
  const state: ScenarioState = { overrides: new Map(), alerts: [] };
  const feeds = timetable.feeds
    .map(({ id }, feedIndex) => ({
      feedId: id,
      lines: liveLines.filter((line) => line.feedIndex === feedIndex),
    }))
    .filter(({ lines }) => lines.length > 0);

  function registerFeedRoutes(app: FastifyInstance, feedId: string, lines: Line[]): void {
    const serveMessage = (
      path: string,
      listEntities: (time: number) => transit_realtime.IFeedEntity[],
    ): void => {
      app.get(`/${feedId}/${path}`, (_request, reply) => {
        const time = getUnixTime(setup.clock.now());
        return reply
          .type('application/x-protobuf')
          .send(encodeFeedMessage(listEntities(time), time));
      });
    };
    serveMessage('trip-updates', (time) =>
      simulateRuns(timetable, lines, state.overrides, time).map((run) =>
        createTripUpdateEntity(run, standingAlerts),
      ),
    );
    serveMessage('vehicle-positions', (time) =>
      simulateRuns(timetable, lines, state.overrides, time).flatMap(
        (run) => createVehicleEntity(timetable, run, time) ?? [],
      ),
    );
    serveMessage('alerts', () =>
      [...standingAlerts, ...state.alerts]
        .filter((alert) => lines.includes(alert.line))
        .map(createAlertEntity),
    );
  }

  const gtfsRealtime = feeds.map(({ feedId }) => {
    const feedUrl = `${setup.simulatorsUrl}/${NAME}/${feedId}`;
    return {
      feedId,
      tripUpdatesUrl: `${feedUrl}/trip-updates`,
      vehiclePositionsUrl: `${feedUrl}/vehicle-positions`,
      alertsUrl: `${feedUrl}/alerts`,
    };
  });
  return {
    name: NAME,
    liveSources: { gtfsRealtime },
    scenarios: createScenarios(setup, state),
    registerRoutes(app) {
      for (const { feedId, lines } of feeds) registerFeedRoutes(app, feedId, lines);
    },
  };
}
