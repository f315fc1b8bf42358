import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ageMs, presenceOf, silenceOf } from '../presence';
import { inRosterOrder, standingOf } from '../roster';
import { NOW, minutesAgo, row, waitingRow } from './rows';

const health = (report) => ({ health: { ...report, at: minutesAgo(20) } });

describe('presenceOf', () => {
  it.each([
    ['moving', row('a', { age: 9.99 })],
    ['stopped', row('a', { stillSince: minutesAgo(12) })],
    ['quiet', row('a', { age: 10, stillSince: minutesAgo(12) })],
    ['quiet', row('a', { age: 30 })],
    ['grey', row('a', { age: 30.001 })],
    ['waiting', row('a', { position: null })],
    ['waiting', waitingRow('a')],
    ['off_shift', row('a', { shift: null })],
  ])('tells %s', (presence, technician) => {
    expect(presenceOf(technician, NOW)).toBe(presence);
  });

  it('gives a ping from just ahead no negative age', () => {
    expect(ageMs(minutesAgo(-1), NOW)).toBe(0);
  });
});

describe('silenceOf', () => {
  const noSignal = { reason: 'no_signal', since: minutesAgo(20) };

  it.each([
    [
      { batteryPercent: 3, powerSaving: true },
      { reason: 'battery', percent: 3 },
    ],
    [{ batteryPercent: 0 }, { reason: 'battery', percent: 0 }],
    [{ batteryPercent: 3, locationEnabled: false }, { reason: 'location_off' }],
    [{ batteryPercent: 40, powerSaving: true }, { reason: 'power_saving' }],
    [{ batteryPercent: 3, charging: true }, noSignal],
    [{}, noSignal],
  ])('explains %o', (report, silence) => {
    expect(silenceOf(row('a', { age: 20, ...health(report) }), NOW)).toEqual(silence);
  });

  it('finds nothing amiss while pings arrive, or off shift', () => {
    expect(silenceOf(row('a', health({ batteryPercent: 3 })), NOW)).toBeNull();
    expect(silenceOf(row('a', { age: 99, shift: null }), NOW)).toBeNull();
  });

  it('tells at once that location is off', () => {
    expect(silenceOf(row('a', health({ locationEnabled: false })), NOW).reason).toBe(
      'location_off',
    );
  });

  it("counts a missing first fix from the shift's start, not from yesterday", () => {
    expect(silenceOf(waitingRow('a', 2), NOW)).toBeNull();
    expect(silenceOf(waitingRow('a', 20), NOW)).toEqual(noSignal);
  });
});

describe('the roster', () => {
  const team = [
    row('Zoe', { age: 45 }),
    row('Yan', { age: 12 }),
    waitingRow('Xia', 15),
    waitingRow('Wil', 1),
    row('adam', { stillSince: minutesAgo(5) }),
    row('Ángel'),
    row('Bea', { stillSince: minutesAgo(5) }),
    row('Abe', { shift: null }),
  ];

  it('puts those who need attention first, whatever order they come in', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(team, { minLength: team.length }), (shuffled) => {
        expect(inRosterOrder(shuffled, NOW)).toEqual(team);
      }),
      { seed: 6 },
    );
  });

  it('counts each under one heading', () => {
    expect(team.map((technician) => standingOf(technician, NOW))).toEqual([
      ...['attention', 'attention', 'attention'],
      ...['waiting', 'stopped', 'moving', 'stopped', 'off_shift'],
    ]);
  });
});
