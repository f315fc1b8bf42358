import type {
  Invite,
  ResetCode,
  Role,
  StaffListing,
} from '@service-tracking/domain/accounts/schemas';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  changeRole,
  createInvite,
  createResetCode,
  fetchInvites,
  fetchStaff,
  removeStaff,
  revokeInvite,
} from '../api/staff.api';

const INVITES = ['invites'];

export const staffQuery = queryOptions({ queryKey: ['staff'], queryFn: fetchStaff });

export function useStaff(): UseQueryResult<StaffListing[]> {
  return useQuery(staffQuery);
}

function useMemberChange<Input>(
  mutationFn: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  // It bears on jobs, invites, and perhaps the user's own role.
  return useMutation({ mutationFn, onSettled: () => void queryClient.invalidateQueries() });
}

export function useChangeRole(id: string): UseMutationResult<void, Error, Role> {
  return useMemberChange((role) => changeRole(id, role));
}

export function useRemoveStaff(id: string): UseMutationResult<void, Error, void> {
  return useMemberChange(() => removeStaff(id));
}

export function useCreateResetCode(id: string): UseMutationResult<ResetCode, Error, void> {
  return useMutation({ mutationFn: () => createResetCode(id) });
}

export function useInvites(): UseQueryResult<Invite[]> {
  // A code lets its holder into the shop, so it stays off the disk.
  return useQuery({ queryKey: INVITES, queryFn: fetchInvites, meta: { persist: false } });
}

function useInviteChange<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INVITES }),
  });
}

export function useCreateInvite(): UseMutationResult<Invite, Error, Role> {
  return useInviteChange(createInvite);
}

export function useRevokeInvite(): UseMutationResult<void, Error, string> {
  return useInviteChange(revokeInvite);
}
