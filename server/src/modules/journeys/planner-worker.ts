import { workerData } from 'piscina';
import { createPlanner, type PlannerData } from '../../routing/planner/planner.ts';
import { planPage, type PlannerTask } from './plan-page.ts';

const planner = createPlanner(workerData as PlannerData);

/** Returns JSON text, which crosses threads faster than objects and is sent as it is. */
export default function runPlannerTask(task: PlannerTask): string {
  return JSON.stringify(planPage(planner, task));
}
