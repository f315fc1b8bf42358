import { sql } from 'drizzle-orm';
import { inTransaction, onlyRow, preparedQuery } from '../../persistence/database';
import type { Database } from '../../persistence/database';
import { addressRegions } from '../../persistence/schema';
import { OperatorError } from '../../operatorError';
import { bandOf, type Place } from './place';

const BATCH_SIZE = 5000;
const COLUMNS = ['lat', 'lng', 'street', 'houseNumber', 'postcode', 'town', 'country'] as const;

interface Region {
  name: string;
  /** Shown beside each of its addresses. */
  credit: string;
  places: Iterable<Place>;
}

export interface StoredRegion {
  houses: number;
  streetPoints: number;
  /** Whether it took the place of an earlier import. */
  replaced: boolean;
}

const insertPlaces = preparedQuery(
  'insert addresses',
  `insert into addresses (region_id, band, lat, lng, street, house_number, postcode, town, country)
   select $1, * from unnest($2::int[], $3::float8[], $4::float8[], $5::text[], $6::text[],
                            $7::text[], $8::text[], $9::text[])`,
);

// Two extracts may both be called region.osm.pbf, so a namesake goes only if it is the same area.
const deleteEarlierImports = preparedQuery(
  'delete earlier imports',
  `with extents as (
     select region_id, box(point(min(lng), min(lat)), point(max(lng), max(lat))) as extent,
            point(avg(lng), avg(lat)) as middle
     from addresses
     where region_id in (select id from address_regions where name = $2)
     group by region_id
   )
   delete from address_regions
   using extents earlier, extents latest
   where id = earlier.region_id and latest.region_id = $1 and id <> $1
     and latest.extent @> earlier.middle
   returning id`,
);

function* batchesOf(places: Iterable<Place>): Generator<Place[]> {
  const batch: Place[] = [];
  for (const place of places) if (batch.push(place) === BATCH_SIZE) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

/** Stores a region beside the others, in one transaction: lookups see all of it or none. */
export function storeRegion(
  db: Database,
  { name, credit, places }: Region,
  onStored: (rows: number) => void = () => {},
): Promise<StoredRegion> {
  return inTransaction(db, async (tx) => {
    // Imports take turns, or two of one region would both stay. Lookups are not held up.
    await tx.execute(sql`lock table address_regions in exclusive mode`);
    const { id } = onlyRow(await tx.insert(addressRegions).values({ name, credit }).returning());

    let [rows, houses] = [0, 0];
    for (const batch of batchesOf(places)) {
      const columns = COLUMNS.map((column) => batch.map((place) => place[column]));
      await insertPlaces(
        tx,
        id,
        batch.map(({ lat }) => bandOf(lat)),
        ...columns,
      );
      houses += batch.filter(({ houseNumber }) => houseNumber).length;
      onStored((rows += batch.length));
    }
    if (rows === 0) {
      throw new OperatorError(
        `"${name}" has no addresses or named streets. Give a fuller extract.`,
      );
    }

    const earlier = await deleteEarlierImports(tx, id, name);
    await tx.execute(sql`analyze addresses`);
    return { houses, streetPoints: rows - houses, replaced: earlier.length > 0 };
  });
}
