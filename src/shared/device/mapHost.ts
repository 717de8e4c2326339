import type { ComponentType, Ref } from 'react';

export type MapArchiveName = 'basemap' | 'cycle-paths';

export interface MapWebViewHandle {
  postMessage: (message: string) => void;
}

export interface MapWebViewProps {
  ref: Ref<MapWebViewHandle>;
  onMessage: (message: string) => void;
  onProcessTerminated: () => void;
  onLoadError: () => void;
}

export interface MapHost {
  /** Shows the bundled map page. */
  WebView: ComponentType<MapWebViewProps>;
  /** Reads bytes of a bundled PMTiles archive. A range past its end is truncated. */
  readRange: (archiveName: MapArchiveName, offset: number, length: number) => Promise<Uint8Array>;
}
