import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../persistence/database';
import { staff, users } from '../../persistence/schema';

export type Account = typeof users.$inferSelect & { staffId: string; shopId: string };

/** Someone's sign-in, with the staff record that it opens. */
export async function findAccount(db: Db, which: SQL): Promise<Account | undefined> {
  const [row] = await db
    .select({ user: users, staffId: staff.id, shopId: staff.shopId })
    .from(users)
    .innerJoin(staff, eq(staff.userId, users.id))
    .where(which);
  return row && { ...row.user, staffId: row.staffId, shopId: row.shopId };
}
