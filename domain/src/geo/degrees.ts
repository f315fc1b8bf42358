import { EARTH_RADIUS_M } from './distance';

export const METRES_PER_LAT = (EARTH_RADIUS_M * Math.PI) / 180;

/** The width of one degree of longitude at a latitude. */
export function metresPerLng(lat: number): number {
  return METRES_PER_LAT * Math.cos((lat * Math.PI) / 180);
}
