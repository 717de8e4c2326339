import { act, screen } from '@testing-library/react-native';

import { mockApi, renderApp } from '@test';

async function renderMap() {
  mockApi('getTraffic', { updatedAt: null, segments: [], incidents: [] });
  const { user, device } = await renderApp({ route: { name: 'Traffic' } });
  await screen.findByText('Road speeds unavailable');
  return { user, map: device.mapHost };
}

describe('MapView', () => {
  it('reloads a terminated page only once its screen is shown again', async () => {
    const { user, map } = await renderMap();
    await user.press(screen.getByRole('tab', { name: 'Account' }));
    act(() => map.terminateProcess());
    expect(map.getState()).toBeUndefined();

    await user.press(screen.getByRole('tab', { name: 'Traffic' }));

    expect(map.getState()).toBeDefined();
  });

  it('stops reloading a page that is terminated three times before it loads', async () => {
    const { map } = await renderMap();

    for (let count = 0; count < 3; count++) act(() => map.terminateProcess());

    expect(screen.getByRole('button', { name: 'Reload map' })).toBeOnTheScreen();
  });

  it('keeps reloading a page that loads between terminations', async () => {
    const { map } = await renderMap();

    for (let count = 0; count < 3; count++) {
      act(() => map.emitMessage({ type: 'loaded' }));
      act(() => map.terminateProcess());
    }

    expect(map.getState()).toBeDefined();
  });
});
