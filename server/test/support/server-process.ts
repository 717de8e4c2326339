import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/** Starts a server entry point on a free loopback port, and resolves once it listens. */
export async function spawnServer(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
  onLogEntry?: (entry: { level: number; msg: string }) => void,
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const addresses = await new Promise<{ url: string; metricsUrl?: string }>((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`The server exited with code=${code}`)));
    createInterface(child.stdout!).on('line', (line) => {
      const entry = JSON.parse(line);
      onLogEntry?.(entry);
      if (entry.msg === 'Server started') resolve({ url: entry.url, metricsUrl: entry.metricsUrl });
    });
  });

  /** Resolves to the exit code, which is null when the signal ended the process. */
  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  return { ...addresses, child, stop };
}

export function sendHttpRequest(
  server: { url: string },
  method: string,
  path: string,
  { headers, body }: { headers?: Record<string, string>; body?: object } = {},
) {
  return fetch(server.url + path, {
    method,
    headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
    body: JSON.stringify(body),
  });
}
