import { randomUUID } from 'node:crypto';
import { TICKET_STEPS } from '@service-tracking/domain/tickets/status';
import type { TestClient } from './testClient';

/** Her number is read as in a Turkish shop, which is what the test server makes. */
export const CUSTOMER = { name: 'Işık Kaya', phone: '0501 234 56 78', email: 'isik@example.com' };

export function ticketRequest(fields: object = {}) {
  const device = { category: 'Phone', brand: 'Fairphone', model: '5', fault: 'Cracked screen' };
  return { id: randomUUID(), customer: CUSTOMER, ...device, ...fields };
}

export function createTicket(clerk: TestClient, fields: object = {}) {
  return clerk.ok('POST', '/tickets', ticketRequest(fields));
}

/** Moves a ticket forward, step by step, until it has that status. */
export async function advanceTicket(clerk: TestClient, id: string, status: string) {
  let ticket = await clerk.ok('GET', `/tickets/${id}`);
  while (ticket.status !== status) {
    const to = TICKET_STEPS[TICKET_STEPS.indexOf(ticket.status) + 1];
    ticket = await clerk.ok('POST', `/tickets/${id}/status`, { from: ticket.status, to });
  }
  return ticket;
}
