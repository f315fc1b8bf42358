import type { Random } from '../random';
import { crossingOf, edgesOf, FULL_TURN, gap, headingOf, move, QUARTER_TURN, steps } from './plane';
import type { Edge, Spot } from './plane';

/** An uneven area around a centre: a park, a wood, the town itself. */
export class Patch {
  /** A closed ring. */
  readonly outline: Spot[];
  private readonly sides: Edge[];

  constructor(
    random: Random,
    readonly centre: Spot,
    readonly radius: number,
    { corners, roughness }: { corners: number; roughness: number },
  ) {
    const phases = [2, 3, 4, 5].map(() => random.between(0, FULL_TURN));
    const start = random.between(0, FULL_TURN);
    this.outline = Array.from({ length: corners + 1 }, (_, corner) => {
      const heading = start + ((corner % corners) * FULL_TURN) / corners;
      const waves = phases.map((phase, n) => Math.sin((n + 2) * heading + phase) / (n + 1));
      return move(centre, heading, radius * (1 + roughness * waves.reduce((a, b) => a + b)));
    });
    this.sides = edgesOf(this.outline);
  }

  contains(spot: Spot, margin = 0): boolean {
    if (gap(this.centre, spot) > 2 * this.radius + margin) return false;
    const sightLine: Edge = [this.centre, move(spot, headingOf(spot, this.centre), margin)];
    return !this.sides.some((side) => crossingOf(sightLine, side));
  }
}

/** A line that winds from west to east: the river, the railway. */
export class Course {
  constructor(private readonly northingAt: (x: number) => number) {}

  private headingAt(x: number): number {
    return Math.atan(this.northingAt(x + 0.5) - this.northingAt(x - 0.5));
  }

  gapTo({ x, y }: Spot): number {
    return Math.abs(y - this.northingAt(x)) * Math.cos(this.headingAt(x));
  }

  /** The place `offset` metres to the north of the line, or to the south when negative. */
  beside(x: number, offset = 0): Spot {
    return move({ x, y: this.northingAt(x) }, this.headingAt(x) + QUARTER_TURN, offset);
  }

  line(west: number, east: number, offset = 0): Spot[] {
    return steps(west, east, 18).map((x) => this.beside(x, offset));
  }

  /** A closed ring around a stretch of the line. */
  band(west: number, east: number, halfWidth: number): Spot[] {
    const south = this.line(west, east, -halfWidth).reverse();
    return [...this.line(west, east, halfWidth), ...south, this.beside(west, halfWidth)];
  }
}
