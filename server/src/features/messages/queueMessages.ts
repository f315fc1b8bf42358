import { CHANNELS, type Channel } from '@service-tracking/domain/messages/schemas';
import { fillTemplate, STATUS_WORDS } from '@service-tracking/domain/messages/templates';
import { deviceName } from '@service-tracking/domain/tickets/describe';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { onlyRow, type Db } from '../../persistence/database';
import { customers, notifications, shops, tickets } from '../../persistence/schema';

export interface TicketOfShop {
  shopId: string;
  id: string;
}

/** Retried after a newer one, a message would tell the customer a status that has passed. */
async function dropRetries(
  tx: Db,
  ticket: TicketOfShop,
  channels: readonly Channel[],
): Promise<void> {
  await tx
    .update(notifications)
    .set({ state: 'failed', error: 'A newer message took its place', nextAttemptAt: null })
    .where(
      and(
        eq(notifications.shopId, ticket.shopId),
        eq(notifications.ticketId, ticket.id),
        inArray(notifications.channel, channels),
        eq(notifications.state, 'queued'),
        isNotNull(notifications.error),
      ),
    );
}

/**
 * Queues the news of a ticket as it now stands, on each channel for which its customer has an
 * address, and says how many that made. Call it in the transaction that changed the ticket.
 */
export async function queueMessages(
  tx: Db,
  { shopId, id: ticketId }: TicketOfShop,
  now: number,
  channels: readonly Channel[] = CHANNELS,
): Promise<number> {
  const { ticket, customer, shop } = onlyRow(
    await tx
      .select({ ticket: tickets, customer: customers, shop: shops })
      .from(tickets)
      .innerJoin(customers, eq(customers.id, tickets.customerId))
      .innerJoin(shops, eq(shops.id, tickets.shopId))
      .where(and(eq(tickets.shopId, shopId), eq(tickets.id, ticketId))),
  );
  const values = {
    name: customer.name,
    trackingNo: ticket.trackingNo,
    device: deviceName(ticket),
    status: STATUS_WORDS[ticket.status],
    shopName: shop.name,
  };
  const subject = fillTemplate('{shopName}: {trackingNo}, {status}', values);
  const addresses = { sms: customer.phone, email: customer.email };
  const templates = { sms: shop.smsTemplate, email: shop.emailTemplate };

  const rows = channels.flatMap((channel) => {
    const to = addresses[channel];
    const body = fillTemplate(templates[channel], values);
    return to ? { shopId, ticketId, channel, to, subject, body, at: now, nextAttemptAt: now } : [];
  });
  await dropRetries(tx, ticket, channels);
  if (rows.length > 0) await tx.insert(notifications).values(rows);
  return rows.length;
}
