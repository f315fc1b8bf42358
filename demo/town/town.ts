import { Random } from '../random';
import { buildHouses, type House } from './houses';
import { Landscape } from './landscape';
import { mainRoads } from './mainRoads';
import { Network } from './network';
import { growSideStreets } from './sideStreets';

const DEMO_SEED = 42;

export interface Town {
  land: Landscape;
  network: Network;
  houses: House[];
}

export function generateTown(seed: number = DEMO_SEED): Town {
  const random = new Random(seed);
  const land = new Landscape(random);
  const network = new Network();
  for (const road of mainRoads(random, land)) network.add(road);
  land.plant((spot, radius) => network.near(spot, radius).length > 0);
  growSideStreets(random, land, network);
  return { land, network, houses: buildHouses(random, land, network) };
}
