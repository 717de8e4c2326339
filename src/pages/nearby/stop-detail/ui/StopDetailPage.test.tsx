import { screen, waitFor, within } from '@testing-library/react-native';

import type { Departure } from '@/shared/api';
import {
  advanceTime,
  mockApi,
  mockApiNetworkError,
  mockApiPending,
  mockApiProblem,
  renderApp,
  setNetworkConnected,
} from '@test';
import { buildDeparture, buildLine, buildStop, toTestInstant } from '@test/liveBuilders';

const route = { name: 'StopDetail', params: { stopId: 'city:commerce' } } as const;
const station = buildStop({ name: 'Gare de Nantes', modes: ['train', 'tram'] });
const train = buildDeparture({
  mode: 'train',
  line: 'TER',
  direction: 'Angers',
  platform: '6',
  stopName: station.name,
});
const twoPages = Array.from({ length: 21 }, (_, index) => buildDeparture({ id: String(index) }));

async function renderBoard(departures: Departure[], stop = buildStop()) {
  mockApi('getStop', stop);
  const { requests } = mockApi('listDepartures', ({ query }) => ({
    departures: departures
      .filter(
        ({ lineId, mode }) => (query.lineId ?? lineId) === lineId && (query.mode ?? mode) === mode,
      )
      .slice(0, Number(query.limit)),
  }));
  return { ...(await renderApp({ route })), requests };
}

async function findRow(direction: string) {
  return within(await screen.findByRole('button', { name: new RegExp(`, to ${direction},`) }));
}

