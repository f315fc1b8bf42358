import { dayNumber } from '../common/calendar';

export function deviceName({ brand, model }: { brand: string; model: string }): string {
  return `${brand} ${model}`;
}

/** Calendar days in the shop's zone since intake. A closed ticket stops ageing. */
export function ticketAgeInDays(
  { createdAt, closedAt }: { createdAt: string; closedAt: string | null },
  now: number,
  timeZone: string,
): number {
  const dayOf = (time: number): number => dayNumber(time, timeZone);
  return Math.max(0, dayOf(closedAt ? Date.parse(closedAt) : now) - dayOf(Date.parse(createdAt)));
}
