import { screen, waitFor } from '@testing-library/react-native';

import type { Traffic } from '@/shared/api';
import { advanceTime, mockApi, mockApiProblem, renderApp } from '@test';
import { buildDisruption } from '@test/accountBuilders';
import { buildIncident, TEST_GEOMETRY, toTestInstant } from '@test/liveBuilders';

const segments: Traffic['segments'] = [{ geometry: TEST_GEOMETRY, level: 'jammed' }];
const disruption = buildDisruption({
  stops: [{ id: 'bouffay', name: 'Bouffay', lat: 47.21, lon: -1.55 }],
});
const MARKER_LABEL = 'Accident, Quai Malakoff';

function mockTraffic(overrides: Partial<Traffic> = {}) {
  mockApi('getTraffic', {
    updatedAt: toTestInstant('08:40'),
    segments,
    incidents: [buildIncident()],
    ...overrides,
  });
}

function renderTraffic(overrides?: Partial<Traffic>) {
  mockTraffic(overrides);
  return renderApp({ route: { name: 'Traffic' } });
}

describe('TrafficPage', () => {
  it('draws the road speeds with a legend', async () => {
    const { device } = await renderTraffic();

    await screen.findByText('Live');
    expect(device.mapHost.getState()?.traffic).toEqual(segments);
    expect(screen.getByRole('img', { name: /^Road speeds/ })).toBeOnTheScreen();
  });

  it("shows an incident's type, road, start time and text from its marker", async () => {
    const { user } = await renderTraffic();

    await user.press(await screen.findByRole('button', { name: MARKER_LABEL }));

    for (const text of [
      'Accident',
      'Quai Malakoff',
      'Since 08:12',
      'The right lane is closed.',
      '+9 min',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('gives the date of an incident that began on another day', async () => {
    const { user } = await renderTraffic({
      incidents: [buildIncident({ startAt: '2027-03-13T07:00:00+01:00' })],
    });

    await user.press(await screen.findByRole('button', { name: MARKER_LABEL }));

    expect(screen.getByText('Since Sat 13 Mar, 07:00')).toBeOnTheScreen();
  });

  it('centres on an incident that is chosen from the list', async () => {
    const { user, device } = await renderTraffic();

    await user.press(await screen.findByRole('button', { name: '1 incident' }));
    await user.press(await screen.findByRole('button', { name: /delay of 9 minutes/ }));

    expect(await screen.findByText('The right lane is closed.')).toBeOnTheScreen();
    expect(device.mapHost.getState()?.camera).toMatchObject({
      center: { lat: 47.213, lon: -1.54 },
    });
  });

  it('closes the card when its incident ends', async () => {
    const { user } = await renderTraffic();
    await user.press(await screen.findByRole('button', { name: MARKER_LABEL }));
    mockTraffic({ incidents: [] });

    await advanceTime(30_000);

    await waitFor(() => expect(screen.queryByText('Accident')).toBeNull());
  });

  it('marks a public transport disruption at its stop and opens it', async () => {
    mockApi('listDisruptions', { disruptions: [disruption] });
    mockApi('getDisruption', disruption);
    const { user } = await renderTraffic();

    await user.press(await screen.findByRole('button', { name: disruption.title }));

    expect(await screen.findByText(disruption.body)).toBeOnTheScreen();
  });

  it('removes the marker of a disruption that ends between responses', async () => {
    mockApi('listDisruptions', { disruptions: [{ ...disruption, endAt: toTestInstant('08:42') }] });
    await renderTraffic();
    await screen.findByRole('button', { name: disruption.title });

    await advanceTime(2 * 60_000);

    expect(screen.queryByRole('button', { name: disruption.title })).toBeNull();
  });

  it('lists the disruptions, without calling the roads clear, when the traffic fails', async () => {
    mockApi('listDisruptions', { disruptions: [disruption] });
    mockApiProblem('getTraffic', 503, 'service_unavailable');
    const { user } = await renderApp({ route: { name: 'Traffic' } });

    await user.press(await screen.findByRole('button', { name: '1 incident' }));

    expect(await screen.findByText(disruption.title)).toBeOnTheScreen();
    expect(screen.queryByText('No road incidents')).toBeNull();
  });

  it('says when there is no incident', async () => {
    const { user } = await renderTraffic({ incidents: [] });

    await user.press(await screen.findByRole('button', { name: '0 incidents' }));

    expect(await screen.findByText('No road incidents')).toBeOnTheScreen();
  });

  it.each([
    ['last updated 08:20', { updatedAt: toTestInstant('08:20') }],
    ['Road speeds unavailable', { updatedAt: null, segments: [] }],
  ])('shows "%s" instead of "Live"', async (expectedText, overrides) => {
    await renderTraffic(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('retries after an error', async () => {
    mockApiProblem('getTraffic', 503, 'service_unavailable');
    const { user } = await renderApp({ route: { name: 'Traffic' } });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockTraffic();

    await user.press(retryButton);

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });
});
