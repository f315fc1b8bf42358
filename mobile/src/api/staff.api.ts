import type {
  Invite,
  ResetCode,
  Role,
  StaffListing,
} from '@service-tracking/domain/accounts/schemas';
import type { Page } from '@service-tracking/domain/common/fields';
import { apiClient } from './client';

export async function fetchStaff(): Promise<StaffListing[]> {
  return (await apiClient.get<Page<StaffListing>>('/staff')).data.items;
}

export async function changeRole(id: string, role: Role): Promise<void> {
  await apiClient.patch(`/staff/${id}`, { role });
}

export async function removeStaff(id: string): Promise<void> {
  await apiClient.delete(`/staff/${id}`);
}

export async function createResetCode(id: string): Promise<ResetCode> {
  return (await apiClient.post<ResetCode>(`/staff/${id}/reset-code`)).data;
}

export async function fetchInvites(): Promise<Invite[]> {
  return (await apiClient.get<Page<Invite>>('/invites')).data.items;
}

export async function createInvite(role: Role): Promise<Invite> {
  return (await apiClient.post<Invite>('/invites', { role })).data;
}

export async function revokeInvite(id: string): Promise<void> {
  await apiClient.delete(`/invites/${id}`);
}
