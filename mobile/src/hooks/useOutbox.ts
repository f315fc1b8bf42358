import type { Job, JobStatus } from '@service-tracking/domain/jobs/schemas';
import { canMoveJob } from '@service-tracking/domain/jobs/status';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedWork } from '../api/outbox/changes';
import { dismiss, enqueue, isWaiting, useOutboxStore } from '../api/outbox/outbox';
import type { OutboxItem } from '../api/outbox/outboxDisk';
import { useIdentity } from './useIdentity';

/** Waiting and refused changes together: what signing out would leave behind. */
export function useUnsyncedCount(): number {
  return useOutboxStore(({ items }) => items.length);
}

export function useRefusedItems(): OutboxItem[] {
  return useOutboxStore(useShallow(({ items }) => items.filter((item) => !isWaiting(item))));
}

export function useDismissItem(): UseMutationResult<void, Error, string> {
  const staffId = useIdentity().staff.id;
  return useMutation({ mutationFn: (key) => dismiss(staffId, key) });
}

/** Succeeds once the move is saved on the phone. */
export function useMoveJob(): UseMutationResult<void, Error, { job: Job; status: JobStatus }> {
  const staffId = useIdentity().staff.id;
  return useMutation({
    mutationFn: ({ job, status }) =>
      enqueue(staffId, { kind: 'jobMove', jobId: job.id, jobTitle: job.title, status }),
  });
}

export type ShownJob = Job & { pending?: boolean };

function withWaitingMoves(job: Job, items: OutboxItem[]): ShownJob {
  return items
    .filter(isWaiting)
    .reduce<ShownJob>(
      (shown, { change }) =>
        change.kind === 'jobMove' &&
        change.jobId === job.id &&
        canMoveJob(shown.status, change.status)
          ? { ...shown, status: change.status, pending: true }
          : shown,
      job,
    );
}

/** The job as it will be once its waiting moves have been sent. */
export function useShownJob(job: Job): ShownJob {
  return useOutboxStore(useShallow(({ items }) => withWaitingMoves(job, items)));
}

export function useShownJobs(jobs: readonly Job[]): ShownJob[] {
  const items = useOutboxStore((outbox) => outbox.items);
  return jobs.map((job) => withWaitingMoves(job, items));
}

/** The returned function resolves once the entry is saved on the phone. */
export function useQueueWork(ticket: {
  id: string;
  trackingNo: string;
}): (entry: QueuedWork) => Promise<void> {
  const staffId = useIdentity().staff.id;
  const { id: ticketId, trackingNo } = ticket;
  return (entry) => enqueue(staffId, { kind: 'work', ticketId, trackingNo, entry });
}

/** A ticket's entries that wait to be sent, less those that the server already has. */
export function usePendingWork(ticket: {
  id: string;
  workEntries: readonly { id: string }[];
}): QueuedWork[] {
  return useOutboxStore(
    useShallow(({ items }) =>
      items
        .filter(isWaiting)
        .flatMap(({ change }) =>
          change.kind === 'work' && change.ticketId === ticket.id ? [change.entry] : [],
        )
        .filter((entry) => !ticket.workEntries.some(({ id }) => id === entry.id)),
    ),
  );
}
