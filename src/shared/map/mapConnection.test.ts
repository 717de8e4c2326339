import { buildMapState } from '@test/mapBuilders';

import { createMapConnection } from './mapConnection';

const RANGE_REQUEST = {
  type: 'rangeRequest',
  requestId: 7,
  archiveName: 'basemap',
  offset: 127,
  length: 3,
} as const;
const USER_VIEWPORT = {
  center: { lat: 47.3, lon: -1.4 },
  zoom: 17,
  bounds: { south: 47.29, west: -1.41, north: 47.31, east: -1.39 },
  isUserGesture: true,
};

function connectPage(readRange = jest.fn().mockResolvedValue(new Uint8Array([1, 2, 255]))) {
  const sendMessage = jest.fn();
  const connection = createMapConnection(sendMessage, readRange);
  connection.setState(buildMapState());
  connection.handleMessage({ type: 'ready' });
  sendMessage.mockClear();
  return { ...connection, sendMessage, readRange };
}

const flushPromises = () => new Promise(setImmediate);

describe('createMapConnection', () => {
  it('sends nothing until the page is ready, and then the latest state', () => {
    const sendMessage = jest.fn();
    const connection = createMapConnection(sendMessage, jest.fn());
    const state = buildMapState({ colorScheme: 'dark' });

    connection.setState(buildMapState());
    connection.setState(state);
    connection.handleMessage({ type: 'ready' });

    expect(sendMessage.mock.calls).toEqual([[{ type: 'initialize', state }]]);
  });

  it('sends only the layers whose value changed', () => {
    const { setState, sendMessage } = connectPage();

    setState(buildMapState());
    setState(buildMapState({ showsCyclePaths: true }));

    expect(sendMessage.mock.calls).toEqual([
      [{ type: 'update', changes: { showsCyclePaths: true } }],
    ]);
  });

  it("restores the layers and the user's camera after a reload", () => {
    const { setState, handleMessage, sendMessage } = connectPage();
    setState(buildMapState({ showsCyclePaths: true }));
    handleMessage({ type: 'viewportChange', viewport: USER_VIEWPORT });

    handleMessage({ type: 'ready' });

    const camera = { center: USER_VIEWPORT.center, zoom: 17 };
    expect(sendMessage).toHaveBeenLastCalledWith({
      type: 'initialize',
      state: buildMapState({ showsCyclePaths: true, camera }),
    });
  });

  it("restores the screen's camera when it was set after the last gesture", () => {
    const { setState, handleMessage, sendMessage } = connectPage();
    const state = buildMapState({ camera: { center: { lat: 48, lon: 2 } } });
    handleMessage({ type: 'viewportChange', viewport: USER_VIEWPORT });
    setState(state);

    handleMessage({ type: 'ready' });

    expect(sendMessage).toHaveBeenLastCalledWith({ type: 'initialize', state });
  });

  it('answers a range request with the bytes in base64', async () => {
    const { handleMessage, sendMessage, readRange } = connectPage();

    handleMessage(RANGE_REQUEST);
    await flushPromises();

    expect(readRange).toHaveBeenCalledWith('basemap', 127, 3);
    expect(sendMessage).toHaveBeenCalledWith({ type: 'rangeData', requestId: 7, base64: 'AQL/' });
  });

  it('answers a failed read with its reason', async () => {
    const { handleMessage, sendMessage } = connectPage(
      jest.fn().mockRejectedValue(new Error('ENOENT')),
    );

    handleMessage(RANGE_REQUEST);
    await flushPromises();

    expect(sendMessage).toHaveBeenCalledWith({
      type: 'rangeError',
      requestId: 7,
      reason: 'Error: ENOENT',
    });
  });

  it('discards a range that a previous page load requested', async () => {
    const { handleMessage, sendMessage } = connectPage();

    handleMessage(RANGE_REQUEST);
    handleMessage({ type: 'ready' });
    await flushPromises();

    expect(sendMessage.mock.calls.map(([message]) => message.type)).toEqual(['initialize']);
  });
});
