import { act, screen } from '@testing-library/react-native';

import { mockApi, mockApiNetworkError, mockApiProblem, openNotification, renderApp } from '@test';
import { buildDisruption } from '@test/accountBuilders';

const disruption = buildDisruption();
const route = { name: 'DisruptionDetail', params: { disruptionId: disruption.id } } as const;
const notification = { title: 'Tram 1', body: disruption.title, data: route.params };

beforeEach(() => void mockApi('getDisruption', disruption));

it('shows the text, the expected end and the affected line', async () => {
  await renderApp({ route });

  expect(await screen.findByText(disruption.body)).toBeOnTheScreen();
  expect(screen.getByText(/11:00/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Tram 1' })).toBeOnTheScreen();
});

it('opens from a push while the app is running', async () => {
  await renderApp();

  act(() => openNotification(notification));

  expect(await screen.findByRole('heading', { name: disruption.title })).toBeOnTheScreen();
});

it('opens from the push that launched the app, above the tabs', async () => {
  openNotification(notification);
  const { user } = await renderApp();
  await screen.findByRole('heading', { name: disruption.title });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeOnTheScreen();
});

it('says that a past disruption has ended', async () => {
  mockApi('getDisruption', buildDisruption({ endAt: '2027-03-16T08:00:00+01:00' }));
  await renderApp({ route });

  expect(await screen.findByText('Back to normal')).toBeOnTheScreen();
});

it('says that a deleted disruption was withdrawn', async () => {
  mockApiProblem('getDisruption', 404, 'disruption_not_found');
  await renderApp({ route });

  expect(await screen.findByText('This notice was withdrawn')).toBeOnTheScreen();
});

it('falls back to the list when the request fails', async () => {
  mockApi('listDisruptions', { disruptions: [disruption] });
  mockApiNetworkError('getDisruption');
  await renderApp({ route });

  expect(await screen.findByText(disruption.body)).toBeOnTheScreen();
});
