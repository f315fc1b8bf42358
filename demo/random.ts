import { randomLcg, randomNormal } from 'd3-random';

/** Chance from a seed, so that every run builds the same town. */
export class Random {
  private readonly next: () => number;
  readonly normal: () => number;

  constructor(seed: number) {
    this.next = randomLcg(seed);
    this.normal = randomNormal.source(this.next)();
  }

  between(min: number, max: number): number {
    return min + this.next() * (max - min);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.next() * items.length)];
    if (item === undefined) throw new Error('There is nothing to pick from');
    return item;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, rank: this.next() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  }
}
