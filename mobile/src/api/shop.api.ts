import { shopSchema, type Shop } from '@service-tracking/domain/shops/schemas';
import { apiClient } from './client';

export async function fetchShop(): Promise<Shop> {
  return shopSchema.parse((await apiClient.get('/shop')).data);
}
