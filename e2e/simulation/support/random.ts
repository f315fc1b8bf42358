import { createHash } from 'node:crypto';

/** The same seed gives the same numbers. */
export class Random {
  private drawn = 0;

  constructor(private readonly seed: number | string) {}

  next = () =>
    createHash('md5').update(`${this.seed}/${this.drawn++}`).digest().readUInt32BE() / 2 ** 32;

  chance(probability: number) {
    return this.next() < probability;
  }

  between(low: number, high: number) {
    return Math.floor(low + this.next() * (high - low + 1));
  }

  pick<Item>(items: readonly Item[]) {
    return items[this.between(0, items.length - 1)];
  }
}
