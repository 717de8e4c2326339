import { minutesInDay } from 'date-fns/constants';
import { maxBy, uniq, upperFirst } from 'es-toolkit';
import type { products } from '../../src/db/schema/fares.ts';
import type { Language, LocalizedText } from '../../src/db/schema/users.ts';
import type { Timetable, TransitMode } from '../../src/routing/timetable/timetable.ts';

type NewProduct = typeof products.$inferInsert;
type ProductTemplate = Omit<NewProduct, 'networkName' | 'feedIds' | 'vatPercent'>;

const VAT_PERCENT = 10;

const URBAN_MODE_NAMES = new Map<TransitMode, LocalizedText>([
  ['bus', { en: 'bus', fr: 'bus' }],
  ['tram', { en: 'tram', fr: 'tram' }],
  ['metro', { en: 'metro', fr: 'métro' }],
  ['ferry', { en: 'ferry', fr: 'bateau' }],
]);

const CITY_PRODUCTS: ProductTemplate[] = [
  {
    name: { en: 'Single · 1 hour', fr: 'Ticket · 1 heure' },
    description: { en: 'Change as often as you like', fr: 'Correspondances illimitées' },
    priceCents: 180,
    validityMin: 60,
    trips: 1,
  },
  {
    name: { en: '10 trips', fr: '10 voyages' },
    description: { en: '1 hour each', fr: '1 heure chacun' },
    priceCents: 1700,
    validityMin: 60,
    trips: 10,
  },
  {
    name: { en: 'Day pass', fr: 'Pass journée' },
    description: { en: '24 hours from validation', fr: '24 heures dès la validation' },
    priceCents: 640,
    validityMin: minutesInDay,
    trips: 1,
  },
  {
    name: { en: '30-day pass', fr: 'Pass 30 jours' },
    description: { en: '30 days from validation', fr: '30 jours dès la validation' },
    priceCents: 5600,
    validityMin: 30 * minutesInDay,
    trips: 1,
  },
];

const COACH_PRODUCTS: ProductTemplate[] = [
  {
    name: { en: 'Coach single', fr: 'Ticket car' },
    description: { en: '3 hours, up to 120 km', fr: '3 heures, jusqu’à 120 km' },
    priceCents: 290,
    validityMin: 180,
    trips: 1,
    maxDistanceMeters: 120_000,
  },
];

const RAIL_PRODUCTS = [
  { distanceKm: 25, priceCents: 450 },
  { distanceKm: 50, priceCents: 850 },
  { distanceKm: 100, priceCents: 1500 },
  { distanceKm: 200, priceCents: 2700 },
  { distanceKm: 500, priceCents: 5900 },
].map(({ distanceKm, priceCents }): ProductTemplate => ({
  name: { en: `Train · up to ${distanceKm} km`, fr: `Train · jusqu’à ${distanceKm} km` },
  description: { en: 'One way, changes included', fr: 'Aller simple, correspondances incluses' },
  priceCents,
  validityMin: distanceKm <= 100 ? 180 : 480,
  trips: 1,
  maxDistanceMeters: distanceKm * 1000,
}));

function getCityNetworkName(modes: TransitMode[]): LocalizedText {
  const names = [...URBAN_MODE_NAMES]
    .filter(([mode]) => modes.includes(mode))
    .map(([, name]) => name);
  const formatNames = (language: Language, locale: string): string =>
    upperFirst(new Intl.ListFormat(locale).format(names.map((name) => name[language])));
  return { en: formatNames('en', 'en-GB'), fr: formatNames('fr', 'fr-FR') };
}

/**
 * Example products for any region. The feed with the most urban lines is the city network. Other
 * urban feeds are neighbouring networks, whose tickets are not sold.
 */
export function createProducts(timetable: Timetable): NewProduct[] {
  const feeds = timetable.feeds.map(({ id }, feedIndex) => {
    const modes = timetable.lines
      .filter((line) => line.feedIndex === feedIndex)
      .map((line) => line.mode);
    return {
      id,
      modes: uniq(modes),
      urbanLineCount: modes.filter((mode) => URBAN_MODE_NAMES.has(mode)).length,
    };
  });
  const cityFeed = maxBy(feeds, (feed) => feed.urbanLineCount);
  if (!cityFeed) return [];
  const railFeeds = feeds.filter((feed) => feed !== cityFeed && feed.modes.includes('train'));
  const coachFeeds = feeds.filter(
    (feed) => feed !== cityFeed && !railFeeds.includes(feed) && feed.modes.includes('coach'),
  );

  return [
    {
      networkFeeds: [cityFeed],
      templates: CITY_PRODUCTS,
      networkName: getCityNetworkName(cityFeed.modes),
    },
    {
      networkFeeds: coachFeeds,
      templates: COACH_PRODUCTS,
      networkName: { en: 'Regional coaches', fr: 'Cars régionaux' },
    },
    {
      networkFeeds: railFeeds,
      templates: RAIL_PRODUCTS,
      networkName: { en: 'Trains', fr: 'Trains' },
    },
  ]
    .filter(({ networkFeeds }) => networkFeeds.length > 0)
    .flatMap(({ networkFeeds, templates, networkName }) =>
      templates.map((template) => ({
        ...template,
        networkName,
        feedIds: networkFeeds.map((feed) => feed.id),
      })),
    )
    .map((product, index) => ({ ...product, vatPercent: VAT_PERCENT, sortOrder: index + 1 }));
}
