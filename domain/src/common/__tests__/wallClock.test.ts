import { expect, test } from 'vitest';
import { fromWallClock, toWallClock } from '../wallClock';

test.each([
  ['Europe/Berlin', '2027-03-28T01:59', '2027-03-28T00:59Z'],
  ['Europe/Berlin', '2027-03-28T03:00', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T02:30', '2027-10-31T00:30Z'],
  ['Asia/Kathmandu', '2027-01-01T00:00', '2026-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2027-01-01T09:00', '2026-12-31T19:00Z'],
])('in %s, %s is %s', (zone, wallClock, utc) => {
  expect(fromWallClock(wallClock, zone)).toBe(Date.parse(utc));
  expect(toWallClock(Date.parse(utc), zone)).toBe(wallClock);
});

test.each(['2027-03-28T02:30', '', '0002-01-01T09:00'])('clocks in Berlin never show %j', (text) =>
  expect(fromWallClock(text, 'Europe/Berlin')).toBeNull(),
);
