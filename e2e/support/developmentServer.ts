import { spawn, type ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** A Tuesday in the morning peak. */
const CLOCK_START_TIME = process.env.DEV_CLOCK_START_TIME ?? '2027-03-16T08:41:00+01:00';
const HOST = '127.0.0.1';
const SERVER_DIRECTORY = path.join(__dirname, '../../server');

// The API, the simulators, the simulator console and SMTP.
const PORT_OFFSETS = [0, 1, 2, 3];

export interface DevelopmentServer {
  apiUrl: string;
  consoleUrl: string;
  stop: () => Promise<void>;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}

// The range lies below the ephemeral ports, which outgoing connections could take at any time.
async function findFreePorts(): Promise<number> {
  const port = randomInt(20_000, 30_000);
  const results = await Promise.all(PORT_OFFSETS.map((offset) => isPortFree(port + offset)));
  return results.every(Boolean) ? port : findFreePorts();
}

async function waitUntilReady(child: ChildProcess, consoleUrl: string): Promise<boolean> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(`${consoleUrl}/clock`).catch(() => undefined);
    if (response?.ok) return true;
    await sleep(100);
  }
  return false;
}

/** Starts server/dev/main.ts on free loopback ports, with a temporary database and a fixed clock. */
export async function startDevelopmentServer(): Promise<DevelopmentServer> {
  const { dropDatabase, generateTemporaryDatabaseUrl } = await import('../../server/dev/databases');
  const port = await findFreePorts();
  const databaseUrl = generateTemporaryDatabaseUrl();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST,
      PORT: String(port),
      DATABASE_URL: databaseUrl,
      DEV_CLOCK_START_TIME: CLOCK_START_TIME,
      // With the default, a busy machine drops the carpool from some searches.
      CARPOOL_SEARCH_TIMEOUT_MS: '5000',
    },
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await closed;
    await dropDatabase(databaseUrl);
  }

  const consoleUrl = `http://${HOST}:${port + 2}`;
  if (!(await waitUntilReady(child, consoleUrl))) {
    await stop();
    throw new Error(`server/dev/main.ts exited with code=${child.exitCode}:\n${output}`);
  }
  return { apiUrl: `http://${HOST}:${port}`, consoleUrl, stop };
}
