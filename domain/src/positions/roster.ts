import { fold } from '../common/fold';
import { presenceOf, silenceOf, type Presence } from './presence';
import type { Technician } from './schemas';

export const STANDINGS = ['attention', 'moving', 'stopped', 'waiting', 'off_shift'] as const;
export type Standing = (typeof STANDINGS)[number];

/** The one heading that a technician is counted under. Every silence needs attention. */
export function standingOf(technician: Technician, now: number): Standing {
  const presence = presenceOf(technician, now);
  if (presence === 'grey' || presence === 'quiet') return 'attention';
  return silenceOf(technician, now) ? 'attention' : presence;
}

// Moving and stopped share a rank, so that a row stays put when its van pulls up.
const RANKS: Record<Presence, number> = {
  grey: 0,
  quiet: 1,
  waiting: 3,
  moving: 4,
  stopped: 4,
  off_shift: 5,
};
const OTHER_ATTENTION_RANK = 2;

function rankOf(technician: Technician, now: number): number {
  const rank = RANKS[presenceOf(technician, now)];
  return silenceOf(technician, now) ? Math.min(rank, OTHER_ATTENTION_RANK) : rank;
}

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Those who need attention, then the rest on shift, then those off shift; by name within each. */
export function inRosterOrder(technicians: readonly Technician[], now: number): Technician[] {
  return technicians
    .map((row) => ({ row, rank: rankOf(row, now), name: fold(row.displayName) }))
    .sort(
      (a, b) => a.rank - b.rank || compare(a.name, b.name) || compare(a.row.staffId, b.row.staffId),
    )
    .map(({ row }) => row);
}
