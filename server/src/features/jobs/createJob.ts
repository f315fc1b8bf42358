import { toIso } from '@service-tracking/domain/common/time';
import type { CreateJobRequest, Job } from '@service-tracking/domain/jobs/schemas';
import { Failure, ID_TAKEN, type Outcome } from '../../common/failure';
import { inTransaction } from '../../persistence/database';
import { jobs } from '../../persistence/schema';
import type { Caller } from '../accounts/caller';
import { announce } from '../live/changes';
import type { Services } from '../services';
import { refuseAssignee, refusePoint } from './checkJob';
import { readJob } from './readJobs';

export function createJob(
  { db, clock }: Services,
  caller: Caller,
  request: CreateJobRequest,
): Outcome<Job> {
  const { shopId } = caller;
  return inTransaction(db, async (tx) => {
    const known = await readJob(tx, caller, request.id);
    if (!(known instanceof Failure)) return known;

    const refusal = refusePoint(request) ?? (await refuseAssignee(tx, shopId, request.assigneeId));
    if (refusal) return refusal;

    await tx
      .insert(jobs)
      .values({
        ...request,
        shopId,
        scheduledAt: Date.parse(request.scheduledAt),
        status: 'assigned',
        movedAt: { assigned: toIso(clock.now()) },
      })
      .onConflictDoNothing();
    await announce(tx, [{ kind: 'job', shopId, id: request.id }]);
    const job = await readJob(tx, caller, request.id);
    return job instanceof Failure ? ID_TAKEN : job;
  });
}
