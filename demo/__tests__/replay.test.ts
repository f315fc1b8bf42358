import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR, MINUTE, SECOND } from '@service-tracking/domain/common/time';
import { distanceM } from '@service-tracking/domain/geo/distance';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readRecording } from '../recording';
import { scheduleReplay } from '../replay';
import { toPoint } from '../town/plane';
import { eventually, runDemo } from './runDemo';

const NOW = Date.UTC(2027, 0, 6, 12);
const fix = (at, x) => ({ ...toPoint({ x, y: 0 }), accuracyM: 5, at });
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

describe('a replay', () => {
  const stay = times(180, (minute) => fix(minute * MINUTE, 0));
  const drive = times(20, (step) => fix(3 * HOUR + step * 10 * SECOND, (step + 1) * 120));

  it('sets off at once after a long stay with a tower jump, at its true pace', () => {
    const pings = scheduleReplay([...stay.with(30, fix(30 * MINUTE, 900)), ...drive], NOW);
    expect(pings.filter(({ at }) => at >= NOW)).toEqual(
      drive.map((one) => ({ ...one, at: one.at - 3 * HOUR + NOW })),
    );
    expect(pings[0].at).toBeLessThan(NOW - 50 * MINUTE);
  });

  it('of a parked phone plays from its start', () => {
    expect(scheduleReplay(stay, NOW)[0].at).toBe(NOW);
  });

  it.each([
    [['--replay', 'no-such-drive.csv'], /^Cannot read no-such-drive\.csv/],
    [['--replay'], /--replay FILE\.csv/],
  ])('is refused in one line for %j', async (args, message) => {
    const demo = runDemo(args);
    expect(await demo.exitCode).toBe(1);
    expect(demo.output().trim().split('\n')).toEqual([expect.stringMatching(message)]);
  });
});

describe.skipIf(!process.env.TEST_DATA_DIR)('real recordings', () => {
  const traces = join(process.env.TEST_DATA_DIR ?? '', 'traces');

  it('all set off at the given moment, unless parked', async () => {
    const files = readdirSync(traces).filter((name) => /^(?!parked).*\.csv$/.test(name));
    expect(files.length).toBeGreaterThan(20);
    for (const file of files) {
      const pings = scheduleReplay(await readRecording(join(traces, file)), NOW);
      const departure = pings.findIndex(({ at }) => at === NOW);
      expect(departure, file).toBeGreaterThan(0);
      expect(distanceM(pings[departure - 1], pings[departure]), file).toBeGreaterThan(50);
    }
  });

  it('bremen-car-obd.csv moves a marker along its route', async () => {
    const file = join(traces, 'bremen-car-obd.csv');
    const route = await readRecording(file);
    const demo = runDemo(['--replay', file]);
    onTestFinished(demo.stop);
    const admin = await demo.signIn('admin');

    const seen = new Map();
    await eventually(async () => {
      const { position } = (await admin.positions()).technicians.find(({ shift }) => shift);
      const recorded = route.find((one) => distanceM(one, position) < 1);
      seen.set(recorded, Date.parse(position.at) - recorded?.at);
      expect(seen.size).toBeGreaterThanOrEqual(3);
    });
    const order = [...seen.keys()].map((recorded) => route.indexOf(recorded));
    expect(order).not.toContain(-1);
    expect(order).toEqual(order.toSorted((a, b) => a - b));
    expect(new Set(seen.values()).size, 'every time is moved by the same amount').toBe(1);
  });
});
