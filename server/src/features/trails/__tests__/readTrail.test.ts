import { DAY, MINUTE, toIso } from '@service-tracking/domain/common/time';
import { fixAt, START } from '@service-tracking/domain/pings/__tests__/fixAt';
import { oneCall } from '@service-tracking/domain/trails/__tests__/days';
import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../../__tests__/support/testServer';

const server = await serverForFile();
const at = (minute: number) => toIso(fixAt(minute).at);
const { lat, lng } = fixAt(0, 6100);
const CUSTOMER = { lat, lng };

/** A new shop, whose technician has just ended a shift with one call in it. */
async function afterOneCall() {
  server.clock.set(at(50));
  const team = await server.createTeam();
  const { id } = await team.technician.startShift(at(0));
  const pings = oneCall.map((fix) => ({ ...fix, at: toIso(fix.at) }));
  await team.technician.sendPings(id, pings.toReversed());
  await team.technician.endShift(id);

  const path = `/shifts/${id}/trail`;
  const jobAtCall = async () => (await team.admin.ok('GET', path)).stops[1].job;
  return { ...team, path, jobAtCall };
}

describe('GET /shifts/:id/trail', () => {
  it('gives the admin and the technician the same day, from pings in any order', async () => {
    const { admin, technician, path } = await afterOneCall();
    const trail = await admin.ok('GET', path);

    expect(trail).toMatchObject({
      shift: { staffId: technician.id, startedAt: at(0), endedAt: at(50) },
      distanceM: 6000,
      segments: [{ kind: 'drive' }],
      stops: [
        { from: at(0), job: null },
        { to: at(50), job: null },
      ],
    });
    expect(await technician.ok('GET', path)).toEqual(trail);
  });

  it("does not show a technician a colleague's shift", async () => {
    const { admin, path } = await afterOneCall();
    const colleague = await admin.addStaff('technician');
    expect(await colleague.call('GET', path)).toMatchObject({ status: 404 });
  });

  it('is empty for a shift without pings', async () => {
    const { technician } = await server.createTeam();
    const { id } = await technician.startShift();
    const trail = await technician.ok('GET', `/shifts/${id}/trail`);
    expect(trail).toMatchObject({ distanceM: 0, segments: [], stops: [] });
  });

  it('never shows what is older than 30 days, even before it is deleted', async () => {
    const { admin, path } = await afterOneCall();
    server.clock.set(START + 15 * DAY);
    await admin.ok('GET', path);

    server.clock.set(START + 30 * DAY + 29 * MINUTE);
    const trail = await admin.ok('GET', path);
    expect(trail).toMatchObject({ segments: [], stops: [{ from: at(30), to: at(50) }] });

    server.clock.advance(30 * MINUTE);
    expect(await admin.call('GET', path)).toMatchObject({ status: 404 });
  });
});

describe('the job at a stop', () => {
  it.each([
    ['due that day', 30],
    ['overdue', -10 * 24 * 60],
  ])("is the technician's own that is %s, also once it is done", async (_, dueMinute) => {
    const { admin, technician, jobAtCall } = await afterOneCall();
    const { id, title } = await admin.createJob(technician, {
      ...CUSTOMER,
      scheduledAt: at(dueMinute),
    });
    expect(await jobAtCall()).toEqual({ id, title });

    await technician.ok('PATCH', `/jobs/${id}`, { status: 'done' });
    expect(await jobAtCall()).toEqual({ id, title });
  });

  it("is not a colleague's, a cancelled one, next week's, or one done before", async () => {
    const { admin, technician, jobAtCall } = await afterOneCall();
    await admin.createJob(await admin.addStaff('technician'), CUSTOMER);
    await admin.createJob(technician, { ...CUSTOMER, scheduledAt: toIso(START + 7 * DAY) });
    const cancelled = await admin.createJob(technician, CUSTOMER);
    await admin.ok('PATCH', `/jobs/${cancelled.id}`, { status: 'cancelled' });
    server.clock.set(at(-1));
    const earlier = await admin.createJob(technician, CUSTOMER);
    await technician.ok('PATCH', `/jobs/${earlier.id}`, { status: 'done' });
    server.clock.set(at(50));

    expect(await jobAtCall()).toBeNull();
  });
});
