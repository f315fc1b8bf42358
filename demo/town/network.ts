import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import RBush, { type BBox } from 'rbush';
import { along, boxAround, crossingOf, edgesOf, gap, gapToEdge, headingOf } from './plane';
import type { Edge, Spot } from './plane';

/** Cruising speed in metres a second, by the street's rank. */
const SPEEDS = { primary: 13, secondary: 11, residential: 8 };

export interface Street {
  name: string;
  rank: keyof typeof SPEEDS;
  line: Spot[];
}

interface Stretch extends BBox {
  edge: Edge;
  heading: number;
  street: Street;
}

interface RouteLeg {
  edge: Edge;
  speedMps: number;
}

const idOf = ({ x, y }: Spot): string => `${Math.round(x * 100)},${Math.round(y * 100)}`;
const boxOf = (edge: Edge): BBox => boxAround(along(edge, 0.5), gap(...edge) / 2);

/** The streets as a graph: any two that cross have a junction there. */
export class Network {
  readonly streets: Street[] = [];
  private readonly index = new RBush<Stretch>();
  private readonly graph = createGraph<Spot, number>();

  add(street: Street): void {
    this.streets.push(street);
    for (const edge of edgesOf(street.line)) {
      this.link(edge, street);
      for (const { spot, stretch } of this.crossings(edge)) {
        for (const end of edge) this.link([spot, end], street);
        for (const end of stretch.edge) this.link([spot, end], stretch.street);
      }
      this.index.insert({ ...boxOf(edge), edge, heading: headingOf(...edge), street });
    }
  }

  private link([from, to]: Edge, { rank }: Street): void {
    if (idOf(from) === idOf(to)) return;
    const [start, end] = [this.graph.addNode(idOf(from), from), this.graph.addNode(idOf(to), to)];
    this.graph.addLink(start.id, end.id, SPEEDS[rank]);
  }

  /** The streets that an edge would cross, nearest first. */
  crossings(edge: Edge): { spot: Spot; stretch: Stretch }[] {
    return this.index
      .search(boxOf(edge))
      .flatMap((stretch) => {
        const spot = crossingOf(edge, stretch.edge);
        return spot ? [{ spot, stretch }] : [];
      })
      .sort((a, b) => gap(edge[0], a.spot) - gap(edge[0], b.spot));
  }

  near(spot: Spot, radius: number): Stretch[] {
    return this.index
      .search(boxAround(spot, radius))
      .filter(({ edge }) => gapToEdge(spot, edge) < radius);
  }

  /** The nearest place where a van can stop. */
  kerbAt(spot: Spot, radius = 50): Spot {
    const ends = this.near(spot, radius).flatMap(({ edge }) => edge);
    const [nearest] = ends.sort((a, b) => gap(spot, a) - gap(spot, b));
    return nearest ?? this.kerbAt(spot, radius * 2);
  }

  /** The quickest way by road; empty when both places share a kerb. */
  route(from: Spot, to: Spot): RouteLeg[] {
    const finder = aStar(this.graph, {
      distance: (a, b, link) => gap(a.data, b.data) / link.data,
      heuristic: (a, b) => gap(a.data, b.data) / SPEEDS.primary,
    });
    // The finder lists a path from its end.
    const nodes = finder.find(idOf(this.kerbAt(to)), idOf(this.kerbAt(from)));
    return edgesOf(nodes.map((node) => node.data)).map((edge) => {
      const [a, b] = [idOf(edge[0]), idOf(edge[1])];
      const link = this.graph.getLink(a, b) ?? this.graph.getLink(b, a);
      return { edge, speedMps: link?.data ?? SPEEDS.residential };
    });
  }
}
