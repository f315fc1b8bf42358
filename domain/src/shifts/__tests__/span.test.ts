import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, SECOND } from '../../common/time';
import { clockCorrectionMs } from '../clock';
import { endShiftAt, settleShift, type ShiftSpan } from '../span';

const open: ShiftSpan = { startedAt: 0, endedAt: null, endReason: null };

test('a shift ends at the earliest of its endings, between its start and 14 hours on', () => {
  const endings = fc.array(fc.integer({ min: -HOUR, max: 20 * HOUR }), { minLength: 1 });
  fc.assert(
    fc.property(endings, (times) => {
      const { endedAt } = times.reduce((shift, time) => endShiftAt(shift, time, 'toggle'), open);
      expect(endedAt).toBe(Math.max(0, Math.min(...times, 14 * HOUR)));
    }),
    { seed: 14 },
  );
});

test('an open shift runs out at 14 hours exactly', () => {
  expect(settleShift(open, 14 * HOUR - 1)).toEqual(open);
  expect(settleShift(open, 14 * HOUR)).toEqual({
    ...open,
    endedAt: 14 * HOUR,
    endReason: 'time_limit',
  });
});

test.each([
  ['a clock within a minute is left alone', 60 * SECOND, undefined, 0],
  ['a slow clock is put forward', 61 * SECOND, undefined, 61 * SECOND],
  ['a fast clock is put back', -3 * HOUR, undefined, -3 * HOUR],
  ["jitter keeps the start's correction", HOUR + 2 * SECOND, HOUR, HOUR],
  ['jitter across the tolerance changes nothing', 61 * SECOND, 59 * SECOND, 0],
  ['a clock that was set right needs no correction', 200, HOUR, 0],
])('%s', (_, skewMs, skewAtStartMs, correctionMs) => {
  expect(clockCorrectionMs(skewMs, skewAtStartMs)).toBe(correctionMs);
});
