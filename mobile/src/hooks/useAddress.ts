import { HOUR } from '@service-tracking/domain/common/time';
import type { Point } from '@service-tracking/domain/geo/distance';
import type { ReverseAddress } from '@service-tracking/domain/geo/schemas';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getAddressAt } from '../api/geo.api';

/** About a metre: points closer than that share one lookup. */
const roughly = (degrees: number): number => Number(degrees.toFixed(5));

/** The address at a point. It fails at once, since every screen can do without. */
export function useAddressAt(point: Point | null): UseQueryResult<ReverseAddress> {
  const spot = point && { lat: roughly(point.lat), lng: roughly(point.lng) };
  return useQuery({
    queryKey: ['address', spot],
    queryFn: spot ? ({ signal }) => getAddressAt(spot, signal) : skipToken,
    networkMode: 'always',
    retry: false,
    staleTime: HOUR,
    gcTime: HOUR,
    meta: { persist: false },
  });
}

/** Whose data a saved or typed address holds, if it came from the lookup at that point. */
export function useAddressCredit(address: string, point: Point | null): string | undefined {
  const { data } = useAddressAt(point);
  return data?.address && address.includes(data.address) ? data.credit : undefined;
}
