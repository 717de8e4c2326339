/** `forward` leaves a point, as from the origin. `reverse` leads to it, as to the destination. */
export type Direction = 'forward' | 'reverse';

export interface Ends<Point> {
  from: Point;
  to: Point;
}

/** Puts the point nearer to the start of a search and the farther point in the order of travel. */
export function orderEnds<Point>(direction: Direction, nearer: Point, farther: Point): Ends<Point> {
  return direction === 'forward' ? { from: nearer, to: farther } : { from: farther, to: nearer };
}
