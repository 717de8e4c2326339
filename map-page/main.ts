import { prewarm } from 'maplibre-gl';

import type { MapState } from '@/shared/map/mapMessages';

import { handleRangeResult, openArchives } from './archives';
import { sendMessage, subscribeToMessages } from './bridge';
import { createScene } from './scene';
import type { Scene } from './scene';

let scene: Promise<Scene> | undefined;

async function loadScene(state: MapState): Promise<Scene> {
  // MapLibre rasterises each glyph once, so the fonts must be loaded before the first label.
  const fontsLoaded = Promise.all([...document.fonts].map((font) => font.load()));
  const [metadata] = await Promise.all([openArchives(), fontsLoaded]);
  return createScene(state, metadata);
}

function reportFailure(error: unknown): void {
  sendMessage({ type: 'failed', reason: String(error) });
}

subscribeToMessages((message) => {
  if (message.type === 'initialize') {
    scene = loadScene(message.state);
    scene.catch(reportFailure);
  } else if (message.type === 'update') {
    scene?.then(({ applyChanges }) => applyChanges(message.changes)).catch(reportFailure);
  } else {
    handleRangeResult(message);
  }
});
sendMessage({ type: 'ready' });
// The tile worker starts while the page waits for its state, fonts and archive header.
prewarm();
