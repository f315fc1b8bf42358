import { distanceM, type Point } from '../geo/distance';
import type { Stop } from './schemas';
import { JOB_RADIUS_M } from './thresholds';

export interface JobSite extends Point {
  id: string;
  title: string;
  /** When the technician marked it "On site", or else when it was due. */
  expectedAt: number;
}

export function isAtJob(position: Point, job: Point): boolean {
  return distanceM(position, job) <= JOB_RADIUS_M;
}

/** Names each stop after a job there. Of several, it takes the one that fits the stop's time. */
export function withJobs(stops: readonly Stop[], jobs: readonly JobSite[]): Stop[] {
  return stops.map((stop) => {
    const [from, to] = [Date.parse(stop.from), Date.parse(stop.to)];
    const offMs = ({ expectedAt }: JobSite): number =>
      Math.max(0, from - expectedAt, expectedAt - to);
    const [job] = jobs
      .filter((site) => isAtJob(stop, site))
      .sort((a, b) => offMs(a) - offMs(b) || distanceM(stop, a) - distanceM(stop, b));
    return { ...stop, job: job ? { id: job.id, title: job.title } : null };
  });
}
