import type { DeleteAccountRequest } from '@service-tracking/domain/accounts/schemas';
import { isLastAdmin } from '@service-tracking/domain/accounts/lastAdmin';
import { eq } from 'drizzle-orm';
import { Failure, type Outcome } from '../../common/failure';
import { inTransaction } from '../../persistence/database';
import { shifts } from '../../persistence/schema';
import type { Services } from '../services';
import { deleteShifts } from '../shifts/shiftRows';
import { deleteShop } from '../shop/deleteShop';
import { dismiss, lockStaffList } from '../staff/members';
import { REMOVED, type Caller } from './caller';
import { confirmPassword } from './ownPassword';

const SHOP_GOES_TOO = new Failure(
  'conflict',
  'last_admin',
  'You are the last admin, so the shop and all its records would go too. Confirm that, or make someone else an admin first',
);

export async function deleteAccount(
  services: Services,
  caller: Caller,
  request: DeleteAccountRequest,
  address: string,
): Outcome<void> {
  const account = await confirmPassword(services, caller, request.password, address);
  if (account instanceof Failure) return account;

  const now = services.clock.now();
  return inTransaction(services.db, async (tx) => {
    const members = await lockStaffList(tx, caller.shopId);
    const member = members.find(({ id }) => id === caller.staffId);
    if (!member) return REMOVED;
    if (isLastAdmin(members, member.id)) {
      return request.deleteShop ? deleteShop(tx, caller.shopId) : SHOP_GOES_TOO;
    }
    await dismiss(tx, member, now);
    return deleteShifts(tx, eq(shifts.staffId, member.id));
  });
}
