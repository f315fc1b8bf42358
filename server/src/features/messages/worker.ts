import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@service-tracking/domain/common/time';
import type { Channel } from '@service-tracking/domain/messages/schemas';
import type { Services } from '../services';
import { attempt } from './attempt';
import { claimDue } from './leases';

const MAX_IN_FLIGHT = 20;
const POLL_MS = SECOND / 2;
const PAUSE_AFTER_FAULT_MS = 3 * SECOND;

/** Cutting a send off may deliver it twice, so each gets this long when the server stops. */
const STOP_GRACE_MS = 3 * SECOND;

/**
 * Sends a channel's due messages, and returns when none is due or on its way. It keeps claiming
 * while sends are in flight, so one that hangs holds up no other.
 */
export async function sendDueMessages(
  services: Services,
  channel: Channel,
  stop: AbortSignal,
): Promise<void> {
  const { db, clock, log } = services;
  const inFlight = new Set<Promise<void>>();
  const cutOff = new AbortController();
  const settledOrAfter = (ms: number): Promise<unknown> =>
    Promise.race([Promise.all(inFlight), sleep(ms, null, { ref: false })]);
  const report = (err: unknown): void => log.warn({ err, channel }, 'Messages will be tried again');

  while (!stop.aborted) {
    const now = clock.now();
    const claimed = await claimDue(db, channel, MAX_IN_FLIGHT - inFlight.size, now).catch(report);
    if (!claimed) await sleep(PAUSE_AFTER_FAULT_MS, null, { signal: stop }).catch(() => {});
    for (const message of claimed ?? []) {
      const sending = attempt(services, message, now, cutOff.signal)
        .catch(report)
        .finally(() => inFlight.delete(sending));
      inFlight.add(sending);
    }
    if (inFlight.size === 0) return;
    await settledOrAfter(POLL_MS);
  }

  await settledOrAfter(STOP_GRACE_MS);
  cutOff.abort();
  await Promise.all(inFlight);
}
