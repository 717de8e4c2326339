import { isMainThread } from 'node:worker_threads';

// Planner and PDF threads load TypeScript outside Vitest's transform. On the main thread, the
// loader would only slow down every import.
if (!isMainThread) (await import('tsx/esm/api')).register();
