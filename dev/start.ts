import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const API_PORT = Number(process.env.PORT ?? 3000);
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const CONSOLE_URL = `http://127.0.0.1:${API_PORT + 2}`;

// Nothing in this project uses Expo's hosted services, and offline mode needs no internet access.
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
};

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  if (isStopping) return;
  isStopping = true;
  children.forEach((child) => child.kill());
}

function spawnNode(args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  children.push(child);
  return child.on('exit', (exitCode) => {
    if (!isStopping && exitCode !== 0) process.exitCode = exitCode ?? 1;
  });
}

// The simulator console listens last, after the region is built and the database is seeded.
async function waitForServer(): Promise<void> {
  while (!isStopping) {
    const response = await fetch(`${CONSOLE_URL}/clock`).catch(() => undefined);
    if (response?.ok) return;
    await sleep(250);
  }
}

async function startDevelopment(): Promise<void> {
  spawnNode(['--import', 'tsx', 'dev/main.ts'], { cwd: 'server' }).on('exit', stopChildren);
  await waitForServer();
  if (isStopping) return;

  const [mapExitCode] = await once(spawnNode(['--import', 'tsx', 'map-page/build.ts']), 'exit');
  if (mapExitCode !== 0) return stopChildren();

  console.log(`  Browser preview    http://localhost:${METRO_PORT}
  Phone              scan the QR code below with a development build (docs/development.md)
  Test logins        dev/README.md
`);
  const expoArgs = [
    'start',
    '--dev-client',
    '--scheme',
    'vialo',
    '--port',
    METRO_PORT,
    ...process.argv.slice(2),
    'dev',
  ];
  // Expo prints its QR code and reads its shortcuts only when it has the terminal's stdio.
  spawnNode([require.resolve('expo/bin/cli'), ...expoArgs], {
    stdio: 'inherit',
    env: { ...EXPO_ENVIRONMENT, ...process.env },
  }).on('exit', stopChildren);
}

if (existsSync('server/node_modules')) {
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  void startDevelopment();
} else {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exitCode = 1;
}
