import { MINUTE } from '../common/time';

const RETRY_DELAYS_MS = [1 * MINUTE, 5 * MINUTE, 15 * MINUTE];

/** When to try again after attempt number `attempts` failed, or null if that was the last. */
export function retryTime(attempts: number, attemptedAt: number): number | null {
  const delay = RETRY_DELAYS_MS[attempts - 1];
  return delay === undefined ? null : attemptedAt + delay;
}
