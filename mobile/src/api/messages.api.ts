import type { Notification, ResendRequest } from '@service-tracking/domain/messages/schemas';
import { apiClient } from './client';

/** Gives all of the ticket's messages, the new ones included. */
export async function resendMessages(
  ticketId: string,
  request: ResendRequest,
): Promise<Notification[]> {
  const url = `/tickets/${ticketId}/notify`;
  return (await apiClient.post<{ notifications: Notification[] }>(url, request)).data.notifications;
}
