import RBush, { type BBox } from 'rbush';
import type { Random } from '../random';
import type { Landscape } from './landscape';
import type { Network } from './network';
import { along, boxAround, CENTRE, edgesOf, gap, headingOf, move, QUARTER_TURN } from './plane';
import type { Spot } from './plane';

const OLD_TOWN_RADIUS_M = 480;
const MARKET_RADIUS_M = 62;
const PAVEMENT_M = 8;

export interface House {
  street: string;
  number: number;
  centre: Spot;
  /** A closed ring. */
  walls: Spot[];
}

interface Plot extends BBox {
  centre: Spot;
  radius: number;
}

/** Sheds at the works, terraces in the old town, and houses with front gardens further out. */
function sizeAt(random: Random, land: Landscape, spot: Spot) {
  if (land.works.contains(spot)) {
    return { width: random.between(26, 40), depth: random.between(22, 30), garden: 4 };
  }
  if (gap(CENTRE, spot) < OLD_TOWN_RADIUS_M * random.between(0.8, 1.3)) {
    return { width: random.between(17, 19), depth: random.between(13, 20), garden: 0.5 };
  }
  return { width: random.between(10, 15), depth: random.between(8, 12), garden: 3 };
}

function wallsOf(centre: Spot, heading: number, width: number, depth: number): Spot[] {
  const corner = (ahead: number, aside: number): Spot =>
    move(move(centre, heading, (ahead * width) / 2), heading + QUARTER_TURN, (aside * depth) / 2);
  return [corner(1, 1), corner(-1, 1), corner(-1, -1), corner(1, -1), corner(1, 1)];
}

/** Lines every street with houses: odd numbers on the left, even on the right. */
export function buildHouses(random: Random, land: Landscape, network: Network): House[] {
  const houses: House[] = [];
  const plots = new RBush<Plot>();
  const isVacant = (centre: Spot, radius: number): boolean =>
    gap(CENTRE, centre) > MARKET_RADIUS_M &&
    land.isBuildable(centre, radius) &&
    network.near(centre, radius + PAVEMENT_M - 3).length === 0 &&
    plots
      .search(boxAround(centre, radius))
      .every((plot) => gap(plot.centre, centre) > plot.radius + radius);

  for (const { name, line } of network.streets) {
    for (const side of [1, -1]) {
      let number = side === 1 ? 1 : 2;
      for (const edge of edgesOf(line)) {
        const [frontage, heading] = [along(edge, 0.5), headingOf(...edge)];
        const { width, depth, garden } = sizeAt(random, land, frontage);
        const setback = PAVEMENT_M + garden + depth / 2;
        const centre = move(frontage, heading + side * QUARTER_TURN, setback);
        const radius = Math.max(width, depth, 15) / 2;
        if (!isVacant(centre, radius)) continue;
        plots.insert({ ...boxAround(centre, radius), centre, radius });
        houses.push({
          street: name,
          number,
          centre,
          walls: wallsOf(centre, heading, width, depth),
        });
        number += 2;
      }
    }
  }
  return houses;
}
