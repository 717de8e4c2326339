import type { AppMessage, PageMessage } from '@/shared/map/mapMessages';

export function sendMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToMessages(listener: (message: AppMessage) => void): void {
  // Android dispatches on `document` and iOS on `window`; a capturing listener receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => listener(JSON.parse(event.data)),
    { capture: true },
  );
}
