import { describe, expect, it } from 'vitest';
import { distanceTo, whoToSend, workloadsByStaffId } from '../dispatch';
import { job, row, waitingRow } from './rows';

const place = { lat: 41.01, lng: 28.98 };

describe('whoToSend', () => {
  it('lists those on shift, nearest first, then those with no fix', () => {
    const team = [
      waitingRow('no fix'),
      row('far', { lat: 41.2 }),
      row('at home', { shift: null }),
      row('near', { lat: 41.02 }),
    ];
    expect(whoToSend(team, place).map(({ staffId }) => staffId)).toEqual(['near', 'far', 'no fix']);
  });

  it("measures from today's fix only", () => {
    expect(distanceTo(row('a', { lat: 41.02 }), place)).toBeCloseTo(1112, 0);
    expect(distanceTo(waitingRow('a'), place)).toBeNull();
  });
});

describe('workloadsByStaffId', () => {
  it('finds the current job and the soonest other one', () => {
    const { ana, ben, cem } = workloadsByStaffId([
      job('later', 'ana', 'assigned', 90),
      job('here', 'ana', 'on_site', 60),
      job('left behind', 'ana', 'en_route', 30),
      job('finished', 'ana', 'done', 0),
      job('first', 'ben'),
      job('dropped', 'cem', 'cancelled'),
    ]);
    expect([ana.current.id, ana.next.id, ana.open.length]).toEqual(['here', 'left behind', 3]);
    expect([ben.current, ben.next.id]).toEqual([null, 'first']);
    expect(cem).toBeUndefined();
  });
});
