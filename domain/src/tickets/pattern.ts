/** A pattern is its dots in the order drawn, numbered like a phone's keypad: `1478963`. */
const MIN_DOTS = 4;

/** Zero-based. */
export function placeOfDot(dot: number): { row: number; column: number } {
  return { row: Math.floor((dot - 1) / 3), column: (dot - 1) % 3 };
}

function dotBetween(from: number, to: number): number | null {
  const [start, end] = [placeOfDot(from), placeOfDot(to)];
  const isOnGrid = (start.row + end.row) % 2 === 0 && (start.column + end.column) % 2 === 0;
  return isOnGrid ? (from + to) / 2 : null;
}

/** The pattern once the finger reaches a dot. As on Android, crossing an unvisited dot adds it. */
export function extendPattern(pattern: string, dot: number): string {
  if (pattern.includes(String(dot))) return pattern;
  const crossed = pattern ? dotBetween(Number(pattern.slice(-1)), dot) : null;
  const isNew = crossed !== null && !pattern.includes(String(crossed));
  return `${pattern}${isNew ? crossed : ''}${dot}`;
}

export function patternProblem(pattern: string): string | null {
  if (!/^[1-9]*$/.test(pattern)) return 'Write a pattern with the digits 1 to 9';
  if (new Set(pattern).size < pattern.length) return 'Use each dot only once';
  return pattern.length < MIN_DOTS ? `Use at least ${MIN_DOTS} dots` : null;
}
