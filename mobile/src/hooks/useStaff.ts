import type { Invite, Role, StaffListing } from '@service-tracking/domain/accounts/schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createInvite, fetchInvites, fetchStaff, revokeInvite } from '../api/staff.api';

const INVITES = ['invites'];

export function useStaff(): UseQueryResult<StaffListing[]> {
  return useQuery({ queryKey: ['staff'], queryFn: fetchStaff });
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
