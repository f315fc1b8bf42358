import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { MAP_RADIUS_M } from '../town/landscape';
import { TOWN_NAME } from '../town/names';
import { CENTRE, toPoint } from '../town/plane';
import type { Town } from '../town/town';
import { packArchive, type Tile } from './archive';
import { layersOf, type Layer } from './layers';

const MAX_ZOOM = 15;
const EXTENT = 4096;

function cutTiles(layers: Layer[]): Tile[] {
  const indexes = layers.map(({ features, ...layer }) => ({
    ...layer,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: EXTENT, tolerance: 1 },
    ),
  }));

  const tilesUnder = (z: number, x: number, y: number): Tile[] => {
    const content: Record<string, GeoJSONVTTile> = {};
    for (const { name, index } of indexes.filter(({ minZoom }) => minZoom <= z)) {
      const features = index.getTile(z, x, y)?.features ?? [];
      if (features.length > 0) (content[name] ??= { features: [] }).features.push(...features);
    }
    if (Object.keys(content).length === 0) return [];
    const tile = { z, x, y, data: fromGeojsonVt(content, { version: 2, extent: EXTENT }) };
    if (z === MAX_ZOOM) return [tile];
    const quarters = [0, 1, 2, 3].map((n) => tilesUnder(z + 1, 2 * x + (n % 2), 2 * y + (n >> 1)));
    return [tile, ...quarters.flat()];
  };
  return tilesUnder(0, 0, 0);
}

/** The town as a PMTiles file in the Protomaps schema, as BASEMAP_FILE takes it. */
export function drawBasemap(town: Town): Buffer {
  const layers = layersOf(town);
  const names = new Set(layers.map(({ name }) => name));
  const coverage = {
    southWest: toPoint({ x: -MAP_RADIUS_M, y: -MAP_RADIUS_M }),
    northEast: toPoint({ x: MAP_RADIUS_M, y: MAP_RADIUS_M }),
    centre: { ...toPoint(CENTRE), zoom: 13 },
    maxZoom: MAX_ZOOM,
  };
  return packArchive(cutTiles(layers), coverage, {
    name: TOWN_NAME,
    attribution: `${TOWN_NAME} is an invented town`,
    vector_layers: [...names].map((id) => ({ id, fields: {} })),
  });
}
