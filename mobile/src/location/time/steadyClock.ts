import { Mutex } from 'async-mutex';
import { unreachableError } from '../../api/apiError';
import { fetchServerTime } from '../../api/shifts.api';
import { REQUEST_TIMEOUT_MS } from '../../api/transport';
import { storedValue } from '../../store/storage';
import {
  advance,
  compare,
  needsComparing,
  newTimeline,
  timelineSchema,
  toServerTime,
  type Timeline,
} from './timeline';

/** One look at the clocks. */
export class Moment {
  constructor(
    readonly timeline: Timeline,
    /** What the phone's own clock showed. */
    readonly wallTime: number,
  ) {}

  /** In steady time. */
  get now(): number {
    return this.timeline.lastSeen;
  }

  onServerClock(steadyTime: number): number {
    return toServerTime(this.timeline, steadyTime);
  }

  onPhoneClock(steadyTime: number): number {
    return this.wallTime - this.since(steadyTime);
  }

  since(steadyTime: number): number {
    return this.onServerClock(this.now) - this.onServerClock(steadyTime);
  }
}

/** Keeps the timeline on disk, so that it outlives the process. */
export class SteadyClock {
  private readonly stored = storedValue('location.timeline', timelineSchema);
  private readonly lock = new Mutex();
  private previous: { steadyTime: number; monotonicTime: number } | null = null;

  /** For decisions. It spares the disk. */
  async peek(): Promise<Moment> {
    const { timeline, wallTime } = await this.lock.runExclusive(() => this.look());
    return new Moment(timeline, wallTime);
  }

  /** For a time that will be queued. No later moment is earlier, or equal. */
  read(): Promise<Moment> {
    return this.update((timeline) => timeline);
  }

  /** Asks the server for the time first, if the phone's clock may have been changed. */
  async readVerified(): Promise<Moment> {
    const asked = await this.read();
    if (!needsComparing(asked.timeline)) return asked;
    const serverTime = await fetchServerTime();
    return this.update((timeline) => {
      const roundTripMs = timeline.lastSeen - asked.now;
      // The app was suspended meanwhile, and the answer is stale.
      if (roundTripMs > REQUEST_TIMEOUT_MS) throw unreachableError();
      if (serverTime === null) return timeline;
      return compare(timeline, Math.round(serverTime - asked.now - roundTripMs / 2));
    });
  }

  private update(change: (timeline: Timeline) => Timeline): Promise<Moment> {
    return this.lock.runExclusive(async () => {
      const { timeline: advanced, wallTime, monotonicTime } = await this.look();
      const timeline = change(advanced);
      await this.stored.write(timeline);
      this.previous = { steadyTime: wallTime + timeline.correctionMs, monotonicTime };
      return new Moment(timeline, wallTime);
    });
  }

  private async look(): Promise<{ timeline: Timeline; wallTime: number; monotonicTime: number }> {
    const stored = await this.stored.read();
    const wallTime = Date.now();
    const monotonicTime = Math.round(performance.now());
    const before = stored ?? newTimeline(wallTime);
    const atLeast = this.previous
      ? this.previous.steadyTime + monotonicTime - this.previous.monotonicTime
      : before.lastSeen;
    return { timeline: advance(before, wallTime, atLeast), wallTime, monotonicTime };
  }
}
