import type { FastifyInstance } from 'fastify';
import type { LiveSources } from '../../src/region/region-config.ts';
import type { Region } from '../../src/region/region.ts';
import type { AdjustableClock } from '../adjustable-clock.ts';
import type { FaultSwitches } from './fault-switches.ts';

export interface SimulatorSetup {
  clock: AdjustableClock;
  region: Region;
  /** Address of the simulators' server. A simulator's routes are under `/<name>`. */
  simulatorsUrl: string;
  apiUrl: string;
  /** 0 selects a free port. */
  smtpPort: number;
  faults: FaultSwitches;
  /** Writes a line to the developer's terminal. */
  print(message: string): void;
}

/** A button of the simulator console. */
export interface Scenario {
  id: string;
  label: string;
  fields?: { name: string; label: string; defaultValue?: string }[];
  /** Returns a sentence that says what happened. */
  run(values: Record<string, string>): Promise<string> | string;
}

export interface Simulator {
  /** URL prefix of its routes, and name of its fault switch. */
  name: string;
  /** The variables that point the API at this simulator. */
  environment?: Record<string, string>;
  liveSources?: Partial<LiveSources>;
  scenarios?: Scenario[];
  /** The simulated system's own API. */
  registerRoutes?(app: FastifyInstance): Promise<void> | void;
  /** Inspection routes, served on loopback only. */
  registerConsoleRoutes?(app: FastifyInstance): Promise<void> | void;
  /** Starts the timers that make it act by itself. API tests do not call it. */
  start?(): Promise<void> | void;
  stop?(): Promise<void> | void;
}
