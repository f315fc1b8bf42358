import type { Random } from '../random';
import type { Landscape } from './landscape';
import { streetNamer } from './names';
import type { Network, Street } from './network';
import { along, edgesOf, gap, headingOf, move, QUARTER_TURN, type Spot } from './plane';

const STEP_M = 20;
/** Two rows of houses and their gardens fit between streets that run side by side. */
const MIN_SPACING_M = 66;
const MIN_LENGTH_STEPS = 4;
/** A street that comes this close to another goes on to meet it. */
const REACH_M = 38;

interface Turning {
  spot: Spot;
  heading: number;
}

/** The lie of the land. Every street turns as it does, so that neighbours curve together. */
function slopeAt({ x, y }: Spot): number {
  return 0.42 * Math.sin(x / 310 + Math.sin(y / 470)) + 0.42 * Math.sin(y / 270 - x / 640);
}

function runsBesideAnother(network: Network, { spot, heading }: Turning): boolean {
  return network.near(spot, MIN_SPACING_M).some((other) => {
    const isBehind = Math.cos(headingOf(spot, along(other.edge, 0.5)) - heading) < -0.3;
    return !isBehind && Math.abs(Math.cos(other.heading - heading)) > 0.78;
  });
}

function trace(random: Random, land: Landscape, network: Network, turning: Turning) {
  const line = [turning.spot];
  const maxSteps = random.between(14, 45);
  let lastJunction = 0;
  for (let spot = turning.spot; line.length < maxSteps; line.push(spot)) {
    const heading = turning.heading + slopeAt(spot) - slopeAt(turning.spot);
    const [ahead] = network.crossings([spot, move(spot, heading, REACH_M)]);
    const next = move(spot, heading, ahead ? gap(spot, ahead.spot) + 0.1 : STEP_M);
    if (!land.isBuildable(next) || runsBesideAnother(network, { spot: next, heading })) break;
    spot = next;
    if (!ahead) continue;
    lastJunction = line.length;
    if (ahead.stretch.street.rank !== 'residential' || random.chance(0.35)) {
      return { line: [...line, spot], isDeadEnd: false };
    }
  }
  const endsInStub = line.length - lastJunction <= MIN_LENGTH_STEPS;
  return endsInStub
    ? { line: line.slice(0, lastJunction + 1), isDeadEnd: false }
    : { line, isDeadEnd: lastJunction === 0 && line.length < 10 };
}

function turningsOff(random: Random, { line }: Street): Turning[] {
  return edgesOf(line)
    .slice(2)
    .filter(() => random.chance(0.6))
    .flatMap(([spot, next]) =>
      [QUARTER_TURN, -QUARTER_TURN].map((turn) => ({
        spot,
        heading: headingOf(spot, next) + turn,
      })),
    );
}

/** Fills the town as towns grow: streets branch off those already there until no room is left. */
export function growSideStreets(random: Random, land: Landscape, network: Network): void {
  const nextName = streetNamer(random);
  for (let parents = [...network.streets]; parents.length > 0;) {
    const known = network.streets.length;
    for (const turning of random.shuffle(parents.flatMap((one) => turningsOff(random, one)))) {
      const { line, isDeadEnd } = trace(random, land, network, turning);
      const name = line.length >= MIN_LENGTH_STEPS && nextName(isDeadEnd);
      if (name) network.add({ name, rank: 'residential', line });
    }
    parents = network.streets.slice(known);
  }
}
