import type { Point } from '@service-tracking/domain/geo/distance';

/** The positions of chosen nodes, at 24 bytes each. A Map takes more, and holds only 16 million. */
export class NodeTable {
  private readonly ids: Float64Array;
  private readonly coordinates: Float64Array;

  constructor(wantedIds: number[]) {
    this.ids = Float64Array.from(wantedIds).sort();
    this.coordinates = new Float64Array(this.ids.length * 2).fill(NaN);
  }

  private indexOf(id: number): number {
    let [low, high] = [0, this.ids.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] ?? Infinity) < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }

  /** Nodes that were not asked for are passed over. */
  offer(id: number, lat: number, lng: number): void {
    const index = this.indexOf(id);
    if (index >= 0) this.coordinates.set([lat, lng], index * 2);
  }

  /** Null for a node that the file lacks, as at the edge of an extract. */
  get(id: number): Point | null {
    const index = this.indexOf(id) * 2;
    const [lat, lng] = [this.coordinates[index] ?? NaN, this.coordinates[index + 1] ?? NaN];
    return Number.isNaN(lat) ? null : { lat, lng };
  }
}
