import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pingUploadSchema } from '../schemas';

const upload = { shiftId: randomUUID(), sentAt: '2027-03-01T09:00:00Z', pings: [{}] };

test.each([null, 'fine', { batteryPercent: -1 }, { charging: 1 }])(
  'a health report of %j does not hold up its pings',
  (health) => {
    expect(pingUploadSchema.parse({ ...upload, health })).toEqual(upload);
  },
);

test('a health report may be absent, or say only some things', () => {
  expect(pingUploadSchema.parse(upload)).toEqual(upload);
  const reported = { ...upload, health: { batteryPercent: 3 } };
  expect(pingUploadSchema.parse(reported)).toEqual(reported);
});
