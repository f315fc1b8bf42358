import { randomUUID } from 'node:crypto';
import { TICKET_STEPS } from '@service-tracking/domain/tickets/status';
import { expect, test } from 'vitest';
import { expectAccessible, LOOKS, openApp, screenshot, serverForFile } from './support';
import {
  advanceTicket,
  button,
  createTicket,
  dialogButton,
  dialogClosed,
  dragMouse,
  fillDevice,
  fillNewCustomer,
  openPad,
  saveRegistration,
} from './support/counter';
import { field } from './support/forms';

const server = await serverForFile();
const SMALL_PHONE = {
  name: 'small',
  viewport: { width: 320, height: 568 },
  colorScheme: 'light',
} as const;

const DEVICES = [
  ['Mehmet Demir', 'Tablet', 'Samsung', 'Galaxy Tab S9'],
  ['Zeynep Arslan', 'TV', 'Vestel', '55U9600'],
  ['Maximiliane von Hohenzollern-Sigmaringen', 'Appliance', 'Bosch', 'Series 6 washing machine'],
  ['João Pereira', 'Console', 'Nintendo', 'Switch'],
  ['Elif Şahin', 'Phone', 'Apple', 'iPhone 15'],
  ['Can Yıldız', 'Laptop', 'Lenovo', 'ThinkPad T14'],
];

async function busyShop() {
  const { admin, technician } = await server.createTeam();
  for (const [index, [name, category, brand, model]] of DEVICES.entries()) {
    const { id } = await createTicket(admin, {
      ...{ category, brand, model },
      customer: { name, phone: `0532 111 22 3${index}`, email: 'customer@example.com' },
      fault: 'Turns off after a few minutes.\nIt was dropped last week.',
      serial: 'SN-4471-0093',
      accessories: ['Power cable', 'Manual'],
      estimate: '1250',
      unlockType: 'pattern',
      unlockValue: '14753',
    });
    for (const [text, cost] of [
      ['Replaced the power board', '940'],
      ['Part ordered from the importer'],
    ]) {
      const entry = { id: randomUUID(), text, cost, visibleToCustomer: !!cost };
      await admin.ok('POST', `/tickets/${id}/work`, entry);
    }
    await admin.createJob(technician, { ticketId: id, title: 'Collect the device' });
    await advanceTicket(admin, id, TICKET_STEPS.at(-1 - index)!);
  }
  return admin;
}

test.each([...LOOKS, SMALL_PHONE])(
  'the counter is accessible: $name',
  { timeout: 180_000 },
  async ({ name, ...look }) => {
    const page = await openApp(server, { as: await busyShop(), ...look });
    async function inspect(what: string) {
      await screenshot(page, `tickets-${what}-${name}`);
      await expectAccessible(page);
      expect(await page.evaluate(() => document.body.scrollWidth)).toBe(look.viewport.width);
    }

    await page.getByText('Can Yıldız').waitFor();
    await inspect('list');
    await page.getByText('Maximiliane').click();
    await button(page, 'Step back').waitFor();
    await inspect('detail');
    await button(page, 'Step back').click();
    await inspect('back');
    await dialogButton(page, 'Not now').click();
    await button(page, 'Reveal').click();
    await page.getByRole('img', { name: /^Pattern/ }).waitFor();
    await inspect('revealed');
    await button(page, 'Hide').click();
    await button(page, 'Add work entry').click();
    await inspect('work');
    await dialogButton(page, 'Close').click();
    await page.getByTestId('reveal').scrollIntoViewIfNeeded();
    await inspect('history');
    await button(page, 'Back').click();
    await page.getByText('Mehmet Demir').click();
    await button(page, 'Change status').waitFor();
    await inspect('closed');
    await button(page, 'Back').click();

    await button(page, 'Register device').click();
    await fillNewCustomer(page);
    await inspect('register');
    await fillDevice(page);
    await field(page, 'Estimated price').fill('1,250');
    const place = await openPad(page);
    await dragMouse(page, [...'14753'].map(place));
    await inspect('pad');
    await dialogButton(page, 'Save').click();
    await dialogClosed(page);
    await button(page, 'Remove pattern').scrollIntoViewIfNeeded();
    await inspect('optional');
    await saveRegistration(page);
    await inspect('registered');
  },
);
