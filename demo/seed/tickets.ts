import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@service-tracking/domain/common/time';
import type {
  AddWorkRequest,
  CreateTicketRequest,
} from '@service-tracking/domain/tickets/requests';
import type { Ticket } from '@service-tracking/domain/tickets/schemas';
import { TICKET_STEPS, type TicketStatus } from '@service-tracking/domain/tickets/status';
import type { ApiClient } from '../apiClient';
import { Office } from '../crew/office';
import { Random } from '../random';
import type { Script, Timeline } from '../timeline';
import { CENTRE } from '../town/plane';
import type { Town } from '../town/town';
import type { Shop } from './shop';

const ARRIVAL_GAP_MS = 14 * MINUTE;
const STEP_GAP_MS = 11 * MINUTE;

interface Repair {
  intake: Omit<CreateTicketRequest, 'id'>;
  /** Logged one after another, each before a move. */
  work?: Omit<AddWorkRequest, 'id'>[];
  reaches: TicketStatus;
  /** The title of a job at the customer's home. */
  visit?: string;
}

// Ofcom keeps these numbers for fiction.
const customer = (name: string, line: number, email?: string) => ({
  name,
  phone: `0113 496 0${line}`,
  email,
});
const device = (category: string, brand: string, model: string) => ({ category, brand, model });
const shown = (text: string, cost?: string) => ({ text, cost, visibleToCustomer: true });
const internal = (text: string, cost?: string) => ({ text, cost, visibleToCustomer: false });

const NIAMH = customer('Niamh Brennan', 214, 'niamh@example.com');

/** In the order in which they come in. */
const REPAIRS: Repair[] = [
  {
    intake: {
      customer: NIAMH,
      ...device('Laptop', 'Lenovo', 'ThinkPad T14'),
      fault: 'Does not charge unless the plug is held at an angle',
      accessories: ['Charger'],
      estimate: '55',
    },
    work: [shown('The charging port is loose'), shown('Fitted a new port', '55')],
    reaches: 'delivered',
  },
  {
    intake: {
      customer: customer('João Pereira', 387, 'joao@example.com'),
      ...device('Phone', 'Samsung', 'Galaxy S22'),
      serial: '356938035643809',
      fault: 'Cracked screen. The lower half does not respond to touch',
      accessories: ['Case'],
      condition: 'Scuffed on the top left corner',
      estimate: '129',
      unlockType: 'pattern',
      unlockValue: '1478963',
    },
    work: [
      shown('The display is broken. The frame and board are sound'),
      internal('Display taken from stock', '71.40'),
      shown('Fitted and tested a new display', '129'),
    ],
    reaches: 'ready',
  },
  {
    intake: {
      customer: customer('Arthur Pell', 502),
      ...device('Tablet', 'Amazon', 'Fire HD 8'),
      fault: 'Fell into the bath',
    },
    work: [shown('The board is corroded. A repair would cost more than a new tablet')],
    reaches: 'cancelled',
  },
  {
    intake: {
      customer: customer('Işık Aydın', 645, 'isik@example.com'),
      ...device('Television', 'LG', '55UQ7500'),
      fault: 'Sound but no picture',
      accessories: ['Remote control'],
      estimate: '95',
    },
    work: [shown('Two backlight strips have failed')],
    reaches: 'repairing',
    visit: 'Return and mount the television',
  },
  {
    intake: {
      customer: customer('Priya Nair', 771, 'priya@example.com'),
      ...device('Phone', 'Apple', 'iPhone 13'),
      fault: 'The battery is flat by noon',
      estimate: '69',
      unlockType: 'pin',
      unlockValue: '004512',
    },
    work: [shown('The battery holds 68% of its capacity')],
    reaches: 'awaiting_approval',
  },
  {
    intake: {
      customer: customer('Marek Zieliński', 838),
      ...device('Console', 'Nintendo', 'Switch'),
      fault: 'The left stick drifts',
      accessories: ['Two controllers', 'Carrying case'],
    },
    reaches: 'diagnosing',
  },
  {
    intake: {
      customer: NIAMH,
      ...device('Coffee machine', 'DeLonghi', 'Dedica'),
      fault: 'Leaks from underneath',
    },
    reaches: 'received',
  },
];

function wayTo(status: TicketStatus): TicketStatus[] {
  if (status === 'cancelled') return ['diagnosing', 'cancelled'];
  return TICKET_STEPS.slice(1, TICKET_STEPS.indexOf(status) + 1);
}

async function* carryOut(
  counter: ApiClient,
  { intake, work = [], reaches }: Repair,
  timeline: Timeline,
  onIntake: (ticket: Ticket) => Promise<void>,
): Script {
  let ticket = await counter.call<Ticket>('POST', '/tickets', { id: randomUUID(), ...intake });
  await onIntake(ticket);
  const path = `/tickets/${ticket.id}`;
  for (const [step, to] of wayTo(reaches).entries()) {
    yield timeline.now() + STEP_GAP_MS;
    const entry = work[step - 1];
    if (entry) await counter.call('POST', `${path}/work`, { id: randomUUID(), ...entry });
    ticket = await counter.call('POST', `${path}/status`, { from: ticket.status, to });
  }
}

/** Puts the counter's morning on the timeline. It leaves one ticket in each status. */
export function seedTickets({ staff }: Shop, town: Town, timeline: Timeline): void {
  const office = new Office(staff.counter, town, new Random(2));
  async function bookVisit(title: string, { id: ticketId, customerId }: Ticket): Promise<void> {
    const job = await office.book(staff.technician.staffId, Date.now() + 3 * HOUR, CENTRE);
    await staff.counter.updateJob(job.id, { title, ticketId, customerId });
  }

  REPAIRS.forEach((repair, turn) => {
    const script = carryOut(staff.counter, repair, timeline, async (ticket) => {
      if (repair.visit) await bookVisit(repair.visit, ticket);
    });
    timeline.add(script, timeline.now() + turn * ARRIVAL_GAP_MS);
  });
}

/** The number of the ticket with most to show. A replay has none. */
export async function trackingNoToTry({ staff }: Shop): Promise<string | undefined> {
  const { items } = await staff.counter.call<{ items: Ticket[] }>('GET', '/tickets?status=ready');
  return items[0]?.trackingNo;
}
