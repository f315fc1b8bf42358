/** Rules count time in milliseconds since 1970; the API spells it in ISO 8601. */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toIso(time: number | Date): string {
  return new Date(time).toISOString();
}
