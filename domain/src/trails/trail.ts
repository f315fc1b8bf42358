import { toIso } from '../common/time';
import { distanceM } from '../geo/distance';
import type { Fix } from '../pings/fix';
import { isCoarse, isReachable } from '../pings/grading';
import { withCorners } from './corners';
import { plausibleFixes } from './plausible';
import type { Segment, Stop, Trail } from './schemas';
import { isStop } from './stays';
import { thinned } from './thinning';
import { GAP_MS } from './thresholds';
import { findVisits, type Visit } from './visits';

/** Turns the pings of one shift, in any order, into drives, gaps and stops. */
export function traceTrail(fixes: readonly Fix[]): Omit<Trail, 'shift'> {
  const visits = findVisits(plausibleFixes(thinned(fixes)));
  // In its first minutes a parked phone has made no stop yet, and no drive either.
  const hasLeft = visits.length > 1;
  const segments = hasLeft ? journeysBetweenStops(visits).flatMap(splitAtGaps) : [];
  return {
    distanceM: segments.reduce((total, segment) => total + segment.distanceM, 0),
    segments,
    stops: visits.filter(isStop).map(toStop),
  };
}

/** A point of the line. `unseen` marks a stop that was left while the phone was silent. */
interface Waypoint extends Fix {
  unseen?: boolean;
}

/** Each journey runs from the centre of one stop to the centre of the next. */
function journeysBetweenStops(visits: readonly Visit[]): Waypoint[][] {
  let journey: Waypoint[] = [];
  const journeys = [journey];
  for (const [index, visit] of visits.entries()) {
    if (!isStop(visit)) {
      for (const fix of visit.fixes) journey.push(fix);
      continue;
    }
    const [first, last, next] = [visit.fixes[0], visit.fixes.at(-1), visits[index + 1]];
    const centre = { lat: visit.lat, lng: visit.lng, accuracyM: null };
    const unseen = next && last && next.from - last.at > GAP_MS;

    // The first and last fixes of a stop are often on the way in and out.
    if (index > 0 && first && !isCoarse(first)) journey.push({ ...first, at: visit.from });
    journey.push({ ...centre, at: visit.from });
    journey = [{ ...centre, at: visit.to, unseen }];
    if (next && !unseen && last && !isCoarse(last)) journey.push({ ...last, at: visit.to });
    journeys.push(journey);
  }
  return journeys;
}

function splitAtGaps(journey: readonly Waypoint[]): Segment[] {
  const segments: Segment[] = [];
  let drive: Fix[] = [];
  const endDrive = (): void => {
    if (drive.length > 1) segments.push(toSegment('drive', withCorners(drive)));
    drive = [];
  };

  journey.forEach((to, index) => {
    const from = journey[index - 1];
    const isLeap = from !== undefined && to.at > from.at && !isReachable(from, to);
    if (from && (from.unseen || isLeap || to.at - from.at > GAP_MS)) {
      endDrive();
      const gap = toSegment('gap', [from, to]);
      // Nobody travelled a leap that no van could make.
      segments.push(isLeap ? { ...gap, distanceM: 0 } : gap);
    }
    drive.push(to);
  });
  endDrive();
  return segments;
}

function toSegment(kind: Segment['kind'], line: readonly Fix[]): Segment {
  const points = line.map(({ lat, lng, at }) => ({ lat, lng, at: toIso(at) }));
  const lengthM = line.reduce((sum, fix, index) => sum + distanceM(line[index - 1] ?? fix, fix), 0);
  const [from, to] = [points[0]?.at ?? '', points.at(-1)?.at ?? ''];
  return { kind, from, to, distanceM: Math.round(lengthM), points };
}

function toStop({ lat, lng, from, to }: Visit): Stop {
  return { lat, lng, from: toIso(from), to: toIso(to), job: null };
}
