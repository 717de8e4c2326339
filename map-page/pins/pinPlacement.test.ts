import { buildPins } from '../../test/mapBuilders';
import { placePins } from './pinPlacement';

function describePlacement(pins, zoom) {
  return placePins(pins, zoom).map(
    ({ pin, size, offsetPixels }) => `${pin.kind} ${size} ${offsetPixels}`,
  );
}

describe('placePins', () => {
  it('shrinks the last rank to a dot when a stack is full', () => {
    const pins = buildPins(['poi', 'car', 'car', 'bike', 'bike', 'stop'], 0);

    expect(placePins(pins, 15).filter(({ size }) => size === 'dot')).toMatchObject([
      { pin: { kind: 'poi' } },
    ]);
  });

  it('makes both pins pills at a zoom level that has room', () => {
    expect(describePlacement(buildPins(['bike', 'stop'], 55), 16)).toEqual([
      'stop pill 0',
      'bike pill 0',
    ]);
  });

  it('makes only the stop a pill at district zoom', () => {
    expect(describePlacement(buildPins(['bike', 'stop'], 500), 14)).toEqual([
      'stop pill 0',
      'bike dot 0',
    ]);
  });

  it('stacks the pins that touch a stop on their own side of it', () => {
    expect(describePlacement(buildPins(['car', 'stop', 'bike'], 5), 15)).toEqual([
      'stop pill 0',
      'bike pill -30',
      'car pill 30',
    ]);
  });

  it('gives the same result for any order of the pins', () => {
    const pins = buildPins(['bike', 'bike', 'bike', 'bike'], 55);

    expect(placePins([...pins].reverse(), 15)).toEqual(placePins(pins, 15));
  });
});
