import { EventEmitter, once } from 'node:events';

import type { Browser, CDPSession } from '@playwright/test';
import { median, sumBy } from 'es-toolkit';

import type { MapHost } from '@/shared/device/mapHost';
import { createMapConnection } from '@/shared/map/mapConnection';
import type { AppMessage, MapState, PageMessage } from '@/shared/map/mapMessages';

import playwrightConfig from '../playwright.config';

interface Scenario {
  html: string;
  state: MapState;
  readRange: MapHost['readRange'];
}

export interface Measurement {
  /** From the HTML to the page's `ready` message. */
  scriptMs: number;
  /** From the HTML to the first frame that has every visible tile. */
  firstRenderMs: number;
  rangeReadCount: number;
  rangeReadKilobytes: number;
  /** The median time from a request's arrival until the page has decoded its bytes. */
  rangeReadMs: number;
}

const CPU_THROTTLING_RATE = 4;
const LOAD_TIMEOUT_MS = 120_000;
const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = { postMessage: sendToApp };</script>';

/** Loads the page in a fresh browser context, connected to the app's own `MapConnection`. */
export async function measurePageLoad(
  browser: Browser,
  { html, state, readRange }: Scenario,
): Promise<Measurement> {
  const page = await browser.newPage({ viewport: playwrightConfig.use?.viewport });
  const session = await page.context().newCDPSession(page);
  const events = new EventEmitter();
  /** Indexed by request ID. */
  const reads: { length: number; startMs: number; endMs?: number }[] = [];

  async function sendMessage(message: AppMessage): Promise<void> {
    await dispatchMessage(session, message);
    const read = message.type === 'rangeData' && reads[message.requestId];
    if (read) read.endMs = performance.now();
  }

  const deliveries: Promise<void>[] = [];
  const connection = createMapConnection(
    (message) => deliveries.push(sendMessage(message)),
    readRange,
  );
  connection.setState(state);

  function handleMessage({ payload }: { payload: string }): void {
    const message: PageMessage = JSON.parse(payload);
    if (message.type === 'rangeRequest') {
      reads[message.requestId] = { length: message.length, startMs: performance.now() };
    }
    if (message.type === 'failed') events.emit('error', new Error(message.reason));
    events.emit(message.type, performance.now());
    connection.handleMessage(message);
  }

  session.on('Runtime.bindingCalled', handleMessage);
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'sendToApp' });
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

  const signal = AbortSignal.timeout(LOAD_TIMEOUT_MS);
  const startMs = performance.now();
  const [[readyMs], [loadedMs]] = await Promise.all([
    once(events, 'ready', { signal }),
    once(events, 'loaded', { signal }),
    page.setContent(html.replace('<head>', `$&${BRIDGE_SCRIPT}`), { timeout: LOAD_TIMEOUT_MS }),
  ]);
  session.off('Runtime.bindingCalled', handleMessage);
  await Promise.all(deliveries);
  await page.close();

  return {
    scriptMs: Math.round(readyMs - startMs),
    firstRenderMs: Math.round(loadedMs - startMs),
    rangeReadCount: reads.length,
    rangeReadKilobytes: Math.round(sumBy(reads, (read) => read.length) / 1000),
    rangeReadMs: Math.round(median(reads.map((read) => (read.endMs ?? loadedMs) - read.startMs))),
  };
}

/** react-native-webview also delivers a message by evaluating a script that dispatches it. */
async function dispatchMessage(session: CDPSession, message: AppMessage): Promise<void> {
  const eventOptions = JSON.stringify({ data: JSON.stringify(message) });
  await session.send('Runtime.evaluate', {
    expression: `window.dispatchEvent(new MessageEvent('message', ${eventOptions}))`,
  });
}
