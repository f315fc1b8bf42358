import { basename } from 'node:path';
import type { Database } from '../../persistence/database';
import { readExtract } from './osm/readExtract';
import { storeRegion, type StoredRegion } from './storeRegion';

const OSM_CREDIT = '© OpenStreetMap contributors';

interface ImportProgress {
  onRead: (share: number) => void;
  onStored: (rows: number) => void;
}

/** `Monaco-latest.osm.pbf`, `monaco-270105.osm.pbf` and `monaco (1).pbf` are all one region. */
function regionNameOf(file: string): string {
  return basename(file)
    .toLowerCase()
    .replace(/(?<=.)(-latest|-\d{6}|-\d{8}| ?\(\d+\)|\.osm|\.pbf)+$/, '');
}

/** Nothing is stored until the whole file has been read. */
export async function importExtract(
  db: Database,
  file: string,
  { onRead, onStored }: ImportProgress,
): Promise<StoredRegion & { name: string }> {
  const name = regionNameOf(file);
  const places = await readExtract(file, onRead);
  return { name, ...(await storeRegion(db, { name, credit: OSM_CREDIT, places }, onStored)) };
}
