import { EARTH_RADIUS_M, type Point } from './distance';
import { flatten, unflatten, unwrapPath } from './mercator';

const CORNERS = 64;

/** A closed ring that a flat map shows as a circle of this radius. */
export function ringAround(centre: Point, radiusM: number): Point[] {
  const { x, y } = flatten(centre);
  const parallelM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos((centre.lat * Math.PI) / 180);
  const radius = Math.min(0.25, radiusM / parallelM);
  const ring = Array.from({ length: CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
    return unflatten({ x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) });
  });
  return unwrapPath(ring);
}
