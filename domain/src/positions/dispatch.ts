import { distanceM, type Point } from '../geo/distance';
import type { Job } from '../jobs/schemas';
import { isJobOpen } from '../jobs/status';
import { shiftPosition } from './presence';
import type { Technician } from './schemas';

/** The straight line to a place. Null without a fix from the open shift. */
export function distanceTo(technician: Technician, place: Point): number | null {
  const position = shiftPosition(technician);
  return position && distanceM(position, place);
}

/** Everyone on shift, nearest first. Those with no fix yet come last. */
export function whoToSend(technicians: readonly Technician[], place: Point): Technician[] {
  return technicians
    .filter(({ shift }) => shift)
    .map((row) => ({ row, distance: distanceTo(row, place) ?? Number.MAX_VALUE }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ row }) => row);
}

export interface Workload {
  /** The job that they are at, or else the one that they are driving to. */
  current: Job | null;
  /** The soonest of their other open jobs. */
  next: Job | null;
  open: Job[];
}

export function workloadsByStaffId(jobs: readonly Job[]): Record<string, Workload> {
  const openJobs = new Map<string, Job[]>();
  const soonestFirst = jobs
    .filter(({ status }) => isJobOpen(status))
    .sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt));
  for (const job of soonestFirst) {
    const own = openJobs.get(job.assigneeId) ?? [];
    own.push(job);
    openJobs.set(job.assigneeId, own);
  }

  const workloads: Record<string, Workload> = {};
  for (const [staffId, open] of openJobs) {
    const current =
      open.find(({ status }) => status === 'on_site') ??
      open.find(({ status }) => status === 'en_route') ??
      null;
    workloads[staffId] = { current, next: open.find((job) => job !== current) ?? null, open };
  }
  return workloads;
}
