import type { Shop } from '@service-tracking/domain/shops/schemas';
import { eq } from 'drizzle-orm';
import { Failure, type Outcome } from '../../common/failure';
import { shops } from '../../persistence/schema';
import type { Caller } from '../accounts/caller';
import type { Services } from '../services';
import { readShop } from '../shop/readShop';

const NOT_FOR_SALE = new Failure(
  'forbidden',
  'purchase_unavailable',
  'Plans are set by whoever runs this server. Ask them to activate yours',
);

/** Nobody pays here, so it works only where the operator has asked for it. */
export async function purchaseLocally(services: Services, caller: Caller): Outcome<Shop> {
  if (services.settings.BILLING !== 'local') return NOT_FOR_SALE;
  await services.db.update(shops).set({ plan: 'active' }).where(eq(shops.id, caller.shopId));
  return readShop(services, caller);
}
