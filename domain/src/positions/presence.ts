import { MINUTE } from '../common/time';
import type { Position } from '../pings/schemas';
import type { Technician } from './schemas';

/** Those that need attention come first. */
export const PRESENCES = ['grey', 'quiet', 'waiting', 'moving', 'stopped', 'off_shift'] as const;
export type Presence = (typeof PRESENCES)[number];

/** Five pings in a row have failed to come. */
const QUIET_AFTER_MS = 10 * MINUTE;
const GREY_AFTER_MS = 30 * MINUTE;

/** A battery this low, and not charging, is the likely reason for a silence. */
export const LOW_BATTERY_PERCENT = 10;

/** A ping may lie a little ahead of the server's clock, and is then simply new. */
export function ageMs(time: string, now: number): number {
  return Math.max(0, now - Date.parse(time));
}

export function isGrey(position: Position, now: number): boolean {
  return ageMs(position.at, now) > GREY_AFTER_MS;
}

/** The position, if it is from the open shift: an earlier one says nothing about today. */
export function shiftPosition({ shift, position }: Technician): Position | null {
  const counts = shift && position && Date.parse(position.at) >= Date.parse(shift.startedAt);
  return counts ? position : null;
}

export function presenceOf(technician: Technician, now: number): Presence {
  if (!technician.shift) return 'off_shift';
  const position = shiftPosition(technician);
  if (!position) return 'waiting';
  if (isGrey(position, now)) return 'grey';
  if (ageMs(position.at, now) >= QUIET_AFTER_MS) return 'quiet';
  return technician.stillSince ? 'stopped' : 'moving';
}

type Silence =
  | { reason: 'location_off' | 'power_saving' }
  | { reason: 'battery'; percent: number }
  | { reason: 'no_signal'; since: string };

/** The likely reason why an open shift sends no pings, or null while nothing is amiss. */
export function silenceOf(technician: Technician, now: number): Silence | null {
  const { shift, health } = technician;
  if (!shift) return null;
  // This one needs no waiting: no fix can follow it.
  if (health?.locationEnabled === false) return { reason: 'location_off' };

  const since = shiftPosition(technician)?.at ?? shift.startedAt;
  if (ageMs(since, now) < QUIET_AFTER_MS) return null;

  const percent = health?.batteryPercent;
  if (percent !== undefined && percent <= LOW_BATTERY_PERCENT && !health?.charging) {
    return { reason: 'battery', percent: Math.round(percent) };
  }
  return health?.powerSaving ? { reason: 'power_saving' } : { reason: 'no_signal', since };
}
