import { toIso } from '@service-tracking/domain/common/time';

/** Runs with real time until it is set, and stands still from then on. */
export class TestClock {
  private offsetMs = 0;
  private frozenAt: number | null = null;

  now = () => (this.frozenAt ?? Date.now()) + this.offsetMs;

  /** The time that lies `offsetMs` from now, as the API spells it. */
  iso = (offsetMs = 0) => toIso(this.now() + offsetMs);

  advance(ms: number) {
    this.offsetMs += ms;
  }

  set(time: number | string) {
    this.frozenAt = new Date(time).getTime();
    this.offsetMs = 0;
    return this;
  }
}
