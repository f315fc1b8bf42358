import { calendarDay } from '../common/calendar';
import { DAY } from '../common/time';

export function deviceName({ brand, model }: { brand: string; model: string }): string {
  return `${brand} ${model}`;
}

/** Calendar days in the shop's zone since intake. A closed ticket stops ageing. */
export function ticketAgeInDays(
  { createdAt, closedAt }: { createdAt: string; closedAt: string | null },
  now: number,
  timeZone: string,
): number {
  const dayOf = (time: number): number => Date.parse(calendarDay(time, timeZone)) / DAY;
  return Math.max(0, dayOf(closedAt ? Date.parse(closedAt) : now) - dayOf(Date.parse(createdAt)));
}
