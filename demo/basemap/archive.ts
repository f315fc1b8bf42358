import { gzipSync } from 'node:zlib';
import type { Point } from '@service-tracking/domain/geo/distance';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
/** A reader fetches this much at first, and must find the whole directory in it. */
const FIRST_FETCH_BYTES = 16_384;

export interface Tile {
  z: number;
  x: number;
  y: number;
  /** A Mapbox vector tile. */
  data: Uint8Array;
}

interface Coverage {
  southWest: Point;
  northEast: Point;
  maxZoom: number;
  /** Where a viewer should open. */
  centre: Point & { zoom: number };
}

function directoryOf(entries: { id: number; data: Buffer }[]): Buffer {
  const writer = new PbfWriter();
  const columns = [
    [entries.length],
    entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    entries.map(() => 1),
    entries.map(({ data }) => data.length),
    // Offsets are stored plus one; 0 means "straight after the previous tile".
    entries.map((_, index) => (index === 0 ? 1 : 0)),
  ];
  for (const value of columns.flat()) writer.writeVarint(value);
  return gzipSync(writer.finish());
}

/** A PMTiles version 3 file with a single directory. The pmtiles library only reads them. */
export function packArchive(tiles: Tile[], coverage: Coverage, metadata: object): Buffer {
  const entries = tiles
    .map(({ z, x, y, data }) => ({ id: zxyToTileId(z, x, y), data: gzipSync(data, { level: 1 }) }))
    .sort((a, b) => a.id - b.id);
  const directory = directoryOf(entries);
  if (HEADER_BYTES + directory.length > FIRST_FETCH_BYTES) throw new Error('Too many tiles');
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ data }) => data));
  const sections = [directory, gzipSync(JSON.stringify(metadata)), leafDirectories, tileData];

  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03');
  const writeBytes = (...values: number[]): void => {
    for (const value of values) at = header.writeUInt8(value, at);
  };
  const writeCounts = (...values: number[]): void => {
    for (const value of values) at = header.writeBigUInt64LE(BigInt(value), at);
  };
  const writePoint = ({ lng, lat }: Point): void => {
    for (const degrees of [lng, lat]) at = header.writeInt32LE(Math.round(degrees * 1e7), at);
  };

  let offset = HEADER_BYTES;
  for (const { length } of sections) {
    writeCounts(offset, length);
    offset += length;
  }
  // Tiles addressed, directory entries and distinct contents: no tile is shared.
  writeCounts(entries.length, entries.length, entries.length);
  const [isClustered, minZoom] = [1, 0];
  writeBytes(isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt);
  writeBytes(minZoom, coverage.maxZoom);
  writePoint(coverage.southWest);
  writePoint(coverage.northEast);
  writeBytes(coverage.centre.zoom);
  writePoint(coverage.centre);
  return Buffer.concat([header, ...sections]);
}
