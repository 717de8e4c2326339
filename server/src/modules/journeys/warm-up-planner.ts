import { range, without } from 'es-toolkit';
import { DEFAULT_PREFERENCES } from '../../routing/planner/preferences.ts';
import type { AppContext } from '../context.ts';
import { searchJourneysAsJson } from './search-journeys.ts';

// A carpool search would call the partner.
const PREFERENCES = {
  ...DEFAULT_PREFERENCES,
  modes: without(DEFAULT_PREFERENCES.modes, 'carpool'),
};

/**
 * Gives each idle thread a search, so that it applies the current live data to its route tables
 * before a traveller's search has to.
 */
export async function warmUpPlanner(context: AppContext): Promise<void> {
  const center = { ...context.region.center, label: context.region.name };
  for (const timeMode of ['depart_at', 'arrive_by'] as const) {
    const search = { from: center, to: center, timeMode, preferences: PREFERENCES };
    await Promise.all(
      range(context.config.PLANNER_THREADS).map(() => searchJourneysAsJson(context, search)),
    );
  }
}
