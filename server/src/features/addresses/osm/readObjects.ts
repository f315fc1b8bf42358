import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform, type OSMOptions } from 'osm-pbf-parser-node';
import { OperatorError } from '../../../operatorError';

export type Tags = Partial<Record<string, string>>;

export type OsmObject = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/** Every PBF file names its first block within these first bytes. */
const SIGNATURE = { text: 'OSMHeader', withinBytes: 32 };

/** The library throws from inside stream callbacks, where no caller could catch it. */
class CatchingParser extends OSMTransform {
  private hasSignature = false;

  constructor(
    private readonly file: string,
    options: OSMOptions,
  ) {
    // A block holds 8,000 objects, so one in hand is enough.
    super(options, { readableHighWaterMark: 1 });
  }

  override _transform(chunk: Buffer, encoding: BufferEncoding, next: TransformCallback): void {
    // Without this, another kind of file is read whole in search of the end of its first block.
    this.hasSignature ||= chunk.subarray(0, SIGNATURE.withinBytes).includes(SIGNATURE.text);
    this.attempt(() => super._transform(chunk, encoding, next), next);
  }

  override _flush(next: TransformCallback): void {
    this.attempt(() => super._flush(next), next);
  }

  private attempt(step: () => void, next: TransformCallback): void {
    const fail = (problem: string): void => next(new OperatorError(`${this.file} ${problem}`));
    if (!this.hasSignature)
      return fail('is not an OpenStreetMap PBF file. Give an .osm.pbf extract.');
    try {
      step();
    } catch (error) {
      fail(
        (error as Error).message.startsWith('inflating')
          ? 'has blocks that are not compressed with zlib. Rewrite it: osmium cat IN -o OUT.osm.pbf'
          : 'is cut off or damaged. Download it again.',
      );
    }
  }
}

/** One pass over a PBF file. `onRead` is told how many bytes have been read. */
export async function readObjects(
  file: string,
  withTags: OSMOptions['withTags'],
  onObject: (object: OsmObject) => void,
  onRead: (bytes: number) => void,
): Promise<void> {
  const source = createReadStream(file);
  await pipeline(source, new CatchingParser(file, { withTags }), async (blocks) => {
    for await (const block of blocks as AsyncIterable<OsmObject[]>) {
      for (const object of block) onObject(object);
      onRead(source.bytesRead);
    }
  });
}
