import type { Random } from '../random';
import { PARK_NAMES } from './names';
import { CENTRE, FULL_TURN, gap, move, steps, type Spot } from './plane';
import { Course, Patch } from './shapes';

const TOWN_RADIUS_M = 1750;
/** How far the countryside reaches from the market square. */
export const MAP_RADIUS_M = 7000;
export const RIVER_HALF_WIDTH_M = 26;
export const MEADOW_HALF_WIDTH_M = 62;
const RAILWAY_HALF_WIDTH_M = 24;

interface Park {
  name: string;
  area: Patch;
}

/** What was there before the streets, and what they keep clear of. */
export class Landscape {
  readonly limits: Patch;
  readonly river: Course;
  readonly railway = new Course((x) => 760 - 0.2 * x + 170 * Math.sin(x / 1300));
  readonly works: Patch;
  readonly parks: Park[] = [];
  readonly woods: Patch[] = [];

  constructor(private readonly random: Random) {
    const [bend, ripple] = [random.between(0, FULL_TURN), random.between(0, FULL_TURN)];
    this.river = new Course(
      (x) => -480 + 0.12 * x + 190 * Math.sin(x / 560 + bend) + 55 * Math.sin(x / 230 + ripple),
    );
    this.limits = new Patch(random, CENTRE, TOWN_RADIUS_M, { corners: 16, roughness: 0.14 });
    this.works = new Patch(random, this.railway.beside(620, 300), 280, {
      corners: 5,
      roughness: 0.1,
    });
  }

  isBuildable(spot: Spot, margin = 0): boolean {
    return (
      this.limits.contains(spot) &&
      this.river.gapTo(spot) > MEADOW_HALF_WIDTH_M + margin &&
      this.railway.gapTo(spot) > RAILWAY_HALF_WIDTH_M + margin &&
      !this.parks.some(({ area }) => area.contains(spot, margin))
    );
  }

  /** Lays parks in town and woods around it, in the room that the main roads have left. */
  plant(hasRoad: (spot: Spot, radius: number) => boolean): void {
    const { random } = this;
    const isFree = ({ centre, radius }: Patch): boolean =>
      !hasRoad(centre, radius * 1.2 + 25) &&
      Math.min(this.river.gapTo(centre), this.railway.gapTo(centre)) > radius * 1.3 + 50;

    for (const radius of steps(80, 240, 0.25).reverse()) {
      const centre = move(CENTRE, random.between(0, FULL_TURN), random.between(250, 1450));
      const area = new Patch(random, centre, radius, {
        corners: random.pick([4, 5, 6]),
        roughness: 0.17,
      });
      const taken = [this.works, ...this.parks.map((park) => park.area)];
      const name = PARK_NAMES[this.parks.length];
      if (name && isFree(area) && taken.every((other) => gap(other.centre, centre) > 750)) {
        this.parks.push({ name, area });
      }
    }
    for (const distance of steps(TOWN_RADIUS_M, MAP_RADIUS_M - 600, 35)) {
      const centre = move(CENTRE, random.between(0, FULL_TURN), distance);
      const wood = new Patch(random, centre, random.between(90, 320), {
        corners: random.pick([7, 9, 13]),
        roughness: 0.3,
      });
      const isApart = this.woods.every((other) => gap(other.centre, centre) > 700);
      if (isApart && isFree(wood) && !this.limits.contains(centre, wood.radius * 1.4)) {
        this.woods.push(wood);
      }
    }
  }
}
