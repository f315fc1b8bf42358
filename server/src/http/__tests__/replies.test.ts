import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { PASSWORD } from '../../__tests__/support/testClient';
import { serverForFile } from '../../__tests__/support/testServer';

const server = await serverForFile();

test.each([
  ['an unknown route', '/nothing', '{}', 'application/json', 404],
  ['broken JSON', '/auth/sign-in', '{"email":', 'application/json', 400],
  ['no body', '/auth/sign-in', '', 'application/json', 400],
  ['a form', '/auth/sign-in', 'a=b', 'application/x-www-form-urlencoded', 400],
  ['a broken path', '/shifts/%E0%A4%A/end', '{}', 'application/json', 400],
])('%s gets the usual error body', async (_, path, body, type, status) => {
  const response = await fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

test('an overlong tracking number is just not found', async () => {
  const track = (number: string) => server.anyone.call('GET', `/public/track/${number}`);
  const [unknown, overlong] = [await track('22222222'), await track('2'.repeat(5000))];
  expect([overlong.status, overlong.body]).toEqual([404, unknown.body]);
});

test('no reply may be cached', async () => {
  const { headers } = await (await server.createShop()).call('GET', '/staff/positions');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the log holds no secret and no coordinate, even of a query that fails', async () => {
  const { admin, technician } = await server.createTeam();
  await technician.sendPings((await technician.startShift()).id, [{ lat: 41.012345 }]);
  await admin.call('GET', '/geo/reverse?lat=41.012345&lng=28.98');
  await server.services.db.execute(sql`alter table jobs add constraint broken check (lat < 0)`);
  const reply = await admin.call('POST', '/jobs', admin.jobFor(technician, { lat: 41.012345 }));
  expect(reply).toMatchObject({ status: 500, body: { code: 'internal' } });

  const log = server.logLines.join('');
  expect(log).toContain('violates check constraint');
  expect(log).toContain('"route":"/pings"');
  const { accessToken, refreshToken, email } = technician.session;
  for (const secret of ['41.012345', PASSWORD, accessToken, refreshToken, email]) {
    expect(log).not.toContain(secret);
  }
});
