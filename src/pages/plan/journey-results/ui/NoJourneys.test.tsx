import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES, setPreferences } from '@/entities/preferences';
import { mockApi, renderApp } from '@test';
import { buildBikeJourney, buildJourneyPage } from '@test/journeyBuilders';

it('searches again with transit when the user turns it on', async () => {
  const journey = buildBikeJourney();
  const { requests } = mockApi('searchJourneys', buildJourneyPage([journey]));
  setPreferences({ ...DEFAULT_PREFERENCES, modes: ['bike', 'walk'] });
  const { user } = await renderApp({
    route: { name: 'JourneyResults', params: { from: journey.from, to: journey.to } },
  });

  await user.press(await screen.findByRole('button', { name: 'Turn on bus and tram' }));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1]?.body).toMatchObject({ preferences: { modes: ['bike', 'walk', 'transit'] } });
});
