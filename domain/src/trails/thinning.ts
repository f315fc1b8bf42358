import { distanceM } from '../geo/distance';
import type { Fix } from '../pings/fix';
import { inTimeOrder } from '../pings/grading';
import { PING_INTERVAL_MS } from '../pings/sampling';
import { BEST_ACCURACY_M } from './thresholds';

/** Nearer than this, the circles of even the best two fixes overlap. */
const JITTER_M = 2 * BEST_ACCURACY_M;

/**
 * Another program may send a fix every second, and the jitter between those would add up to
 * kilometres. A fix is left out unless it shows a new place or time, or ends the line.
 * The result is in order of time.
 */
export function thinned(fixes: readonly Fix[]): Fix[] {
  const inOrder = inTimeOrder(fixes);
  const kept: Fix[] = [];
  for (const fix of inOrder) {
    const last = kept.at(-1);
    const isNews =
      !last || fix.at - last.at >= PING_INTERVAL_MS || distanceM(last, fix) >= JITTER_M;
    if (isNews || fix === inOrder.at(-1)) kept.push(fix);
  }
  return kept;
}
