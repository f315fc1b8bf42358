import { and, eq } from 'drizzle-orm';
import type { Db } from '../../persistence/database';
import { staff } from '../../persistence/schema';

export async function isActiveTechnician(
  db: Db,
  shopId: string,
  staffId: string,
): Promise<boolean> {
  const [member] = await db
    .select({ role: staff.role, active: staff.active })
    .from(staff)
    .where(and(eq(staff.shopId, shopId), eq(staff.id, staffId)));
  return member?.role === 'technician' && member.active;
}
