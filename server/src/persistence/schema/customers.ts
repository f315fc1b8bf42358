import {
  doublePrecision,
  foreignKey,
  index,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { time } from './columns';
import { shops } from './shops';

export const customers = pgTable(
  'customers',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    phone: text().notNull(),
    email: text(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Always `customerSearchText` of this row. */
    search: text().notNull(),
    createdAt: time().notNull(),
  },
  (table) => [
    unique('customer_in_shop').on(table.shopId, table.id),
    unique('customer_phone').on(table.shopId, table.phone),
    index('customers_by_text')
      .using('gin', table.search.op('gin_trgm_ops'))
      .with({ fastupdate: false }),
  ],
);

/** A link that can only point to a customer of the row's own shop. */
export function customerOfSameShop(
  name: string,
  shopId: AnyPgColumn,
  customerId: AnyPgColumn,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [shopId, customerId],
    foreignColumns: [customers.shopId, customers.id],
  }).onDelete('cascade');
}
