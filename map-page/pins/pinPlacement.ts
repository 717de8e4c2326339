import { minBy, sortBy } from 'es-toolkit';

import type { MapPin, MapPinKind, MapPoint } from '@/shared/map/mapTypes';

export interface PlacedPin {
  pin: MapPin;
  size: 'dot' | 'pill';
  point: MapPoint;
  /** The vertical distance from `point`, for a pin in a stack. */
  offsetPixels: number;
}

/** A pill's centre and width, in pixels of the whole map. */
interface PillBox {
  x: number;
  y: number;
  width: number;
  placedPin: PlacedPin;
}

const TILE_PIXELS = 512;
const PILL_HEIGHT_PIXELS = 30;
const CHARACTER_PIXELS = 9;
const MARGIN_PIXELS = 4;
/** How far a stacked pill may be from its pin's position. */
const MAX_SHIFT_PIXELS = 60;
const STACK_SLOTS = [-1, 1, -2, 2];
/** Larger than any pill with its margin, so that only adjacent cells can collide. */
const CELL_PIXELS = 96;
/** A lower rank is placed first. */
const RANKS: Partial<Record<MapPinKind, number>> = { stop: 0, incident: 0, bike: 1, poi: 3 };
const DEFAULT_RANK = 2;
/** Below this zoom level, only the first rank has pills: a city centre has too many stations. */
const MIN_ALL_RANKS_ZOOM = 14.5;

export function placePin(pin: MapPin, size: PlacedPin['size']): PlacedPin {
  return { pin, size, point: pin, offsetPixels: 0 };
}

/**
 * Makes each pin a pill if there is room at `zoom`, stops first. Otherwise it is stacked on the
 * pill that it touches, because a stop often has a bike station beside it, or else is a dot.
 */
export function placePins(pins: MapPin[], zoom: number): PlacedPin[] {
  const grid = createCollisionGrid();

  function findFreeBox(box: PillBox): PillBox | undefined {
    const getShift = ({ x, y }: PillBox): number => Math.hypot(x - box.x, y - box.y);
    const base = minBy(grid.findCollisions(box, MARGIN_PIXELS), getShift);
    if (!base) return box;
    const candidates = STACK_SLOTS.map((slot) => stackBox(box, base, slot));
    return sortBy(candidates, [getShift]).find(
      (candidate) =>
        getShift(candidate) <= MAX_SHIFT_PIXELS && grid.findCollisions(candidate, 0).length === 0,
    );
  }

  // The ID makes the result independent of the order in which the pins arrive.
  return sortBy(pins, [getRank, 'id']).map((pin) => {
    if (zoom < MIN_ALL_RANKS_ZOOM && getRank(pin) > 0) return placePin(pin, 'dot');
    const box = findFreeBox(createBox(pin, zoom));
    if (box) grid.addBox(box);
    return box?.placedPin ?? placePin(pin, 'dot');
  });
}

function getRank({ kind }: MapPin): number {
  return RANKS[kind] ?? DEFAULT_RANK;
}

function createBox(pin: MapPin, zoom: number): PillBox {
  const pixelsPerRadian = (TILE_PIXELS * 2 ** zoom) / (2 * Math.PI);
  const textLength = String(pin.text ?? pin.count ?? '').length;
  return {
    x: Math.round(pixelsPerRadian * toRadians(pin.lon)),
    y: Math.round(pixelsPerRadian * -Math.asinh(Math.tan(toRadians(pin.lat)))),
    width: PILL_HEIGHT_PIXELS + textLength * CHARACTER_PIXELS,
    placedPin: placePin(pin, 'pill'),
  };
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function stackBox({ width, placedPin }: PillBox, base: PillBox, slot: number): PillBox {
  const { point, offsetPixels } = base.placedPin;
  const slotPixels = slot * PILL_HEIGHT_PIXELS;
  return {
    x: base.x,
    y: base.y + slotPixels,
    width,
    placedPin: { ...placedPin, point, offsetPixels: offsetPixels + slotPixels },
  };
}

function createCollisionGrid() {
  const boxesByCell = new Map<string, PillBox[]>();
  const getCell = (x: number, y: number): string =>
    `${Math.floor(x / CELL_PIXELS)},${Math.floor(y / CELL_PIXELS)}`;
  const steps = [-CELL_PIXELS, 0, CELL_PIXELS];

  return {
    addBox(box: PillBox): void {
      const cell = getCell(box.x, box.y);
      boxesByCell.set(cell, [...(boxesByCell.get(cell) ?? []), box]);
    },
    findCollisions({ x, y, width }: PillBox, marginPixels: number): PillBox[] {
      return steps
        .flatMap((stepX) => steps.map((stepY) => getCell(x + stepX, y + stepY)))
        .flatMap((cell) => boxesByCell.get(cell) ?? [])
        .filter(
          (other) =>
            Math.abs(other.x - x) < (other.width + width) / 2 + marginPixels &&
            Math.abs(other.y - y) < PILL_HEIGHT_PIXELS + marginPixels,
        );
    },
  };
}
