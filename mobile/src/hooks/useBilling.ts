import type { Plan } from '@service-tracking/domain/shops/plan';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { billing } from '../api/billing';
import { shopQuery } from './useShop';

export function useBilling(action: 'purchase' | 'restore'): UseMutationResult<Plan, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => billing[action](),
    onSuccess: () => queryClient.invalidateQueries(shopQuery),
  });
}
