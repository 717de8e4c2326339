interface Window {
  /** Injected by react-native-webview. */
  ReactNativeWebView: { postMessage: (message: string) => void };
}
