import { expect, test } from 'vitest';
import { parsePoint, pointText } from '../pointText';

const read = (text: string) => {
  const point = parsePoint(text);
  return point && pointText(point);
};

test.each([
  '41.01, 28.98',
  '41.01,28.98',
  ' 41.01  28.98\n',
  '(41.0100000, 28.9800000)',
  '41,01 28,98',
  '41,01; 28,98',
  '41,01, 28,98',
  '41,01,28,98',
  '\u202a41.01°\u00a0N, 28.98° E\u202c',
  '28.98E 41.01n',
  `41°00'36.0"N 28°58'48.0"E`,
  '41° 0′ 36″ N, 28° 58′ 48″ E',
  'geo:41.01,28.98',
])('%j is 41.01, 28.98', (text) => expect(read(text)).toBe('41.01, 28.98'));

test.each(['-33.86, -70.5', '−33,86 −70,5', '33.86 S 70.5 W'])('%j is south and west', (text) =>
  expect(read(text)).toBe('-33.86, -70.5'),
);

test.each(['', '41.01', '41,01', '41,1,28', '95, 10', '10, 181', '41N 28N', '1 Mill Lane'])(
  '%j is no point',
  (text) => expect(read(text)).toBeNull(),
);

test('a tiny longitude is written with no exponent', () => {
  expect(pointText({ lat: 51.5, lng: -1e-7 })).toBe('51.5, 0');
  expect(pointText({ lat: 51.5, lng: 1e-6 })).toBe('51.5, 0.000001');
});
