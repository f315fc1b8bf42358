import type { Point } from './distance';

/** A tenth of a metre. */
const DECIMALS = 6;

/** Always with a decimal point and never an exponent, whatever the locale. */
export function degreesText(degrees: number): string {
  return String(Number(degrees.toFixed(DECIMALS)));
}

/** "41.01, 28.98": latitude first, as every maps app copies it. */
export function pointText({ lat, lng }: Point): string {
  return `${degreesText(lat)}, ${degreesText(lng)}`;
}

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})'(?: ?(${NUMBER})")?)?)? ?([NSEW]?)`;
const PAIR = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*GEO:|[()[\]\p{Cf}]/gu, '')
    .replace(/[−\p{Pd}]/gu, '-')
    .replace(/′′|''|[“”]/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function readAngle([sign, ...rest]: (string | undefined)[]): { value: number; side: string } {
  const [degrees = 0, minutes = 0, seconds = 0] = rest
    .slice(0, 3)
    .map((digits = '0') => Number(digits.replace(',', '.')));
  const side = rest[3] ?? '';
  const size = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  return { value: sign === '-' || side === 'S' || side === 'W' ? -size : size, side };
}

/**
 * Reads "41.01, 28.98", "41,01 28,98" or 41°00'36"N 28°58'48"E. Null for anything else, and where
 * bare commas could be decimal marks as well as the separator.
 */
export function parsePoint(text: string): Point | null {
  const tidied = tidy(text);
  const parts = PAIR.exec(tidied);
  if (!parts || /^[-+]?\d+,\d+(,\d+)?$/.test(tidied)) return null;

  const [first, second] = [readAngle(parts.slice(1, 6)), readAngle(parts.slice(6))];
  const [lat, lng] = /[EW]/.test(first.side) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.side) || /[NS]/.test(lng.side)) return null;
  const isOnEarth = Math.abs(lat.value) <= 90 && Math.abs(lng.value) <= 180;
  return isOnEarth ? { lat: lat.value, lng: lng.value } : null;
}
