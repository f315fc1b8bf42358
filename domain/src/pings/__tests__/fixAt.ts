import { MINUTE } from '../../common/time';
import { EARTH_RADIUS_M } from '../../geo/distance';
import type { Fix } from '../fix';

export const START = Date.parse('2026-03-02T08:00:00Z');

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
const ORIGIN = { lat: 41.01, lng: 28.98 };

/** A fix so many minutes into a shift, and so many metres north and east of where it began. */
export function fixAt(minute: number, northM = 0, accuracyM: number | null = 10, eastM = 0): Fix {
  return {
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lng: ORIGIN.lng + eastM / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
    accuracyM,
    at: START + Math.round(minute * MINUTE),
  };
}
