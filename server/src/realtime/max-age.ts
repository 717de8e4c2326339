/** Older live data is ignored. In a module of its own, so that planner threads load no poller. */
export const LIVE_DATA_MAX_AGE_MIN = 5;
