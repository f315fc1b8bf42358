import type { Staff } from './schemas';

/** Whether the shop would have no admin without this person. */
export function isLastAdmin(members: Pick<Staff, 'id' | 'role'>[], staffId: string): boolean {
  const admins = members.filter(({ role }) => role === 'admin');
  return admins.length === 1 && admins[0]?.id === staffId;
}
