import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';

import type { MapHost, MapWebViewProps } from '@/shared/device';
import type { AppMessage, MapState, PageMessage } from '@/shared/map/mapMessages';

interface FakeMapHost extends MapHost {
  /** Returns what the most recently mounted map draws. */
  getState: () => MapState | undefined;
  /** Sends an event from the most recently mounted map. Call it inside `act`. */
  emitMessage: (message: PageMessage) => void;
  terminateProcess: () => void;
}

interface FakePage {
  state: MapState | undefined;
  props: Omit<MapWebViewProps, 'ref'>;
}

/** Speaks the map page's protocol and renders each labelled pin as a button, as the page does. */
export function createFakeMapHost(): FakeMapHost {
  const pages = new Map<unknown, FakePage>();
  const getLatestPage = (): FakePage | undefined => [...pages.values()].at(-1);

  function FakeWebView({ ref, ...props }: MapWebViewProps) {
    const [state, setState] = useState<MapState>();
    const emitMessage = (message: PageMessage): void => props.onMessage(JSON.stringify(message));
    const emitReady = useEffectEvent(() => emitMessage({ type: 'ready' }));

    useImperativeHandle(ref, () => ({
      postMessage(json) {
        const message: AppMessage = JSON.parse(json);
        if (message.type === 'initialize') setState(message.state);
        if (message.type === 'update') {
          setState((previous) => previous && { ...previous, ...message.changes });
        }
      },
    }));
    useEffect(() => {
      pages.set(ref, { state, props });
    });
    useEffect(() => {
      emitReady();
      return () => void pages.delete(ref);
    }, [ref]);

    return state?.pins
      .filter((pin) => pin.label)
      .map(({ id, label }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={label}
          onPress={() => emitMessage({ type: 'pinPress', pinId: id })}
        />
      ));
  }

  return {
    WebView: FakeWebView,
    readRange: () => Promise.resolve(new Uint8Array()),
    getState: () => getLatestPage()?.state,
    emitMessage: (message) => getLatestPage()?.props.onMessage(JSON.stringify(message)),
    terminateProcess: () => getLatestPage()?.props.onProcessTerminated(),
  };
}
