import { buildRegion } from '../src/region/build-region.ts';

export async function prepareRegion(
  configPath?: string,
  reportProgress: (message: string) => void = () => {},
): Promise<string> {
  const directory = new URL(
    `../.cache/regions/empty-${process.pid}${configPath ? '-x' : ''}`,
    import.meta.url,
  ).pathname;
  await buildRegion(
    {
      name: 'Belrive',
      timeZone: 'Europe/Paris',
      currency: 'EUR',
      center: { lat: 47, lon: 1 },
      feeds: [],
      liveSources: { gtfsRealtime: [] },
      attributions: [],
    },
    directory,
    reportProgress,
  );
  return directory;
}
