import { SECOND } from '@service-tracking/domain/common/time';
import { z } from 'zod';

/*
 * A fix is stamped by the phone's clock or by the satellites', and does not say which. On a phone
 * that is set wrong, a live fix may thus look hours old, just like a cached one from home. The
 * difference shows at the next delivery: live fixes keep the same lag.
 */

const PROMPT_MS = 10 * SECOND;
const SAME_LAG_MS = 4 * SECOND;

export const fixClockSchema = z.object({
  /** The phone's clock minus the clock that stamps the fixes. */
  skewMs: z.number(),
  /** A lag that has been seen, but not for long enough to be believed. */
  suspected: z.object({ stamp: z.number(), lagMs: z.number() }).nullable(),
});
type FixClock = z.infer<typeof fixClockSchema>;

export const AGREEING_FIX_CLOCK: FixClock = { skewMs: 0, suspected: null };

/** Learns from the newest stamp of a delivery. */
export function observeStamp(clock: FixClock, stamp: number, wallTime: number): FixClock {
  const lagMs = wallTime - stamp;
  if (Math.abs(lagMs) <= PROMPT_MS) return AGREEING_FIX_CLOCK;
  const { suspected } = clock;
  if (!suspected || Math.abs(lagMs - suspected.lagMs) > SAME_LAG_MS) {
    return { ...clock, suspected: { stamp, lagMs } };
  }
  return stamp - suspected.stamp >= PROMPT_MS ? { skewMs: lagMs, suspected } : clock;
}

/** How long ago a fix was taken, or null while its stamp makes no sense. */
export function ageOfFix(clock: FixClock, stamp: number, wallTime: number): number | null {
  const ageMs = Math.round(wallTime - clock.skewMs - stamp);
  return ageMs < -PROMPT_MS ? null : Math.max(0, ageMs);
}
