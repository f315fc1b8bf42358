import type { Role, Staff, StaffListing } from '@service-tracking/domain/accounts/schemas';
import type { Page } from '@service-tracking/domain/common/fields';
import { and, eq } from 'drizzle-orm';
import { Failure, notFound, type Outcome } from '../../common/failure';
import { inTransaction, type Db } from '../../persistence/database';
import { shops, staff, users } from '../../persistence/schema';
import { WRONG_ROLE, type Caller } from '../accounts/caller';
import { staffColumns } from '../accounts/identity';
import { announce } from '../live/changes';
import type { Services } from '../services';
import { endOpenShift } from '../shifts/endShift';

const LAST_ADMIN = new Failure(
  'conflict',
  'last_admin',
  'A shop needs an admin. Make someone else an admin first',
);

type StaffRow = typeof staff.$inferSelect;

export async function listStaff({ db }: Services, caller: Caller): Promise<Page<StaffListing>> {
  const items = await db
    .select({ ...staffColumns, email: users.email })
    .from(staff)
    .innerJoin(users, eq(users.id, staff.userId))
    .where(eq(staff.shopId, caller.shopId))
    .orderBy(staff.displayName, staff.id);
  return { items, nextCursor: null };
}

/** The shop's active staff, which nobody else can change until the transaction ends. */
export async function lockStaffList(tx: Db, shopId: string): Promise<StaffRow[]> {
  await tx.select({ id: shops.id }).from(shops).where(eq(shops.id, shopId)).for('no key update');
  return tx
    .select()
    .from(staff)
    .where(and(eq(staff.shopId, shopId), eq(staff.active, true)));
}

async function lockMemberToChange(
  tx: Db,
  caller: Caller,
  id: string,
  nextRole: Role | null,
): Outcome<StaffRow> {
  const members = await lockStaffList(tx, caller.shopId);
  const member = members.find((other) => other.id === id);
  if (!member) return notFound('staff member');

  const admins = members.filter(({ role }) => role === 'admin');
  if (nextRole !== 'admin' && admins.every((admin) => admin === member)) return LAST_ADMIN;
  // Another admin may have demoted the caller while this request waited for the lock.
  return admins.some((admin) => admin.id === caller.staffId) ? member : WRONG_ROLE;
}

export function changeRole(
  services: Services,
  caller: Caller,
  id: string,
  role: Role,
): Outcome<Staff> {
  return inTransaction(services.db, async (tx) => {
    const member = await lockMemberToChange(tx, caller, id, role);
    if (member instanceof Failure) return member;

    const { shopId, displayName } = member;
    if (member.role !== role) {
      await tx.update(staff).set({ role }).where(eq(staff.id, id));
      await endOpenShift(tx, id, 'role_changed', services.clock.now());
      await announce(tx, [{ kind: 'staff', shopId, id }]);
    }
    return { id, shopId, role, displayName };
  });
}

export function removeStaff(services: Services, caller: Caller, id: string): Outcome<void> {
  return inTransaction(services.db, async (tx) => {
    const member = await lockMemberToChange(tx, caller, id, null);
    return member instanceof Failure ? member : dismiss(tx, member, services.clock.now());
  });
}

/** Their sessions stay, dead, so that their phone can be told why it was signed out. */
export async function dismiss(
  tx: Db,
  { id, shopId, userId }: StaffRow,
  now: number,
): Promise<void> {
  await tx.update(staff).set({ active: false }).where(eq(staff.id, id));
  if (userId) await tx.delete(users).where(eq(users.id, userId));
  await endOpenShift(tx, id, 'removed', now);
  await announce(tx, [{ kind: 'staff', shopId, id }]);
}
