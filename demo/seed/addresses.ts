import { storeRegion } from '../../server/src/features/addresses/storeRegion';
import type { Database } from '../../server/src/persistence/database';
import { TOWN_NAME } from '../town/names';
import { toPoint, type Spot } from '../town/plane';
import type { Town } from '../town/town';

/** Puts the town's houses and streets where `import-addresses` would. */
export async function seedAddresses(db: Database, { houses, network }: Town): Promise<void> {
  const place = (spot: Spot, street: string, houseNumber: string | null) => ({
    ...toPoint(spot),
    street,
    houseNumber,
    postcode: null,
    town: TOWN_NAME,
    country: 'GB',
  });
  const places = [
    ...houses.map(({ centre, street, number }) => place(centre, street, String(number))),
    ...network.streets.flatMap(({ name, line }) => line.map((spot) => place(spot, name, null))),
  ];
  await storeRegion(db, { name: TOWN_NAME, credit: '', places });
}
