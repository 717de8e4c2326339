import type { TestApp } from './test-app.ts';

/** Presses a button of the simulator console, then polls the live sources. */
export async function runScenario({ simulators, context }: TestApp, id: string, values = {}) {
  const scenarios = Object.values(simulators).flatMap((simulator) => simulator.scenarios ?? []);
  await scenarios.find((scenario) => scenario.id === id)!.run(values);
  await context.liveData.refresh();
}
