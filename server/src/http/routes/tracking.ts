import { trackedTicketSchema } from '@service-tracking/domain/tickets/schemas';
import { z } from 'zod';
import { trackTicket } from '../../features/tracking/trackTicket';
import { addressOf, route } from '../route';

export const trackingRoutes = [
  route({
    method: 'GET',
    url: '/public/track/:trackingNo',
    summary: "A device's status and visible work. Send a lasting X-Device-Id header",
    access: 'public',
    params: z.object({ trackingNo: z.string() }),
    reply: trackedTicketSchema,
    handle: ({ services, params, request }) =>
      trackTicket(services, params.trackingNo, {
        address: addressOf(request),
        deviceId: request.headers['x-device-id']?.toString(),
      }),
  }),
];
