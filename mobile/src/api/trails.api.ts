import { MAX_PAGE_SIZE, type Page } from '@service-tracking/domain/common/fields';
import type { Shift } from '@service-tracking/domain/shifts/schemas';
import type { Trail } from '@service-tracking/domain/trails/schemas';
import { apiClient } from './client';

/** One technician's shifts of the last 30 days, latest first. */
export async function getShifts(staffId: string): Promise<Shift[]> {
  const shifts: Shift[] = [];
  let cursor: string | undefined;
  do {
    const params = { staffId, cursor, limit: MAX_PAGE_SIZE };
    const { data } = await apiClient.get<Page<Shift>>('/shifts', { params });
    shifts.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return shifts;
}

export async function getTrail(shiftId: string): Promise<Trail> {
  return (await apiClient.get<Trail>(`/shifts/${shiftId}/trail`)).data;
}
