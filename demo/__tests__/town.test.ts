import { VectorTile } from '@mapbox/vector-tile';
import { distanceM } from '@service-tracking/domain/geo/distance';
import { PbfReader } from 'pbf';
import { FileSource, PMTiles, TileType } from 'pmtiles';
import { describe, expect, it } from 'vitest';
import { drawBasemap } from '../basemap/basemap';
import { CENTRE, gap, toPoint } from '../town/plane';
import { generateTown } from '../town/town';

const town = generateTown();

describe('the town', () => {
  it('is the same for one seed, and another for the next', () => {
    const streets = (seed) => JSON.stringify(generateTown(seed).network.streets);
    const first = streets(1);
    expect(streets(1) === first).toBe(true);
    expect(streets(2) === first).toBe(false);
  });

  it('gives each house an address of its own', () => {
    const addresses = new Set(town.houses.map(({ number, street }) => `${number} ${street}`));
    expect(town.houses.length).toBeGreaterThan(5000);
    expect(addresses.size).toBe(town.houses.length);
  });

  it('has an unbroken route from the market to the end of every street', () => {
    for (const { name, line } of town.network.streets.slice(1)) {
      const route = town.network.route(CENTRE, line.at(-1));
      expect(route.length, name).toBeGreaterThan(0);
      expect(gap(route.at(-1).edge[1], line.at(-1))).toBeLessThan(1);
      expect(Math.max(...route.map(({ edge }) => gap(...edge)))).toBeLessThan(40);
    }
  });

  it('crosses the river by its main roads only', () => {
    const bridged = town.network.streets.filter(({ line }) =>
      line.some((spot) => town.land.river.gapTo(spot) < 20),
    );
    expect(bridged.length).toBeGreaterThan(3);
    expect(bridged.filter(({ rank }) => rank === 'residential')).toEqual([]);
  });
});

describe('the base map, read back with pmtiles', () => {
  const archive = new PMTiles(new FileSource(new File([drawBasemap(town)], 'town.pmtiles')));

  async function featuresAt({ lat, lng }, z, layerName) {
    const x = Math.floor(((lng + 180) / 360) * 2 ** z);
    const y = Math.floor(
      (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / 2 / Math.PI) * 2 ** z,
    );
    const { data } = await archive.getZxy(z, x, y);
    const layer = new VectorTile(new PbfReader(data)).layers[layerName];
    return Array.from({ length: layer?.length ?? 0 }, (_, i) =>
      layer.feature(i).toGeoJSON(x, y, z),
    );
  }

  it('says what it covers', async () => {
    const header = await archive.getHeader();
    expect(header).toMatchObject({ tileType: TileType.Mvt, minZoom: 0, maxZoom: 15 });
    expect({ lat: header.centerLat, lng: header.centerLon }).toEqual(toPoint(CENTRE));
    expect(header.minLon).toBeLessThan(header.centerLon);
    expect(header.maxLat).toBeGreaterThan(header.centerLat);
    expect(await archive.getMetadata()).toMatchObject({ name: 'Wrenmouth' });
  });

  it('draws houses where they stand, by their named streets', async () => {
    for (const house of town.houses.filter((_, index) => index % 500 === 0)) {
      const point = toPoint(house.centre);
      const numbers = (await featuresAt(point, 15, 'buildings'))
        .filter(({ geometry: { type, coordinates } }) => {
          const [lng, lat] = coordinates;
          return type === 'Point' && distanceM(point, { lat, lng }) < 1;
        })
        .map(({ properties }) => properties.addr_housenumber);
      expect(numbers).toEqual([String(house.number)]);
      const roads = await featuresAt(point, 13, 'roads');
      expect(roads.map(({ properties }) => properties.name)).toContain(house.street);
    }
  });

  it.each([
    ['water', { kind: 'river', name: 'River Wren' }],
    ['roads', { kind: 'major_road', is_bridge: true }],
    ['landuse', { kind: 'park' }],
    ['places', { kind: 'neighbourhood' }],
  ])('has %s such as %o', async (layer, tags) => {
    const features = await featuresAt(toPoint(CENTRE), 12, layer);
    expect(features.map(({ properties }) => properties)).toContainEqual(
      expect.objectContaining(tags),
    );
  });
});
