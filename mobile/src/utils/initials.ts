/** The first letters of a name's first and last words. */
export function initials(name: string): string {
  const letters = name.match(/(?<!\S)[\p{L}\p{N}]/gu) ?? [...name.trim()].slice(0, 1);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}
