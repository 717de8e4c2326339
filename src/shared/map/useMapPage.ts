import { captureException } from '@sentry/react-native';
import { createRef, useLayoutEffect, useState } from 'react';

import {
  useDeviceServices,
  type MapHost,
  type MapWebViewHandle,
  type MapWebViewProps,
} from '../device';
import { createMapConnection } from './mapConnection';
import type { AppMessage, MapState, PageMessage } from './mapMessages';
import type { MapPoint, MapViewport } from './mapTypes';

export interface MapEventHandlers {
  onPinPress?: (pinId: string) => void;
  onMapPress?: (point: MapPoint) => void;
  onViewportChange?: (viewport: MapViewport) => void;
}

interface MapPage {
  hasFailed: boolean;
  /** A terminated WebView cannot be reused on Android, so each reload mounts a new one. */
  webViewKey: number;
  webViewProps: MapWebViewProps;
  reloadPage: () => void;
}

export function useMapPage(state: MapState, handlers: MapEventHandlers): MapPage {
  const { readRange } = useDeviceServices().mapHost;
  const [hasFailed, setHasFailed] = useState(false);
  const [webViewKey, setWebViewKey] = useState(0);
  const [{ webViewRef, connection }] = useState(() => createPageChannel(readRange));

  useLayoutEffect(() => connection.setState(state), [connection, state]);

  function reloadPage(): void {
    setHasFailed(false);
    setWebViewKey((key) => key + 1);
  }

  function handleMessage(json: string): void {
    const message: PageMessage = JSON.parse(json);
    connection.handleMessage(message);
    switch (message.type) {
      case 'failed':
        captureException(new Error(`The map page failed: ${message.reason}`));
        return setHasFailed(true);
      case 'pinPress':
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
    onProcessTerminated: reloadPage,
    onLoadError: () => setHasFailed(true),
  };
  return { hasFailed, webViewKey, webViewProps, reloadPage };
}

function createPageChannel(readRange: MapHost['readRange']) {
  const webViewRef = createRef<MapWebViewHandle>();
  const sendMessage = (message: AppMessage): void =>
    webViewRef.current?.postMessage(JSON.stringify(message));
  return { webViewRef, connection: createMapConnection(sendMessage, readRange) };
}
