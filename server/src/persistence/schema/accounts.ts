import { ROLES } from '@service-tracking/domain/accounts/schemas';
import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ofSameShop, time } from './columns';
import { shops } from './shops';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  resetCodeHash: text(),
  resetCodeExpiresAt: time(),
});

/** Someone who is removed loses their user, and keeps this row for the history that names them. */
export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    userId: uuid()
      .unique('staff_user')
      .references(() => users.id, { onDelete: 'set null' }),
    displayName: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [unique('staff_in_shop').on(table.shopId, table.id)],
);

export const staffOfSameShop = ofSameShop(staff);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    /** How often the refresh token has been rotated. The tokens themselves are not stored. */
    generation: integer().notNull().default(0),
    refreshedAt: time().notNull(),
  },
  (table) => [index('sessions_by_staff').on(table.staffId)],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id, { onDelete: 'cascade' }),
    code: text().notNull().unique(),
    role: text({ enum: ROLES }).notNull(),
    expiresAt: time().notNull(),
  },
  (table) => [index('invites_by_shop').on(table.shopId)],
);
