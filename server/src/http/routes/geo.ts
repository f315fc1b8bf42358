import { ROLES } from '@service-tracking/domain/accounts/schemas';
import { reverseAddressSchema, reverseQuerySchema } from '@service-tracking/domain/geo/schemas';
import { findAddress } from '../../features/addresses/findAddress';
import { route } from '../route';

export const geoRoutes = [
  route({
    method: 'GET',
    url: '/geo/reverse',
    summary: "The address at a point, from the server's own data",
    access: ROLES,
    query: reverseQuerySchema,
    reply: reverseAddressSchema,
    handle: ({ services, query }) => findAddress(services.db, query),
  }),
];
