import type { Point } from './distance';

/** A place on the flat map. The world is 1 wide and 1 high, from its north-west corner. */
interface FlatPoint {
  x: number;
  y: number;
}

/** Web Mercator stops here, which makes the world square. */
const MAX_LATITUDE = 85.051129;

/** The world's width in dp. Zoom levels are Google's: 0 shows the world 256 dp wide. */
export function worldWidth(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** The same meridian, spelt between -180 and 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360) || 0;
}

/** The same meridian, spelt within 180 degrees of another, so that the way there is the short one. */
export function longitudeNear(lng: number, other: number): number {
  return lng - 360 * Math.round((lng - other) / 360);
}

/** A path that crosses the date line runs on past 180, instead of back round the world. */
export function unwrapPath(path: readonly Point[]): Point[] {
  let previous = path[0]?.lng ?? 0;
  return path.map(({ lat, lng }) => ({ lat, lng: (previous = longitudeNear(lng, previous)) }));
}

export function flatten({ lat, lng }: Point): FlatPoint {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unflatten({ x, y }: FlatPoint): Point {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (radians * 180) / Math.PI, lng: wrapLongitude((x - 0.5) * 360) };
}
