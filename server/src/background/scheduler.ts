import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@service-tracking/domain/common/time';
import type { Services } from '../features/services';

export interface Chore {
  name: string;
  everyMs: number;
  run: (services: Services, stop: AbortSignal) => Promise<void>;
}

/** The longest sleep. What is due is decided by the server's clock, not by the timer. */
const TICK_MS = SECOND / 2;

async function repeat(services: Services, chore: Chore, stop: AbortSignal): Promise<void> {
  let dueAt = services.clock.now();
  while (!stop.aborted) {
    const now = services.clock.now();
    if (now >= dueAt) {
      dueAt = now + chore.everyMs;
      await chore.run(services, stop).catch((err: unknown) => {
        services.log.warn({ err, chore: chore.name }, 'A chore failed, and will be tried again');
        dueAt = Math.min(dueAt, now + MINUTE);
      });
    }
    await sleep(TICK_MS, null, { signal: stop }).catch(() => {});
  }
}

/** Runs each chore now and then at its interval. The function returned stops them and waits. */
export function startChores(services: Services, chores: Chore[]): () => Promise<void> {
  const runs = chores.map((chore) => {
    const stopping = new AbortController();
    return { stopping, finished: repeat(services, chore, stopping.signal) };
  });
  return async () => {
    for (const { stopping } of runs) stopping.abort();
    await Promise.all(runs.map(({ finished }) => finished));
  };
}
