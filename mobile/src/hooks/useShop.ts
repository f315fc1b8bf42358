import type { Shop } from '@service-tracking/domain/shops/schemas';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchShop } from '../api/shop.api';

export const shopQuery = queryOptions({ queryKey: ['shop'], queryFn: fetchShop });

/** The shop's settings and plan, for every role. */
export function useShop(): UseQueryResult<Shop> {
  return useQuery(shopQuery);
}
