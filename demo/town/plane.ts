import { METRES_PER_LAT, metresPerLng } from '@service-tracking/domain/geo/degrees';
import type { Point } from '@service-tracking/domain/geo/distance';
import type { BBox } from 'rbush';

/** A place in metres east and north of the market square. Headings are radians from east. */
export interface Spot {
  x: number;
  y: number;
}
export type Edge = readonly [Spot, Spot];

export const CENTRE: Spot = { x: 0, y: 0 };
export const FULL_TURN = 2 * Math.PI;
export const QUARTER_TURN = Math.PI / 2;

/** Open farmland in the middle of England. */
const ORIGIN: Point = { lat: 52.42, lng: -0.98 };
const METRES_PER_LNG = metresPerLng(ORIGIN.lat);

export function toPoint({ x, y }: Spot): Point {
  return { lat: ORIGIN.lat + y / METRES_PER_LAT, lng: ORIGIN.lng + x / METRES_PER_LNG };
}

export function toSpot({ lat, lng }: Point): Spot {
  return { x: (lng - ORIGIN.lng) * METRES_PER_LNG, y: (lat - ORIGIN.lat) * METRES_PER_LAT };
}

export function gap(a: Spot, b: Spot): number {
  return Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
}

export function headingOf(from: Spot, to: Spot): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function move({ x, y }: Spot, heading: number, metres: number): Spot {
  return { x: x + Math.cos(heading) * metres, y: y + Math.sin(heading) * metres };
}

export function along([a, b]: Edge, share: number): Spot {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function edgesOf(line: readonly Spot[]): Edge[] {
  return line.slice(1).map((spot, index) => [line[index] ?? spot, spot]);
}

export function gapToEdge(spot: Spot, [a, b]: Edge): number {
  const share = ((spot.x - a.x) * (b.x - a.x) + (spot.y - a.y) * (b.y - a.y)) / gap(a, b) ** 2;
  return gap(spot, along([a, b], Math.min(1, Math.max(0, share))));
}

/** Where the first edge, after leaving its start, meets the second. */
export function crossingOf([a, b]: Edge, [c, d]: Edge): Spot | null {
  const skew = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const first = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / skew;
  const second = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / skew;
  return first > 1e-6 && first <= 1 && second >= 0 && second <= 1 ? along([a, b], first) : null;
}

export function boxAround({ x, y }: Spot, radius: number): BBox {
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
}

/** The values from `start` to `end`, both included, about `step` apart. */
export function steps(start: number, end: number, step: number): number[] {
  const count = Math.ceil((end - start) / step);
  return Array.from({ length: count + 1 }, (_, index) => start + ((end - start) * index) / count);
}
