import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

type Tags = Record<string, string>;
type Thing = { id: number; tags?: Tags } & (
  | { lat: number; lng: number }
  | { refs: number[] }
  | { members: ['node' | 'way', number, string][] }
);

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

const deltas = (ids: number[]) => ids.map((id, index) => id - (ids[index - 1] ?? 0));

function dataBlock(thing: Thing) {
  const strings = [''];
  const indexes = (texts: string[]) => texts.map((text) => strings.push(text) - 1);
  const object = message((pbf) => {
    if ('lat' in thing) {
      pbf.writeSVarintField(1, thing.id);
      pbf.writeSVarintField(8, Math.round(thing.lat * 1e7));
      pbf.writeSVarintField(9, Math.round(thing.lng * 1e7));
    } else pbf.writeVarintField(1, thing.id);
    pbf.writePackedVarint(2, indexes(Object.keys(thing.tags ?? {})));
    pbf.writePackedVarint(3, indexes(Object.values(thing.tags ?? {})));
    if ('refs' in thing) pbf.writePackedSVarint(8, deltas(thing.refs));
    if ('members' in thing) {
      pbf.writePackedVarint(8, indexes(thing.members.map(([, , role]) => role)));
      pbf.writePackedSVarint(9, deltas(thing.members.map(([, ref]) => ref)));
      pbf.writePackedVarint(
        10,
        thing.members.map(([type]) => Number(type === 'way')),
      );
    }
  });
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const field = 'lat' in thing ? 1 : 'refs' in thing ? 3 : 4;
  const group = message((pbf) => pbf.writeBytesField(field, object));
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

/** An OpenStreetMap PBF file with one block for each thing, in the order given. */
export function pbfFile(things: Thing[], { compressed = true } = {}) {
  const frame = (type: string, block: Uint8Array) => {
    const blob = message((pbf) =>
      compressed ? pbf.writeBytesField(3, deflateSync(block)) : pbf.writeBytesField(1, block),
    );
    const header = message((pbf) => {
      pbf.writeStringField(1, type);
      pbf.writeVarintField(3, blob.length);
    });
    return [Buffer.of(0, 0, 0, header.length), header, blob];
  };
  const header = message((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    ...frame('OSMHeader', header),
    ...things.flatMap((thing) => frame('OSMData', dataBlock(thing))),
  ]);
}
