import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openApp, screenshot, serverForFile } from './support';

const server = await serverForFile();

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
const offlineBanner = (page: Page) => page.getByText('Offline. Showing what was last saved.');
const returnToForeground = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function openStaffUntilCached(admin) {
  const page = await openApp(server, { as: admin, path: 'staff' });
  await page.waitForFunction(() => localStorage.queryCache?.includes('A counter'));
  return page;
}

test("reload keeps the screen, and the browser's back button works", async () => {
  const page = await openApp(server, { as: await server.createShop(), path: 'account' });
  await page.getByRole('button', { name: /^Staff/ }).click();
  await page.waitForURL('**/app/staff');
  await page.goBack();
  await page.getByRole('tab', { name: 'Settings', selected: true }).waitFor();
  await page.goForward();
  await page.reload();
  await page.getByText('1 person').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
});

test("an admin's address opens a technician's own first tab", async () => {
  const { technician } = await server.createTeam();
  const page = await openApp(server, { as: technician, path: 'staff' });
  await page.getByRole('tab', { name: 'Jobs', selected: true }).waitFor();
  expect(page.url()).toBe(`${server.url}/app/jobs`);
});

test('the offline banner follows the network', async () => {
  const page = await openApp(server, { as: await server.createShop(), path: 'staff' });
  await page.getByText('1 person').waitFor();
  await page.context().setOffline(true);
  await offlineBanner(page).waitFor();
  await page.context().setOffline(false);
  await offlineBanner(page).waitFor({ state: 'detached' });
});

test('with only our server down, a restart shows the saved list under the banner', async () => {
  const { admin } = await server.createTeam();
  const page = await openStaffUntilCached(admin);
  const api = (url: URL) => !url.pathname.startsWith('/app/');
  await page.route(api, (route) => route.abort());
  await page.reload();
  await offlineBanner(page).waitFor();
  await page.getByText('A counter').waitFor();
  await screenshot(page, 'staff-offline');

  await admin.addStaff('technician', 'Joined meanwhile');
  await page.unroute(api);
  await page.getByText('Joined meanwhile').waitFor();
  expect(await offlineBanner(page).count()).toBe(0);
});

test('a role change reshapes the tabs on returning to the app', async () => {
  const { admin, counter } = await server.createTeam();
  let firstRefresh;
  const page = await openApp(server, {
    as: counter,
    prepare: async (blank) => void (firstRefresh = blank.waitForResponse('**/me')),
  });
  await (await firstRefresh).finished();
  await page.getByRole('tab', { name: 'Account' }).waitFor();
  await admin.ok('PATCH', `/staff/${counter.id}`, { role: 'admin' });
  await returnToForeground(page);
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
});

test('signing out leaves nothing of the shop in the browser', async () => {
  const { admin } = await server.createTeam();
  const page = await openStaffUntilCached(admin);
  await page.goto('account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL('**/app/sign-in');
  await expect.poll(() => stored(page)).not.toContain(admin.session.shop.id);
});

test('someone who was removed is signed out, told why, and keeps no records', async () => {
  const { admin } = await server.createTeam();
  const partner = await admin.addStaff('admin');
  const page = await openStaffUntilCached(partner);
  await admin.ok('DELETE', `/staff/${partner.id}`);
  await returnToForeground(page);
  await page.getByText("no longer on this shop's staff").waitFor();
  await expect.poll(() => stored(page)).not.toContain(admin.session.shop.id);
  await screenshot(page, 'sign-in-removed');
});
