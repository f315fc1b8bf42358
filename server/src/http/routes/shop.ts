import { ROLES } from '@service-tracking/domain/accounts/schemas';
import { shopSchema } from '@service-tracking/domain/shops/schemas';
import { purchaseLocally } from '../../features/billing/purchase';
import { readShop } from '../../features/shop/readShop';
import { route } from '../route';

export const shopRoutes = [
  route({
    method: 'GET',
    url: '/shop',
    summary: "The shop's settings and plan",
    access: ROLES,
    reply: shopSchema,
    handle: ({ services, caller }) => readShop(services, caller),
  }),
  route({
    method: 'POST',
    url: '/billing/purchase',
    summary: 'Activate the plan without payment, on a server run with BILLING=local',
    access: ['admin'],
    reply: shopSchema,
    handle: ({ services, caller }) => purchaseLocally(services, caller),
  }),
];
