export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.once('SIGINT', resolve);
    // A process manager and npm may each send SIGTERM, and the second must not abort the drain.
    process.on('SIGTERM', resolve);
  });
}
