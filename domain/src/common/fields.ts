import { z } from 'zod';

export const uuid = z.guid('Must be a UUID').toLowerCase();

// Some languages leave out the seconds when they are zero.
const ISO_TIME = [null, z.TimePrecision.Minute]
  .map((precision) => z.regexes.datetime({ offset: true, precision }).source)
  .join('|');

export const instant = z
  .stringFormat('date-time', new RegExp(ISO_TIME), 'Must be an ISO 8601 time with a zone')
  .refine((time) => time >= '1970-01-02' && time < '9999', 'Must lie between 1970 and 9999');

export const latitude = z
  .number('Latitude must be a number')
  .min(-90, 'Latitude must lie between -90 and 90')
  .max(90, 'Latitude must lie between -90 and 90');

export const longitude = z
  .number('Longitude must be a number')
  .min(-180, 'Longitude must lie between -180 and 180')
  .max(180, 'Longitude must lie between -180 and 180');

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const INVISIBLE = /^[\s\p{Cf}]+$/u;

/** Text that a person typed, which may be empty. Outer spaces are dropped. */
export function freeText(maxLength: number): z.ZodString {
  return z
    .string({ error: ({ input }) => ((input ?? null) === null ? 'Required' : 'Must be a string') })
    .overwrite((text) => (INVISIBLE.test(text) ? '' : text.trim()))
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored');
}

export function requiredText(maxLength: number): z.ZodString {
  return freeText(maxLength).min(1, 'Required');
}

const INVALID_EMAIL = 'Enter a valid e-mail';

/** An address pasted from a contact card brings direction marks along. */
export const emailOrEmpty = freeText(254)
  .overwrite((text) => text.replace(/\p{Cf}/gu, '').trim())
  .toLowerCase()
  .refine((text) => text === '' || z.regexes.email.test(text), INVALID_EMAIL);

export const email = emailOrEmpty.min(1, INVALID_EMAIL);

export const idParams = z.object({ id: uuid });

export const MAX_PAGE_SIZE = 200;

const cursor = z
  .string()
  .regex(/^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Pass on nextCursor unchanged')
  .transform((text) => ({ time: parseInt(text), id: text.slice(text.indexOf('_') + 1) }));

export const pageQuery = z.object({
  cursor: cursor.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
