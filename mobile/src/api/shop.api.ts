import { shopSchema, type Shop, type ShopChanges } from '@service-tracking/domain/shops/schemas';
import { apiClient } from './client';

export async function fetchShop(): Promise<Shop> {
  return shopSchema.parse((await apiClient.get('/shop')).data);
}

export async function updateShop(changes: ShopChanges): Promise<Shop> {
  return shopSchema.parse((await apiClient.patch('/shop', changes)).data);
}
