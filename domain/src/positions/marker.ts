import { MINUTE } from '../common/time';
import { distanceM } from '../geo/distance';
import type { Fix } from '../pings/fix';
import { couldBeSamePlace, inTimeOrder, isCoarse, isReachable } from '../pings/grading';

/** Longer than a red light. */
const STILL_AFTER_MS = 2 * MINUTE;

/** How long a precise marker outranks a run of coarse fixes: it gives way before it reads as quiet. */
const PRECISE_HOLD_MS = 8 * MINUTE;

/** How long it outranks a single coarse fix: it gives way well before it turns grey. */
const LONE_COARSE_HOLD_MS = 15 * MINUTE;

/**
 * A shorter jump is followed however sudden it looks. A browser, or a phone out of a tunnel, stamps
 * an old position as new and then catches up at once.
 */
const CATCH_UP_M = 1500;

/** What is remembered of a shift between uploads. Plain JSON of a fixed size. */
export interface MarkerState {
  /** The marker: the newest trusted fix. */
  fix: Fix;
  /** When the phone came to rest here; null while it moves. */
  stillSince: number | null;
  /** The first trusted fix at the marker's place. */
  arrival: Fix;
  /** An earlier fix that bears the marker out; null while the marker stands alone. */
  witness: Fix | null;
  /** The last fix that was passed over. It is believed after all if the next one agrees with it. */
  doubted: Fix | null;
}

/** Takes in the fixes of one upload, in any order and of any age. */
export function advanceMarker(
  previous: MarkerState | null,
  arrived: readonly Fix[],
): MarkerState | null {
  if (!previous) return replay(null, arrived);

  const newestKnownAt = Math.max(previous.fix.at, previous.doubted?.at ?? -Infinity);
  if (arrived.every((fix) => fix.at > newestKnownAt)) return replay(previous, arrived);
  return reconsider(previous, arrived);
}

/** Late fixes are put in their place among the remembered ones, and all are weighed again. */
function reconsider(previous: MarkerState, arrived: readonly Fix[]): MarkerState | null {
  const remembered = [previous.arrival, previous.witness, previous.fix, previous.doubted];
  const next = replay(null, [...remembered.filter((fix) => fix !== null), ...arrived]);
  if (!next || next.fix.at >= previous.fix.at) return next;

  // The marker goes back in time only when it stood alone and the older fixes are better evidence.
  if (previous.witness) return previous;
  const outweighed = next.witness !== null || isVaguer(previous.fix, next.fix);
  return outweighed ? next : { ...previous, doubted: next.fix };
}

function replay(start: MarkerState | null, fixes: readonly Fix[]): MarkerState | null {
  let state = start;
  for (const { lat, lng, accuracyM, at } of inTimeOrder(fixes)) {
    const fix = { lat, lng, accuracyM, at };
    state = state ? weigh(state, fix) : standAlone(fix);
  }
  return state;
}

function weigh(state: MarkerState, fix: Fix): MarkerState {
  const { fix: marker, doubted } = state;

  if (isVaguer(fix, marker) && couldBeSamePlace(marker, fix)) {
    const holdMs = doubted ? PRECISE_HOLD_MS : LONE_COARSE_HOLD_MS;
    if (fix.at - marker.at < holdMs) return { ...state, doubted: fix };
  }
  if (canFollow(marker, fix)) return moveTo(state, fix);
  if (doubted && canFollow(doubted, fix)) return moveTo(standAlone(doubted), fix);
  return { ...state, doubted: fix };
}

function canFollow(earlier: Fix, fix: Fix): boolean {
  return distanceM(earlier, fix) <= CATCH_UP_M || isReachable(earlier, fix);
}

function standAlone(fix: Fix): MarkerState {
  return { fix, stillSince: null, arrival: fix, witness: null, doubted: null };
}

function moveTo(state: MarkerState, fix: Fix): MarkerState {
  // A coarse fix can prolong a rest, but its circle is too wide to show that one has begun.
  const canTell = state.stillSince !== null || !(isCoarse(fix) || isCoarse(state.arrival));
  const arrival = canTell && couldBeSamePlace(state.arrival, fix) ? state.arrival : fix;
  const stillSince = fix.at - arrival.at >= STILL_AFTER_MS ? arrival.at : null;
  return { fix, stillSince, arrival, witness: state.fix, doubted: null };
}

/** Among coarse fixes, it takes a circle twice as wide to count as worse. */
function isVaguer(fix: Fix, other: Fix): boolean {
  if (!isCoarse(other)) return isCoarse(fix);
  return (fix.accuracyM ?? 0) > 2 * (other.accuracyM ?? 0);
}
