import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { mockApi, renderApp, testRegion } from '@test';

it("opens the licence page of a region's data source", async () => {
  const url = 'https://example.org/licence';
  mockApi('getRegion', {
    ...testRegion,
    attributions: [{ name: 'Naolib', licence: 'ODbL 1.0', url }],
  });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { user } = await renderApp({ route: { name: 'DataCredits' } });

  await user.press(screen.getByRole('link', { name: /Naolib/ }));

  expect(openUrl).toHaveBeenCalledWith(url);
});
