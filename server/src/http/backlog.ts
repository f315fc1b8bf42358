import { SECOND } from '@service-tracking/domain/common/time';
import type { FastifyRequest } from 'fastify';
import type { Outcome } from '../common/failure';
import { MAX_BODY_BYTES, UNAVAILABLE } from './failures';

export const MAX_BACKLOG_BYTES = 16 * 1024 * 1024;
const MAX_WAIT_MS = 15 * SECOND;

/** What a waiting request is counted as, apart from its body. */
const REQUEST_BYTES = 8 * 1024;

function sizeOf({ headers }: FastifyRequest): number {
  const body = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  return REQUEST_BYTES + Math.min(body, MAX_BODY_BYTES);
}

/**
 * Bounds what piles up behind a slow database: how much waits, and how long its caller does. Each
 * route has its own, so that a flood of sign-ins cannot crowd out the pings.
 */
export class Backlog {
  private bytes = 0;

  run<Value>(request: FastifyRequest, work: () => Outcome<Value>): Outcome<Value> {
    const size = sizeOf(request);
    if (this.bytes + size > MAX_BACKLOG_BYTES) return Promise.resolve(UNAVAILABLE);

    return new Promise((resolve, reject) => {
      const working = work();
      const deadline = setTimeout(resolve, MAX_WAIT_MS, UNAVAILABLE);
      this.bytes += size;
      // Work that outlasts its caller still holds its memory, so it counts until it ends.
      void working.then(resolve, reject).then(() => {
        this.bytes -= size;
        clearTimeout(deadline);
      });
    });
  }
}
