import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import type { TestMember } from '../../../__tests__/support/testClient';
import { serverForFile } from '../../../__tests__/support/testServer';
import { customers } from '../../../persistence/schema';

const server = await serverForFile();
const ISIK = { name: 'Işık Kaya', phone: '0501 234 56 78', email: 'Isik@Example.com' };

let admin: TestMember;
beforeEach(async () => {
  admin = await server.createShop({ country: 'TR' });
});

const add = (details: object) => admin.call('POST', '/customers', details);
const lookUp = async (phone: string) =>
  (await admin.ok('GET', `/customers/lookup?phone=${encodeURIComponent(phone)}`)).customer;

test('a pasted number with spaces, brackets or direction marks matches the customer', async () => {
  const { body } = await add(ISIK);
  expect(body).toMatchObject({ phone: '+905012345678', email: 'isik@example.com' });
  expect(await lookUp('\u202a+90 (501) 234-56-78\u202c')).toEqual(body);
  expect(await lookUp('0501 234 56 79')).toBeNull();
});

test('a known phone needs no name, and never overwrites the stored customer', async () => {
  const { body } = await add(ISIK);
  expect((await add({ phone: '5012345678' })).body).toEqual(body);
  expect((await add({ ...ISIK, name: 'Other', email: '' })).body).toEqual(body);
});

test('a refusal names its field', async () => {
  const fields = async (details: object) => Object.keys((await add(details)).body.fields);
  expect(await fields({ phone: ISIK.phone, name: ' ' })).toEqual(['name']);
  expect(await fields({ ...ISIK, phone: '0501 234' })).toEqual(['phone']);
  expect(await fields({ ...ISIK, email: 'isik@' })).toEqual(['email']);
});

test('clerks who add one new number at once get one customer', async () => {
  const replies = await Promise.all([...'ABCDEFGH'].map((name) => add({ ...ISIK, name })));
  const stored = await lookUp(ISIK.phone);
  expect(replies.map(({ body }) => body)).toEqual(Array(8).fill(stored));
});

test("a correction keeps the search text right, and cannot take another's number", async () => {
  const { id } = (await add(ISIK)).body;
  await add({ name: 'João', phone: '0501 234 56 79' });
  const correct = (changes: object) => admin.call('PATCH', `/customers/${id}`, changes);

  expect(await correct({ phone: '0501 234 56 79' })).toMatchObject({
    status: 409,
    body: { code: 'phone_taken' },
  });
  expect((await correct({ name: 'Işık Öz' })).body.email).toBe('isik@example.com');
  expect((await correct({ phone: '0501 234 56 70', email: '' })).body.email).toBeNull();
  const [row] = await server.services.db.select().from(customers).where(eq(customers.id, id));
  expect(row.search).toBe('isik oz +905012345670 05012345670');
});
