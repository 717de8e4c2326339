import { screen } from '@testing-library/react-native';

import { advanceTime, mockApi, mockApiNetworkError, mockApiProblem, renderApp } from '@test';
import {
  buildDeparture,
  buildLine,
  buildLineStop,
  buildStop,
  busLine,
  TEST_GEOMETRY,
} from '@test/liveBuilders';

function renderPage(headsign?: string) {
  return renderApp({ route: { name: 'LineDetail', params: { lineId: 'city:1', headsign } } });
}

async function renderLine(line = buildLine(), headsign?: string) {
  mockApi('getLine', line);
  const app = await renderPage(headsign);
  await screen.findByRole('heading', { name: 'Tram 1' });
  return app;
}

describe('LineDetailPage', () => {
  it('lists the stops with their next departure and connections', async () => {
    await renderLine(buildLine({ otherLines: [busLine], otherLineCount: 1 }));

    expect(
      screen.getByRole('button', {
        name: 'Commerce, 08:46, in 5 minutes, on time, change for Bus C2',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Beaujoire, Terminus' })).toBeOnTheScreen();
  });

  it("draws the route and its vehicles in the line's colour", async () => {
    const { device } = await renderLine();

    expect(device.mapHost.getState()).toMatchObject({
      routes: [{ geometry: TEST_GEOMETRY, color: '#007A45' }],
      pins: [{ id: 'tram-7', kind: 'vehicle', color: '#007A45' }],
    });
  });

  it('names the ends of the route on the map', async () => {
    const { device } = await renderLine();

    expect(device.mapHost.getState()?.routes[0].endNames).toEqual(['Commerce', 'Beaujoire']);
  });

  it('removes a vehicle whose position is over 5 minutes old', async () => {
    const { device } = await renderLine();
    mockApiNetworkError('getLine');

    await advanceTime(6 * 60_000);

    expect(device.mapHost.getState()?.pins).toEqual([]);
  });

  it('gives the time of a response that is over 5 minutes old', async () => {
    await renderLine();
    mockApiNetworkError('getLine');

    await advanceTime(6 * 60_000);

    expect(screen.getByText('last updated 08:41')).toBeOnTheScreen();
  });

  it('marks the main terminus when a branch follows it', async () => {
    const line = buildLine();
    line.directions[0].stops.push(buildLineStop('Babinière', { isBranch: true }));
    await renderLine(line);

    expect(screen.getByRole('button', { name: 'Beaujoire, Terminus' })).toBeOnTheScreen();
  });

  it('switches to the other direction', async () => {
    const { user } = await renderLine();

    await user.press(screen.getByRole('tab', { name: 'to Mitterrand' }));

    expect(screen.getByText('Bouffay')).toBeOnTheScreen();
    expect(screen.queryByText('Commerce')).toBeNull();
  });

  it('opens on the direction of the departure that led to it', async () => {
    await renderLine(buildLine(), 'Mitterrand');

    expect(screen.getByRole('tab', { name: 'to Mitterrand' })).toBeSelected();
  });

  it('marks a stop that is not served', async () => {
    await renderLine(buildLine({ nextDeparture: buildDeparture({ isCancelled: true }) }));

    expect(screen.getByRole('button', { name: 'Commerce, Not served' })).toBeOnTheScreen();
  });

  it('opens a stop', async () => {
    mockApi('getStop', buildStop());
    mockApi('listDepartures', { departures: [] });
    const { user } = await renderLine();

    await user.press(screen.getByText('Commerce'));

    await screen.findByText('No departures');
    expect(screen.getByRole('heading', { name: 'Commerce' })).toBeOnTheScreen();
  });

  it('says when the line has left the timetable', async () => {
    mockApiProblem('getLine', 404, 'line_not_found');
    await renderPage();

    expect(await screen.findByText('Line not found')).toBeOnTheScreen();
  });
});
