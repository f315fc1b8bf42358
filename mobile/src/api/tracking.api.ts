import type { TrackedTicket } from '@service-tracking/domain/tickets/schemas';
import { deviceId } from '../store/deviceId';
import { apiClient } from './client';

export async function trackTicket(trackingNo: string): Promise<TrackedTicket> {
  // In a browser that blocks storage, the server goes by the network address.
  const headers = { 'X-Device-Id': await deviceId().catch(() => undefined) };
  const url = `/public/track/${encodeURIComponent(trackingNo)}`;
  return (await apiClient.get<TrackedTicket>(url, { headers, asStaffId: null })).data;
}
