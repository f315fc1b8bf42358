import { DAY, HOUR, MINUTE } from './time';

const dayFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** The date on a wall calendar in that zone, or else the device's, as `2027-03-28`. */
export function calendarDay(time: number, timeZone: string | undefined): string {
  let format = dayFormats.get(timeZone);
  if (!format) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    format = new Intl.DateTimeFormat('en-US', { timeZone, ...digits });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Counts calendar days, since a day on which the clocks change is not 24 hours long. */
export function dayNumber(time: number, timeZone: string | undefined): number {
  return Date.parse(calendarDay(time, timeZone)) / DAY;
}

/** Every zone's midnight falls on a quarter of an hour. */
const STEP_MS = 15 * MINUTE;
const LONGEST_DAY_STEPS = (26 * HOUR) / STEP_MS;

/** When the zone's day around `time` begins and ends. It may last 23 or 25 hours. */
export function dayAround(time: number, timeZone: string): { from: number; until: number } {
  const day = calendarDay(time, timeZone);
  const step = Math.floor(time / STEP_MS);

  const firstStepWhere = (isReached: (day: string) => boolean): number => {
    let [low, high] = [step - LONGEST_DAY_STEPS, step + LONGEST_DAY_STEPS];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (isReached(calendarDay(middle * STEP_MS, timeZone))) high = middle;
      else low = middle + 1;
    }
    return low;
  };

  return {
    from: firstStepWhere((other) => other >= day) * STEP_MS,
    until: firstStepWhere((other) => other > day) * STEP_MS,
  };
}
