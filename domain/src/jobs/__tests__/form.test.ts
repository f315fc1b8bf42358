import { expect, test } from 'vitest';
import { editsIn, jobFormSchema } from '../form';

const BEFORE = {
  title: 'Boiler repair',
  customer: { phone: '0501 234 56 78', name: '', email: '' },
  address: '1 Mill Lane',
  point: '41.01, 28.98',
  assigneeId: 'someone',
  scheduledAt: '2027-03-01T09:00:00.000Z',
  ticketId: null,
};
const edits = (changes: object) => editsIn(jobFormSchema.parse({ ...BEFORE, ...changes }), BEFORE);

test.each(['', '0, 0', 'Mill Lane'])('a typed address with the point %j is refused', (point) => {
  const { error } = jobFormSchema.safeParse({ ...BEFORE, point });
  expect(error?.issues.map(({ path }) => path)).toEqual([['point']]);
});

test('an edit sends only what changed', () => {
  expect(edits({ customer: { ...BEFORE.customer, name: 'Filled in' } })).toEqual({});
  expect(edits({ title: 'Other' })).toEqual({ title: 'Other' });
  expect(edits({ point: '41.01 29' })).toEqual({ lat: 41.01, lng: 29 });
  expect(edits({ customer: { phone: ' ' } })).toEqual({ customerId: null });
});
