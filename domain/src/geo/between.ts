import type { Point } from './distance';

/** The same angle, spelled between -180 and 180 degrees. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** The point a share of the way from `a` to a nearby `b`, the short way round the globe. */
export function pointBetween(a: Point, b: Point, share: number): Point {
  return {
    lat: Math.max(-90, Math.min(90, a.lat + (b.lat - a.lat) * share)),
    lng: wrapDegrees(a.lng + wrapDegrees(b.lng - a.lng) * share),
  };
}

/** The direction from `a` to a nearby `b`, in degrees clockwise from north. */
export function headingDegrees(a: Point, b: Point): number {
  const east = wrapDegrees(b.lng - a.lng) * Math.cos((a.lat * Math.PI) / 180);
  return (Math.atan2(east, b.lat - a.lat) * 180) / Math.PI;
}
