import type { Point } from './distance';
import { wrapLongitude } from './mercator';

/** The point a share of the way from `a` to a nearby `b`, the short way round the globe. */
export function pointBetween(a: Point, b: Point, share: number): Point {
  return {
    lat: Math.max(-90, Math.min(90, a.lat + (b.lat - a.lat) * share)),
    lng: wrapLongitude(a.lng + wrapLongitude(b.lng - a.lng) * share),
  };
}

/** The direction from `a` to a nearby `b`, in degrees clockwise from north. */
export function headingDegrees(a: Point, b: Point): number {
  const east = wrapLongitude(b.lng - a.lng) * Math.cos((a.lat * Math.PI) / 180);
  return (Math.atan2(east, b.lat - a.lat) * 180) / Math.PI;
}

/** The change from one heading to another, in degrees: positive to the right, at most 180. */
export function turnDegrees(from: number, to: number): number {
  return wrapLongitude(to - from);
}
