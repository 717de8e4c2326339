import { emissionFactors, products, tariffs } from '../../src/db/schema/fares.ts';
import type { AppContext } from '../../src/modules/context.ts';
import type { EmissionFactor, Tariff } from '../../src/modules/fares/fare-table.ts';
import { createProducts } from './seed-products.ts';

export const TARIFFS: Tariff[] = [
  {
    service: 'bike',
    baseCents: 0,
    intervalMin: 30,
    intervalCents: 100,
    dailyMaxCents: 2000,
    perKmCents: 0,
    minimumCents: 100,
    vatPercent: 20,
  },
  {
    service: 'car',
    baseCents: 0,
    intervalMin: 30,
    intervalCents: 225,
    dailyMaxCents: 4500,
    perKmCents: 39,
    minimumCents: 450,
    vatPercent: 20,
  },
  {
    service: 'taxi',
    baseCents: 290,
    intervalMin: 1,
    intervalCents: 20,
    dailyMaxCents: null,
    perKmCents: 175,
    minimumCents: 800,
    vatPercent: 10,
  },
];

const ADEME = 'ADEME, Impact CO2';

const EMISSION_FACTORS: EmissionFactor[] = [
  { mode: 'walk', gramsPerKm: 0, source: `${ADEME}: walking or cycling` },
  { mode: 'bike', gramsPerKm: 0, source: `${ADEME}: walking or cycling` },
  { mode: 'bus', gramsPerKm: 113.2, source: `${ADEME}: combustion bus` },
  { mode: 'tram', gramsPerKm: 4.28, source: `${ADEME}: tram` },
  { mode: 'metro', gramsPerKm: 4.44, source: `${ADEME}: metro` },
  { mode: 'ferry', gramsPerKm: 113.2, source: `${ADEME}: combustion bus, as it lists no ferry` },
  { mode: 'coach', gramsPerKm: 29.42, source: `${ADEME}: coach` },
  { mode: 'train', gramsPerKm: 27.69, source: `${ADEME}: regional train (TER)` },
  { mode: 'car', gramsPerKm: 217.6, source: `${ADEME}: combustion car, one person` },
  { mode: 'taxi', gramsPerKm: 217.6, source: `${ADEME}: combustion car, one person` },
  { mode: 'carpool', gramsPerKm: 108.8, source: `${ADEME}: combustion car, two people` },
];

/** Does nothing once a product exists, so edits made in the back office are kept. */
export async function seedFares({ database, region }: AppContext): Promise<void> {
  if ((await database.$count(products)) > 0) return;
  await database.transaction(async (transaction) => {
    await transaction.insert(products).values(createProducts(region.timetable));
    await transaction.insert(tariffs).values(TARIFFS);
    await transaction.insert(emissionFactors).values(EMISSION_FACTORS);
  });
}
