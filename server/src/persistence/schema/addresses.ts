import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** One import. Addresses are public facts, so every shop on the server shares them. */
export const addressRegions = pgTable('address_regions', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull(),
  credit: text().notNull(),
});

/** Houses, and points along streets, which have no number. */
export const addresses = pgTable(
  'addresses',
  {
    regionId: integer()
      .notNull()
      .references(() => addressRegions.id, { onDelete: 'cascade' }),
    /** A thin strip of latitude. With `lng` it lets a plain B-tree find a neighbourhood. */
    band: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    street: text().notNull(),
    houseNumber: text(),
    postcode: text(),
    town: text(),
    country: text(),
  },
  (table) => [index('addresses_by_place').on(table.band, table.lng)],
);
