import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, SECOND } from '../../common/time';
import { distanceM } from '../../geo/distance';
import type { Fix } from '../fix';
import { PING_INTERVAL_MS, shouldKeepFix } from '../sampling';
import { fixAt, START } from './fixAt';

const SEEDED = { seed: 20270106 };

const fix = (northM: number, ms: number, accuracyM?: number | null) =>
  fixAt(ms / MINUTE, northM, accuracyM);

function sample(fixes: Fix[]) {
  const kept: Fix[] = [];
  for (const next of fixes) if (shouldKeepFix(kept.at(-1) ?? null, next)) kept.push(next);
  return kept;
}

test('the first fix of a shift is kept, however coarse', () => {
  expect(shouldKeepFix(null, fix(0, 0, 2500))).toBe(true);
});

test.each([
  ['just under 2 minutes', fix(0, 2 * MINUTE - 1), false],
  ['2 minutes', fix(0, 2 * MINUTE), true],
  ['99 m', fix(99, SECOND), false],
  ['101 m', fix(101, SECOND), true],
  ['101 m with unknown accuracy', fix(101, SECOND, null), true],
  ['150 m in 20 s', fix(150, 20 * SECOND), true],
  ['a hop to a tower 900 m away', fix(900, SECOND, 1500), false],
  ['a coarse fix beyond its own circle', fix(2000, MINUTE, 1500), true],
  ['the same instant', fix(500, 0), false],
  ['an older fix', fix(500, -3 * MINUTE), false],
])('after a precise fix: %s', (_name, next, kept) => {
  expect(shouldKeepFix(fix(0, 0), next)).toBe(kept);
});

test('coming back from a tower hop is not movement either', () => {
  expect(shouldKeepFix(fix(900, 0, 1500), fix(0, SECOND))).toBe(false);
});

test('a parked phone whose fixes lie within their accuracy sends only by time', () => {
  const error = fc.record({
    accuracyM: fc.integer({ min: 3, max: 3000 }),
    share: fc.double({ min: -0.99, max: 0.99, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(error, { minLength: 1, maxLength: 100, size: 'max' }), (errors) => {
      const fixes = errors.map(({ accuracyM, share }, index) =>
        fix(accuracyM * share, index * 15 * SECOND, accuracyM),
      );
      expect(sample(fixes)).toEqual(
        fixes.filter(({ at }) => (at - START) % PING_INTERVAL_MS === 0),
      );
    }),
    SEEDED,
  );
});

test('on any journey with precise fixes, the newest ping is under 2 minutes and 100 m behind', () => {
  const step = fc.record({
    ms: fc.integer({ min: 1, max: MINUTE }),
    metres: fc.integer({ min: -300, max: 300 }),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 100, size: 'max' }), (steps) => {
      let [northM, at] = [0, 0];
      const fixes = steps.map(({ ms, metres }) => fix((northM += metres), (at += ms)));
      const kept = sample(fixes);
      for (const current of fixes) {
        const newest = kept.findLast((ping) => ping.at <= current.at)!;
        expect(current.at - newest.at).toBeLessThan(2 * MINUTE);
        expect(distanceM(newest, current)).toBeLessThan(100);
      }
    }),
    SEEDED,
  );
});
