import { SECOND } from '@service-tracking/domain/common/time';
import {
  pingReceiptSchema,
  type PingReceipt,
  type PingUpload,
} from '@service-tracking/domain/pings/schemas';
import {
  shiftSchema,
  type EndShiftRequest,
  type Shift,
  type StartShiftRequest,
} from '@service-tracking/domain/shifts/schemas';
import { apiClient } from './client';

// These replies let the queue forget things, so each is checked to be our server's.

export async function postShiftStart(asStaffId: string, body: StartShiftRequest): Promise<Shift> {
  const { data } = await apiClient.post('/shifts', body, { asStaffId });
  return shiftSchema.parse(data);
}

export async function postShiftEnd(
  asStaffId: string,
  shiftId: string,
  body: EndShiftRequest,
): Promise<Shift> {
  const { data } = await apiClient.post(`/shifts/${shiftId}/end`, body, { asStaffId });
  return shiftSchema.parse(data);
}

export async function postPings(asStaffId: string, body: PingUpload): Promise<PingReceipt> {
  const { data } = await apiClient.post('/pings', body, { asStaffId });
  return pingReceiptSchema.parse(data);
}

/** The server's clock, from the Date header. Null if a proxy has taken that away. */
export async function fetchServerTime(): Promise<number | null> {
  const { headers } = await apiClient.get('/health', { asStaffId: null });
  // The header drops the fraction of its second.
  return Date.parse(headers.date) + SECOND / 2 || null;
}
