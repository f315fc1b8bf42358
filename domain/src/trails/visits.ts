import { pointBetween } from '../geo/between';
import { distanceM } from '../geo/distance';
import type { Fix } from '../pings/fix';
import { DRIFT_M, isCoarse } from '../pings/grading';
import { PING_INTERVAL_MS } from '../pings/sampling';
import { isStop, withFullTimes, type Stay } from './stays';
import { BEST_ACCURACY_M, SITE_M } from './thresholds';

/** Fixes in a row that show one place, with their centre: a second's passing or a day's parking. */
export interface Visit extends Stay {
  fixes: Fix[];
  /** How firmly the fixes pin the centre down. */
  weight: number;
}

/** The places of a day in order, without those that only the phone's errors put there. */
export function findVisits(fixes: readonly Fix[]): Visit[] {
  const places = withFullTimes(withoutHops(groupByPlace(fixes)));
  return withoutStrayEnds(withoutWandering(places));
}

function groupByPlace(fixes: readonly Fix[]): Visit[] {
  const visits: Visit[] = [];
  for (const fix of fixes) {
    const { lat, lng, at, accuracyM } = fix;
    const weight = 1 / Math.max(accuracyM ?? 0, BEST_ACCURACY_M) ** 2;
    const visit = { lat, lng, from: at, to: at, fixes: [fix], weight };
    const current = visits.at(-1);
    if (current && belongsTo(current, fix)) {
      absorb(current, visit);
    } else {
      visits.push(visit);
    }
  }
  return visits;
}

function accuracyOf({ weight }: Visit): number {
  return 1 / Math.sqrt(weight);
}

function belongsTo(visit: Visit, fix: Fix): boolean {
  const [fixM, centreM] = [fix.accuracyM ?? 0, accuracyOf(visit)];
  // A ping sent for time alone comes from a phone that saw no movement, so circles need only touch.
  const isByTime = fix.at - visit.to >= PING_INTERVAL_MS;
  const reachM = isByTime ? fixM + centreM : Math.max(fixM, centreM);
  return distanceM(visit, fix) <= Math.max(DRIFT_M, reachM);
}

function absorb(visit: Visit, later: Visit): void {
  visit.weight += later.weight;
  Object.assign(visit, pointBetween(visit, later, later.weight / visit.weight));
  visit.to = later.to;
  for (const fix of later.fixes) visit.fixes.push(fix);
}

const isOnlyCoarse = (visit: Visit): boolean => visit.fixes.every(isCoarse);

function withoutHops(visits: readonly Visit[]): Visit[] {
  const kept: Visit[] = [];
  for (const next of visits) {
    while (isHop(kept.at(-2), kept.at(-1), next)) kept.pop();
    kept.push(next);
  }
  return kept;
}

/** Whether the position only leapt to a tower or a misplaced Wi-Fi, between `before` and `after`. */
function isHop(before: Visit | undefined, visit: Visit | undefined, after: Visit): boolean {
  if (!before || !visit) return false;
  const directM = distanceM(before, after);
  const legsM = [distanceM(before, visit), distanceM(visit, after)];
  const isBrief = !isStop(visit);
  const isVague = isOnlyCoarse(visit);
  // Between two towers, it is the precise fix that is true.
  if (!isVague && isOnlyCoarse(before) && isOnlyCoarse(after)) return false;

  // A real trip out and back would have left pings along the way.
  if (directM <= SITE_M && Math.min(...legsM) > SITE_M) return isBrief || isVague;
  // A coarse fix may fill in the way, but is no proof of having doubled back.
  return isBrief && isVague && Math.max(...legsM) > directM;
}

/** The stop that a phone may come back to, and its place among the visits. */
interface Base {
  stop: Visit;
  index: number;
}

/** Coming back to a stop without having left its site, or stopped elsewhere, continues the stop. */
function withoutWandering(visits: readonly Visit[]): Visit[] {
  const kept: Visit[] = [];
  let base: Base | null = null;

  for (const visit of visits) {
    base ??= unnoticedStop(kept, visit);
    if (base && distanceM(base.stop, visit) <= DRIFT_M) {
      absorb(base.stop, visit);
      kept.length = base.index + 1;
      continue;
    }
    if (isStop(visit)) base = { stop: visit, index: kept.length };
    else if (base && distanceM(base.stop, visit) > SITE_M) base = null;
    kept.push(visit);
  }
  return kept;
}

/** A position that keeps flitting about one site rests nowhere for long, but the phone is parked. */
function unnoticedStop(earlier: readonly Visit[], visit: Visit): Base | null {
  if (isStop(visit)) return null;
  const arrival = earlier.findLastIndex((other) => distanceM(other, visit) > SITE_M) + 1;
  const [stop, again] = earlier
    .slice(arrival)
    .filter((other) => distanceM(other, visit) <= DRIFT_M);
  // Coming back just once is a turn round the block.
  if (!stop || !again || !isStop({ ...stop, to: visit.to })) return null;
  return { stop, index: earlier.lastIndexOf(stop) };
}

/** No fix comes before a day's first or after its last, to show that it was only a stray. */
function withoutStrayEnds(visits: readonly Visit[]): Visit[] {
  const kept = [...visits];
  const [last, lastStop] = [kept.at(-1), kept.at(-2)];
  if (last && lastStop && isStray(last, lastStop)) kept.splice(-2, 2, { ...lastStop, to: last.to });
  const [first, firstStop] = kept;
  if (first && firstStop && isStray(first, firstStop)) {
    kept.splice(0, 2, { ...firstStop, from: first.from });
  }
  return kept;
}

/** One fix in three lies outside its circle, but hardly any twice as far off. */
function isStray(visit: Visit, stop: Visit): boolean {
  const reachM = Math.max(DRIFT_M, 2 * accuracyOf(visit));
  return !isStop(visit) && isStop(stop) && distanceM(visit, stop) <= reachM;
}
