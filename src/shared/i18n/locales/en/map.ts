export const map = {
  cluster: 'places, zoom in',
  failure: 'The map couldn’t be shown.',
  reload: 'Reload map',
} as const;
