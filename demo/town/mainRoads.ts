import type { Random } from '../random';
import { MAP_RADIUS_M, MEADOW_HALF_WIDTH_M, type Landscape } from './landscape';
import { HIGH_ROAD_NAMES } from './names';
import type { Street } from './network';
import { CENTRE, FULL_TURN, gap, headingOf, move, steps, type Spot } from './plane';
import { Patch } from './shapes';

const RING_ROAD_NAMES = ['Kingsway', 'Queensway', 'Wharf Approach', 'Millers Way'];

/** The roads that leave the market square for the neighbouring towns. */
function highRoads(random: Random, square: Spot[]): Street[] {
  return HIGH_ROAD_NAMES.map((name, index) => {
    const share = (index + random.between(0.1, 0.5)) / HIGH_ROAD_NAMES.length;
    const start = square[Math.floor(share * square.length)] ?? CENTRE;
    const [bend, ripple] = [random.between(0, FULL_TURN), random.between(0, FULL_TURN)];
    const outward = headingOf(CENTRE, start);
    const line = [start];
    for (let spot = start; gap(CENTRE, spot) < MAP_RADIUS_M; line.push(spot)) {
      const sway =
        0.26 * Math.sin(line.length / 23 + bend) + Math.sin(line.length / 9 + ripple) / 9;
      spot = move(spot, outward + sway, 20);
    }
    return { name, rank: index % 3 === 1 ? 'secondary' : 'primary', line };
  });
}

function ringRoad(random: Random): Street[] {
  const ring = new Patch(random, { x: 40, y: 30 }, 1120, { corners: 350, roughness: 0.07 }).outline;
  const cut = (part: number): number =>
    Math.round((part * (ring.length - 1)) / RING_ROAD_NAMES.length);
  return RING_ROAD_NAMES.map((name, part) => ({
    name,
    rank: 'secondary',
    line: ring.slice(cut(part), cut(part + 1) + 1),
  }));
}

export function mainRoads(random: Random, { river, railway }: Landscape): Street[] {
  const square = steps(0, FULL_TURN, 0.2).map((heading) => move(CENTRE, heading % FULL_TURN, 62));
  const bank = MEADOW_HALF_WIDTH_M + 8;
  return [
    { name: 'Market Circus', rank: 'primary', line: square },
    ...highRoads(random, square),
    ...ringRoad(random),
    { name: 'The Embankment', rank: 'residential', line: river.line(-1450, 1450, bank) },
    { name: 'Waterside', rank: 'residential', line: river.line(-1300, 1300, -bank) },
    { name: 'Station Road', rank: 'residential', line: railway.line(-1000, 1300, -48) },
  ];
}
