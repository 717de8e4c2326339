const COLOURS = {
  black: { en: 'Black', fr: 'noire' },
  blue: { en: 'Blue', fr: 'bleue' },
  grey: { en: 'Grey', fr: 'grise' },
  red: { en: 'Red', fr: 'rouge' },
  white: { en: 'White', fr: 'blanche' },
};

export const SHARED_CAR_MODELS = [
  {
    brand: 'Renault',
    model: 'Zoe',
    colour: COLOURS.white,
    propulsion: 'ELECTRIC',
    persons: 5,
    rangeMeters: 280_000,
    surchargeCents: 0,
  },
  {
    brand: 'Peugeot',
    model: '308 SW',
    colour: COLOURS.blue,
    propulsion: 'HYBRID',
    persons: 5,
    surchargeCents: 50,
  },
  {
    brand: 'Renault',
    model: 'Kangoo',
    colour: COLOURS.grey,
    propulsion: 'GASOLINE',
    persons: 2,
    surchargeCents: 25,
  },
];

export const TAXIS = [
  { brand: 'Toyota', model: 'Corolla', colour: COLOURS.grey, driverName: 'Karim' },
  { brand: 'Škoda', model: 'Octavia', colour: COLOURS.black, driverName: 'Sophie' },
  { brand: 'Peugeot', model: '508', colour: COLOURS.white, driverName: 'Yann' },
];

export const CARPOOL_CARS = [
  { brand: 'Renault', model: 'Clio', colour: COLOURS.red, driverName: 'Inès' },
  { brand: 'Peugeot', model: '208', colour: COLOURS.blue, driverName: 'Thomas' },
  { brand: 'Dacia', model: 'Sandero', colour: COLOURS.white, driverName: 'Awa' },
  { brand: 'Citroën', model: 'C3', colour: COLOURS.grey, driverName: 'Hugo' },
  { brand: 'Toyota', model: 'Yaris', colour: COLOURS.black, driverName: 'Maëlle' },
];

export function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined)
    throw new RangeError(`index=${index} selects none of ${items.length} items`);
  return item;
}

export function formatLicensePlate(prefix: string, serialNumber: number): string {
  return `${prefix}-${String(serialNumber % 1000).padStart(3, '0')}-VL`;
}
