import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createJourneyLink } from '@/entities/journey';
import { mockApi, renderApp } from '@test';
import { buildJourneyPage, buildTramJourney, toDateTime } from '@test/journeyBuilders';

const endpoints = { from: '47.2116,-1.5559,12 rue Crébillon', to: '47.217,-1.532,Musée d’arts' };

it.each([
  ['18:00', 'Leave at 18:00'],
  ['07:00', 'Leave now'],
])('opens the results of a link for %s as "%s"', async (time, expected) => {
  const { requests } = mockApi('searchJourneys', buildJourneyPage([buildTramJourney()]));

  await renderApp({
    route: { name: 'SharedJourney', params: { ...endpoints, dateTime: toDateTime(time) } },
  });
  await screen.findByText('08:45 – 09:00');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(requests[0]?.body).toMatchObject({
    to: { lat: 47.217, lon: -1.532, label: 'Musée d’arts' },
  });
});

it('opens the link that launched the app, with URL delimiters in its label', async () => {
  const { requests } = mockApi('searchJourneys', buildJourneyPage([buildTramJourney()]));
  const to = { lat: 47.217, lon: -1.532, label: 'A&B + C? #3 = 100%' };
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(createJourneyLink({ to }));

  await renderApp();
  await screen.findByText('08:45 – 09:00');

  expect(requests[0]?.body).toMatchObject({ to });
});

it('explains a truncated link', async () => {
  await renderApp({ route: { name: 'SharedJourney', params: { to: '47.2' } } });

  expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen();
});
