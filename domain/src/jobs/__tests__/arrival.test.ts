import { describe, expect, it } from 'vitest';
import { toIso } from '../../common/time';
import { fixAt } from '../../pings/__tests__/fixAt';
import { reachedJob } from '../arrival';
import type { Job, JobStatus } from '../schemas';

const NEXT_WEEK = 7 * 24 * 60;

function job(status: JobStatus, dueMinute = 0) {
  const { lat, lng, at } = fixAt(dueMinute);
  return { status, lat, lng, scheduledAt: toIso(at) } as Job;
}

describe('reaching a job', () => {
  it('takes a precise fix within 125 m', () => {
    const due = job('assigned');
    expect(reachedJob([due], fixAt(0, 120))).toBe(due);
    expect(reachedJob([due], fixAt(0, 130))).toBeUndefined();
    expect(reachedJob([due], fixAt(0, 0, 900))).toBeUndefined();
  });

  it.each(['on_site', 'done', 'cancelled'] as const)('leaves out one that is %s', (status) => {
    expect(reachedJob([job(status)], fixAt(0))).toBeUndefined();
  });

  it("leaves out next week's, unless the technician has set off for it", () => {
    expect(reachedJob([job('assigned', NEXT_WEEK)], fixAt(0))).toBeUndefined();
    expect(reachedJob([job('en_route', NEXT_WEEK)], fixAt(0))).toBeDefined();
  });

  it('picks the one due first', () => {
    const first = job('assigned', 30);
    expect(reachedJob([job('assigned', 90), first], fixAt(0))).toBe(first);
  });
});
