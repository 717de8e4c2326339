import { fromByteArray } from 'base64-js';
import { isEqual } from 'es-toolkit';

import type { MapHost } from '../device/mapHost';
import type { AppMessage, MapState, PageMessage, RangeRequest } from './mapMessages';
import type { MapCamera } from './mapTypes';

interface MapConnection {
  setState: (state: MapState) => void;
  handleMessage: (message: PageMessage) => void;
}

/** Keeps the page in step with the screen's state, also across reloads, and serves its tiles. */
export function createMapConnection(
  sendMessage: (message: AppMessage) => void,
  readRange: MapHost['readRange'],
): MapConnection {
  let state: MapState | undefined;
  /** Where the user moved the map since the screen last set its camera. */
  let userCamera: MapCamera | undefined;
  let pageLoadCount = 0;

  function setState(nextState: MapState): void {
    const changes = state ? getChanges(state, nextState) : nextState;
    state = nextState;
    if (changes.camera) userCamera = undefined;
    if (pageLoadCount > 0 && Object.keys(changes).length > 0) {
      sendMessage({ type: 'update', changes });
    }
  }

  async function serveRange(request: RangeRequest): Promise<void> {
    const { requestId, archiveName, offset, length } = request;
    const requestPageLoadCount = pageLoadCount;
    const result = await readRange(archiveName, offset, length).then<AppMessage, AppMessage>(
      (bytes) => ({ type: 'rangeData', requestId, base64: fromByteArray(bytes) }),
      (error: unknown) => ({ type: 'rangeError', requestId, reason: String(error) }),
    );
    // A reloaded page reuses request IDs.
    if (requestPageLoadCount === pageLoadCount) sendMessage(result);
  }

  function handleMessage(message: PageMessage): void {
    if (message.type === 'ready' && state) {
      pageLoadCount += 1;
      sendMessage({ type: 'initialize', state: { ...state, camera: userCamera ?? state.camera } });
    } else if (message.type === 'viewportChange') {
      const { center, zoom, isUserGesture } = message.viewport;
      if (isUserGesture) userCamera = { center, zoom };
    } else if (message.type === 'rangeRequest') {
      void serveRange(message);
    }
  }

  return { setState, handleMessage };
}

function getChanges(previous: MapState, next: MapState): Partial<MapState> {
  const keys = Object.keys(next) as (keyof MapState)[];
  const changedKeys = keys.filter((key) => !isEqual(previous[key], next[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, next[key]]));
}
