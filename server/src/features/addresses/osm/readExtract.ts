import { stat } from 'node:fs/promises';
import { distanceM, type Point } from '@service-tracking/domain/geo/distance';
import { OperatorError } from '../../../operatorError';
import type { AddressParts, Place } from '../place';
import { NodeTable } from './nodeTable';
import { readObjects, type OsmObject } from './readObjects';
import { houseOf, streetOf, WANTED_TAGS } from './tags';

/** A street is stored as points about this far apart. */
const STREET_SPACING_M = 30;

/** A house or street, and the nodes that give it its place. */
interface Outline {
  parts: AddressParts;
  nodeIds: number[];
}

function centreOf(points: Point[]): Point[] {
  const mean = (key: keyof Point): number =>
    points.reduce((sum, point) => sum + point[key], 0) / points.length;
  return points.length > 0 ? [{ lat: mean('lat'), lng: mean('lng') }] : [];
}

/** No line is drawn across a missing node, where the street's course is unknown. */
function* pointsAlong(line: (Point | null)[]): Generator<Point> {
  let untilNextM = 0;
  for (const [index, from] of line.entries()) {
    const to = line[index + 1];
    if (!from || !to) continue;
    const lengthM = distanceM(from, to);
    for (; untilNextM < lengthM; untilNextM += STREET_SPACING_M) {
      const share = untilNextM / lengthM;
      yield {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      };
    }
    untilNextM -= lengthM;
  }
}

function* placesOf(outlines: Outline[], nodes: NodeTable): Generator<Place> {
  for (const { parts, nodeIds } of outlines) {
    const points = parts.houseNumber
      ? centreOf([...new Set(nodeIds)].flatMap((id) => nodes.get(id) ?? []))
      : pointsAlong(nodeIds.map((id) => nodes.get(id)));
    for (const point of points) yield { ...parts, ...point };
  }
}

/**
 * The houses and streets of an OpenStreetMap extract. Relations name ways and ways name nodes, in
 * any order, so the file is read three times and only what leads to an address is kept.
 */
export async function readExtract(
  file: string,
  onProgress: (share: number) => void,
): Promise<Iterable<Place>> {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new OperatorError(`There is no file at ${file}. Check the path.`);

  const outlines: Outline[] = [];
  const outlinesByOuterWay = new Map<number, Outline>();
  const relatedStreets = new Map<string, string>();

  function readRelation(object: OsmObject): void {
    if (object.type !== 'relation') return;
    const { tags, members } = object;
    if (tags?.type === 'associatedStreet' && tags.name) {
      for (const { type, ref } of members) relatedStreets.set(type + ref, tags.name);
    }
    const parts = houseOf(tags);
    if (!parts) return;
    const outline = { parts, nodeIds: [] };
    outlines.push(outline);
    for (const { type, ref, role } of members) {
      if (type === 'way' && role !== 'inner') outlinesByOuterWay.set(ref, outline);
    }
  }

  function readNodeOrWay(object: OsmObject): void {
    if (object.type === 'way') outlinesByOuterWay.get(object.id)?.nodeIds.push(...object.refs);
    if (object.type === 'relation' || !object.tags) return;
    const house = houseOf(object.tags, relatedStreets.get(object.type + object.id));
    const parts = house ?? (object.type === 'way' ? streetOf(object.tags) : null);
    if (parts) outlines.push({ parts, nodeIds: object.type === 'way' ? object.refs : [object.id] });
  }

  const progressOf = (pass: number) => (bytes: number) =>
    onProgress((pass + bytes / stats.size) / 3);
  const [wanted, none] = [WANTED_TAGS, false];
  await readObjects(file, { node: none, way: none, relation: wanted }, readRelation, progressOf(0));
  await readObjects(
    file,
    { node: wanted, way: wanted, relation: none },
    readNodeOrWay,
    progressOf(1),
  );

  const nodes = new NodeTable(outlines.flatMap(({ nodeIds }) => nodeIds));
  const readPosition = (object: OsmObject): void => {
    if (object.type === 'node') nodes.offer(object.id, object.lat, object.lon);
  };
  await readObjects(file, false, readPosition, progressOf(2));
  return placesOf(outlines, nodes);
}
