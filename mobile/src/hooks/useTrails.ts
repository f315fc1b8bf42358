import { useIsFocused } from '@react-navigation/native';
import { MINUTE } from '@service-tracking/domain/common/time';
import type { Shift } from '@service-tracking/domain/shifts/schemas';
import type { Trail } from '@service-tracking/domain/trails/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiError } from '../api/apiError';
import { getShifts, getTrail } from '../api/trails.api';

/** An ended shift is refreshed too: a phone that was offline sends its pings late. */
function useFreshWhileShown(): { subscribed: boolean; staleTime: number; refetchInterval: number } {
  return { subscribed: useIsFocused(), staleTime: 0, refetchInterval: MINUTE };
}

export function useShifts(staffId: string): UseQueryResult<Shift[], ApiError> {
  return useQuery({
    queryKey: ['shifts', staffId],
    queryFn: () => getShifts(staffId),
    ...useFreshWhileShown(),
  });
}

export function useTrail(shiftId: string): UseQueryResult<Trail, ApiError> {
  return useQuery({
    queryKey: ['trails', shiftId],
    queryFn: () => getTrail(shiftId),
    // A copy on the phone's disk could outlast the 30 days.
    meta: { persist: false },
    gcTime: 10 * MINUTE,
    ...useFreshWhileShown(),
  });
}