describe('StopDetailPage', () => {
  it.each([
    ['08:50', '+4 min'],
    ['08:45', '−1 min'],
    ['08:46', 'on time'],
  ])(
    'shows the platform of an 08:46 train expected at %s, and "%s"',
    async (time, expectedBadge) => {
      await renderBoard([{ ...train, expectedAt: toTestInstant(time) }], station);

      const row = await findRow('Angers');
      for (const text of [time, '08:46', expectedBadge, '6']) {
        expect(row.getByText(text)).toBeOnTheScreen();
      }
    },
  );

  it('omits a scheduled time that would contradict the rounded delay', async () => {
    const scheduledAt = '2027-03-16T08:46:00+01:00';
    await renderBoard(
      [{ ...train, scheduledAt, expectedAt: '2027-03-16T08:47:40+01:00' }],
      station,
    );

    const row = await findRow('Angers');
    expect(row.getByText('08:47')).toBeOnTheScreen();
    expect(row.getByText('+2 min')).toBeOnTheScreen();
    expect(row.queryByText('08:46')).toBeNull();
  });

  it("names a row's stop when it differs from the station", async () => {
    await renderBoard([buildDeparture({ stopName: 'Place du Cirque' })]);

    const row = await screen.findByRole('button', { name: /, at Place du Cirque$/ });
    expect(within(row).getByText('Place du Cirque')).toBeOnTheScreen();
  });

  it('speaks a row in full words', async () => {
    await renderBoard(
      [{ ...train, expectedAt: toTestInstant('08:50'), isPlatformChanged: true }],
      station,
    );

    const name = 'Train TER, to Angers, 08:50, in 9 minutes, 4 minutes late, Platform changed to 6';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows the scheduled time, and never "on time", without live data', async () => {
    await renderBoard([buildDeparture({ isRealtime: false, expectedAt: toTestInstant('08:50') })]);

    const row = await findRow('Beaujoire');
    expect(row.getByText('08:46')).toBeOnTheScreen();
    expect(row.queryByText('on time')).toBeNull();
  });

  it('names the day of a departure that is not today', async () => {
    await renderBoard([buildDeparture({ scheduledAt: '2027-03-17T06:10:00+01:00' })]);

    expect((await findRow('Beaujoire')).getByText('Tomorrow')).toBeOnTheScreen();
  });

  it('keeps a cancelled train listed, without its platform', async () => {
    await renderBoard([{ ...train, isCancelled: true }], station);

    const row = await findRow('Angers');
    expect(row.getByText('Cancelled')).toBeOnTheScreen();
    expect(row.queryByText('Platform')).toBeNull();
  });

  it("opens a station on its trains, and adds the other modes with 'All'", async () => {
    const { user } = await renderBoard([train, buildDeparture()], station);
    await findRow('Angers');
    expect(screen.queryByText('Beaujoire')).toBeNull();

    await user.press(screen.getByRole('checkbox', { name: 'All' }));

    expect(await screen.findByText('Beaujoire')).toBeOnTheScreen();
  });

  it('lists arrivals by their origin', async () => {
    mockApi('listArrivals', { arrivals: [{ ...train, origin: 'Rennes' }] });
    const { user } = await renderBoard([train], station);

    await user.press(await screen.findByRole('tab', { name: 'Arrivals' }));

    expect(await screen.findByRole('button', { name: /from Rennes/ })).toBeOnTheScreen();
  });

  it('filters by line', async () => {
    const { user } = await renderBoard([
      buildDeparture(),
      buildDeparture({ lineId: 'city:C2', direction: 'Le Cardo' }),
    ]);

    await user.press(await screen.findByRole('checkbox', { name: 'Bus C2' }));

    await findRow('Le Cardo');
    expect(screen.queryByText('Beaujoire')).toBeNull();
  });

  it('loads later departures until the timetable has no more', async () => {
    const { user, requests } = await renderBoard(twoPages);

    await user.press(await screen.findByRole('button', { name: 'Later departures' }));
    await advanceTime(1_000);

    expect(requests.at(-1).query.limit).toBe('40');
    expect(screen.queryByRole('button', { name: 'Later departures' })).toBeNull();
  });

  it('keeps its live rows while later departures load', async () => {
    const { user } = await renderBoard(twoPages);
    const laterButton = await screen.findByRole('button', { name: 'Later departures' });
    mockApiPending('listDepartures');

    await user.press(laterButton);

    expect(screen.getAllByText('on time')[0]).toBeOnTheScreen();
  });

  it('keeps its rows, and offers a retry, when later departures fail to load', async () => {
    const { user } = await renderBoard(twoPages);
    const laterButton = await screen.findByRole('button', { name: 'Later departures' });
    mockApiNetworkError('listDepartures');

    await user.press(laterButton);

    expect(await screen.findByText('Try again')).toBeOnTheScreen();
    expect(screen.getAllByText('Beaujoire')[0]).toBeOnTheScreen();
  });

  it('refreshes after 30 seconds', async () => {
    await renderBoard([buildDeparture()]);
    await findRow('Beaujoire');
    mockApi('listDepartures', {
      departures: [buildDeparture({ expectedAt: toTestInstant('08:49') })],
    });

    await advanceTime(30_000);

    expect(await screen.findByText('+3 min')).toBeOnTheScreen();
  });

  it('opens the line of a row, and stops refreshing while it is covered', async () => {
    mockApi('getLine', buildLine());
    const { user, requests } = await renderBoard([buildDeparture()]);

    await user.press(await screen.findByText('Beaujoire'));
    await screen.findByRole('heading', { name: 'Tram 1' });
    await advanceTime(60_000);

    expect(requests).toHaveLength(1);
  });

  it('counts down and drops departed rows without a new response', async () => {
    await renderBoard([
      buildDeparture({ direction: 'Ranzay', scheduledAt: toTestInstant('08:41') }),
      buildDeparture(),
    ]);
    expect((await findRow('Beaujoire')).getByText('5')).toBeOnTheScreen();
    mockApiNetworkError('listDepartures');

    await advanceTime(2 * 60_000);

    expect((await findRow('Beaujoire')).getByText('3')).toBeOnTheScreen();
    expect(screen.queryByText('Ranzay')).toBeNull();
  });

  it('falls back to the schedule when the last response is over 5 minutes old', async () => {
    await renderBoard([buildDeparture({ scheduledAt: toTestInstant('09:00') })]);
    await screen.findByText('on time');
    mockApiNetworkError('listDepartures');

    await advanceTime(6 * 60_000);

    expect((await findRow('Beaujoire')).getByText('Scheduled')).toBeOnTheScreen();
    expect(screen.getByText('last updated 08:41')).toBeOnTheScreen();
  });

  it('replaces "Live" with the time of the last response while offline', async () => {
    await renderBoard([buildDeparture()]);
    await screen.findByText('Live');

    setNetworkConnected(false);

    expect(await screen.findByText('last updated 08:41')).toBeOnTheScreen();
  });

  it('plans a journey to the stop', async () => {
    const { requests } = mockApiPending('searchJourneys');
    const { user } = await renderBoard([]);

    await user.press(await screen.findByRole('button', { name: 'Go there' }));

    await waitFor(() => expect(requests[0]?.body).toMatchObject({ to: { label: 'Commerce' } }));
  });

  it('says when nothing departs', async () => {
    await renderBoard([]);

    expect(await screen.findByText('No departures')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    mockApiPending('getStop');
    await renderApp({ route });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    mockApiProblem('getStop', 503, 'service_unavailable');
    mockApi('listDepartures', { departures: [buildDeparture()] });
    const { user } = await renderApp({ route });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockApi('getStop', buildStop());

    await user.press(retryButton);

    expect(await screen.findByText('Beaujoire')).toBeOnTheScreen();
  });

  it('says when the stop has left the timetable', async () => {
    mockApiProblem('getStop', 404, 'stop_not_found');
    await renderApp({ route });

    expect(await screen.findByText('Stop not found')).toBeOnTheScreen();
  });
});
