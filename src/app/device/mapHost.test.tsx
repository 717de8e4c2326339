import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createRef } from 'react';

import type { MapWebViewHandle } from '@/shared/device';

import { mapHost } from './mapHost';

const mockHandle = { offset: 0, readBytes: jest.fn(), close: jest.fn() };
const mockFile = { open: jest.fn(() => mockHandle), text: jest.fn() };
const mockPostMessage = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: jest.fn(() => ({ downloadAsync: async () => ({ localUri: 'file:///asset' }) })),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => mockFile),
  FileMode: { ReadOnly: 'r' },
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

function renderWebView() {
  const props = {
    ref: createRef<MapWebViewHandle>(),
    onMessage: jest.fn(),
    onProcessTerminated: jest.fn(),
    onLoadError: jest.fn(),
  };
  const { WebView } = mapHost;
  render(<WebView {...props} />);
  return props;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.text.mockResolvedValue('<html></html>');
});

describe('mapHost.readRange', () => {
  it('reads the range from the bundled file in read-only mode', async () => {
    mockHandle.readBytes.mockImplementation(
      (length) => new Uint8Array([mockHandle.offset, length]),
    );

    const bytes = await mapHost.readRange('basemap', 127, 16);

    expect(File).toHaveBeenCalledWith('file:///asset');
    expect(mockFile.open).toHaveBeenCalledWith('r');
    expect([...bytes]).toEqual([127, 16]);
  });

  it('shares one asset between the reads of an archive', async () => {
    await Promise.all([0, 16].map((offset) => mapHost.readRange('cycle-paths', offset, 16)));

    expect(Asset.fromModule).toHaveBeenCalledTimes(1);
  });

  it('closes the file when the read fails', async () => {
    mockHandle.readBytes.mockImplementation(() => {
      throw new Error('EIO');
    });

    await expect(mapHost.readRange('basemap', 0, 16)).rejects.toThrow('EIO');
    expect(mockHandle.close).toHaveBeenCalledTimes(1);
  });
});

describe('mapHost.WebView', () => {
  it('loads the bundled page and refuses any other URL', async () => {
    renderWebView();

    const { source, onShouldStartLoadWithRequest } = (await screen.findByTestId('web-view')).props;
    expect(source.html).toBe('<html></html>');
    expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://other.invalid/' })).toBe(false);
  });

  it('passes messages in both directions', async () => {
    const { ref, onMessage } = renderWebView();

    fireEvent(await screen.findByTestId('web-view'), 'message', {
      nativeEvent: { data: 'from page' },
    });
    ref.current?.postMessage('from app');

    expect(onMessage).toHaveBeenCalledWith('from page');
    expect(mockPostMessage).toHaveBeenCalledWith('from app');
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s', async (eventName) => {
    const { onProcessTerminated } = renderWebView();

    fireEvent(await screen.findByTestId('web-view'), eventName);

    expect(onProcessTerminated).toHaveBeenCalledTimes(1);
  });

  it('reports a page that cannot be read', async () => {
    mockFile.text.mockRejectedValue(new Error('ENOENT'));

    const { onLoadError } = renderWebView();

    await waitFor(() => expect(onLoadError).toHaveBeenCalledTimes(1));
  });
});
