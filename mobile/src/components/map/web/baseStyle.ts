import { layers, namedFlavor, type Flavor } from '@protomaps/basemaps';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { MAP_COLORS, type MapColors } from '../../../theme/mapColors';

export interface BaseLook {
  basemapUrl: string | null;
  scheme: keyof typeof MAP_COLORS;
  language: string;
}

/** Which of our colours paints each part of Protomaps' style. The first match counts. */
const PARTS: [RegExp, keyof MapColors][] = [
  [/_halo$/, 'land'],
  [/label/, 'label'],
  [/(minor|other).*casing/, 'district'],
  [/casing/, 'roadEdge'],
  [/major|highway|link/, 'mainRoad'],
  [/minor|other|runway|pier/, 'street'],
  [/park|wood|scrub|zoo/, 'park'],
  [/water/, 'water'],
  [/buildings/, 'building'],
  [/railway|boundaries/, 'border'],
  [/background|earth/, 'land'],
];

function flavorOf(scheme: BaseLook['scheme']): Flavor {
  const { pois, landcover, ...stock } = namedFlavor(scheme);
  const painted = Object.keys(stock).map((part) => {
    const color = PARTS.find(([pattern]) => pattern.test(part))?.[1] ?? 'district';
    return [part, MAP_COLORS[scheme][color]];
  });
  return { ...stock, ...Object.fromEntries(painted) };
}

/** With no glyph server, MapLibre draws labels in these fonts of the browser. */
const FONTS = ['-apple-system', 'Roboto', 'Helvetica', 'Arial'];

/** Icons need a sprite sheet. Layers that are mainly icons go, and the rest keep their text. */
function withoutIcons(layer: LayerSpecification): LayerSpecification[] {
  if (layer.type !== 'symbol') return [layer];
  if (/shields|oneway/.test(layer.id)) return [];
  const { 'icon-image': icon, ...layout } = layer.layout ?? {};
  return [{ ...layer, layout: { ...layout, 'text-font': FONTS } }];
}

function streetStyle(basemapUrl: string, { scheme, language }: BaseLook): StyleSpecification {
  const stock = layers('basemap', flavorOf(scheme), { lang: language }) as LayerSpecification[];
  return {
    version: 8,
    sources: { basemap: { type: 'vector', url: `pmtiles://${basemapUrl}` } },
    layers: stock.flatMap(withoutIcons),
  };
}

async function outlineStyle(colors: MapColors): Promise<StyleSpecification> {
  const { countries } = await import('./countries');
  // The outlines are tens of kilometres out, so the coast fades before it puts a town in the sea.
  const maxzoom = 8;
  return {
    version: 8,
    sources: { countries: { type: 'geojson', data: countries, maxzoom } },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: {
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            maxzoom - 2,
            colors.water,
            maxzoom,
            colors.land,
          ],
        },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        maxzoom,
        paint: { 'fill-color': colors.land },
      },
      {
        id: 'borders',
        type: 'line',
        source: 'countries',
        maxzoom,
        paint: { 'line-color': colors.border, 'line-width': 0.7 },
      },
    ],
  };
}

export async function baseStyle(look: BaseLook): Promise<StyleSpecification> {
  return look.basemapUrl
    ? streetStyle(look.basemapUrl, look)
    : outlineStyle(MAP_COLORS[look.scheme]);
}
