import { captureException } from '@sentry/react-native';
import { createRef, useLayoutEffect, useRef, useState } from 'react';

import { useIsScreenActive } from '../clock';
import {
  useDeviceServices,
  type MapHost,
  type MapWebViewHandle,
  type MapWebViewProps,
} from '../device';
import { triggerHaptic } from '../lib';
import { createMapConnection } from './mapConnection';
import type { AppMessage, MapState, PageMessage } from './mapMessages';
import type { MapPoint, MapViewport } from './mapTypes';

export interface MapEventHandlers {
  onPinPress?: (pinId: string) => void;
  onMapPress?: (point: MapPoint) => void;
  onViewportChange?: (viewport: MapViewport) => void;
}

interface MapPage {
  status: 'running' | 'terminated' | 'failed';
  /** A terminated WebView cannot be reused on Android, so each reload mounts a new one. */
  webViewKey: number;
  webViewProps: MapWebViewProps;
  reloadPage: () => void;
}

/** A page that is terminated this often without finishing a load would be reloaded forever. */
const MAX_TERMINATION_COUNT = 3;

export function useMapPage(state: MapState, handlers: MapEventHandlers): MapPage {
  const { readRange } = useDeviceServices().mapHost;
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<MapPage['status']>('running');
  const terminationCountRef = useRef(0);
  const [webViewKey, setWebViewKey] = useState(0);
  const [{ webViewRef, connection }] = useState(() => createPageChannel(readRange));

  useLayoutEffect(() => connection.setState(state), [connection, state]);

  function reloadPage(): void {
    setStatus('running');
    setWebViewKey((key) => key + 1);
  }

  // The system terminates the process to free memory, so a hidden map waits until it is shown.
  if (status === 'terminated' && isScreenActive) reloadPage();

  function handleTermination(): void {
    terminationCountRef.current += 1;
    setStatus(terminationCountRef.current < MAX_TERMINATION_COUNT ? 'terminated' : 'failed');
  }

  function handleMessage(json: string): void {
    const message: PageMessage = JSON.parse(json);
    connection.handleMessage(message);
    switch (message.type) {
      case 'loaded':
        terminationCountRef.current = 0;
        return;
      case 'failed':
        captureException(new Error(`The map page failed: ${message.reason}`));
        return setStatus('failed');
      case 'pinPress':
        if (handlers.onPinPress) triggerHaptic('selection');
        return handlers.onPinPress?.(message.pinId);
      case 'mapPress':
        return handlers.onMapPress?.(message.point);
      case 'viewportChange':
        return handlers.onViewportChange?.(message.viewport);
    }
  }

  const webViewProps = {
    ref: webViewRef,
    onMessage: handleMessage,
    onProcessTerminated: handleTermination,
    onLoadError: () => setStatus('failed'),
  };
  return { status, webViewKey, webViewProps, reloadPage };
}

function createPageChannel(readRange: MapHost['readRange']) {
  const webViewRef = createRef<MapWebViewHandle>();
  const sendMessage = (message: AppMessage): void =>
    webViewRef.current?.postMessage(JSON.stringify(message));
  return { webViewRef, connection: createMapConnection(sendMessage, readRange) };
}
