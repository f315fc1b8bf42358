import { SECOND } from '../common/time';
import { distanceM, type Point } from '../geo/distance';
import { PING_INTERVAL_MS } from '../pings/sampling';
import { GAP_MS, MIN_STOP_MS, WAKE_DISTANCE_M, WALKING_SPEED_M_PER_S } from './thresholds';

/** Time spent at one place. */
export interface Stay extends Point {
  from: number;
  to: number;
}

export function isStop({ from, to }: Stay): boolean {
  return to - from >= MIN_STOP_MS;
}

/** No ping marks the moment of arriving or leaving, so both are worked out from the way there. */
export function withFullTimes<T extends Stay>(stays: readonly T[]): T[] {
  return stays.map((stay, index) => {
    const next = stays[index + 1];
    const earlierMs = spareMs(stay, stays[index - 1], stays[index - 2]);
    const laterMs =
      next && betweenMs(stay, next) > GAP_MS
        ? sleptMs(stay, next)
        : spareMs(stay, next, stays[index + 2]);
    return { ...stay, from: stay.from - earlierMs, to: stay.to + laterMs };
  });
}

function hasRested({ from, to }: Stay): boolean {
  return to - from >= PING_INTERVAL_MS;
}

function betweenMs(a: Stay, b: Stay): number {
  return Math.max(b.from - a.to, a.from - b.to);
}

/** The time between a rest and the ping beside it that the way did not need, at the pace beyond. */
function spareMs(stay: Stay, near: Stay | undefined, far: Stay | undefined): number {
  if (!near || !far || !hasRested(stay) || hasRested(near)) return 0;
  if (betweenMs(stay, near) > GAP_MS) return 0;
  return unneededMs(stay, near, distanceM(near, far) / (betweenMs(near, far) / SECOND));
}

/** Many phones fall silent at rest. One that wakes nearby has stayed for most of its silence. */
function sleptMs(stay: Stay, next: Stay): number {
  if (distanceM(stay, next) > WAKE_DISTANCE_M) return 0;
  return unneededMs(stay, next, WALKING_SPEED_M_PER_S);
}

function unneededMs(a: Stay, b: Stay, speedMPerS: number): number {
  const neededMs = Math.ceil((distanceM(a, b) / speedMPerS) * SECOND);
  return neededMs < betweenMs(a, b) ? betweenMs(a, b) - neededMs : 0;
}
