import { z } from 'zod';
import { email, freeText, instant, requiredText, uuid } from '../common/fields';

export const ROLES = ['admin', 'counter', 'technician'] as const;
export const roleSchema = z.enum(ROLES, 'Choose a role');
export type Role = z.infer<typeof roleSchema>;

const MAX_PASSWORD_LENGTH = 200;

export const currentPassword = z
  .string('Required')
  .min(1, 'Required')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
export const newPassword = currentPassword.min(8, 'Use at least 8 characters');

/** A code that is read out or pasted: case, spaces and dashes make no difference. */
export const typedCode = freeText(40)
  .overwrite((code) => code.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase())
  .min(1, 'Required');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const shopLocaleSchema = z.object({
  country: freeText(20)
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as GB'),
  timeZone: freeText(64).refine(isTimeZone, 'Use a time zone such as Europe/London'),
  currency: freeText(20)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as EUR'),
});

const newAccount = { email, password: newPassword, displayName: requiredText(80) };

export const createShopSchema = z.object({
  ...newAccount,
  shopName: requiredText(120),
  ...shopLocaleSchema.shape,
});
export type CreateShopRequest = z.infer<typeof createShopSchema>;

export const signInSchema = z.object({ email, password: currentPassword });
export type SignInRequest = z.infer<typeof signInSchema>;

export const joinSchema = z.object({ inviteCode: typedCode, ...newAccount });
export type JoinRequest = z.infer<typeof joinSchema>;

export const refreshSchema = z.object({ refreshToken: requiredText(200) });

export const staffSchema = z.object({
  id: uuid,
  shopId: uuid,
  role: roleSchema,
  displayName: z.string(),
});
export type Staff = z.infer<typeof staffSchema>;

/** What every screen needs to know of the shop. */
export const shopSummarySchema = z.object({
  id: uuid,
  name: z.string(),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
});
export type ShopSummary = z.infer<typeof shopSummarySchema>;

export const identitySchema = z.object({
  staff: staffSchema,
  shop: shopSummarySchema,
  email: z.string(),
});
export type Identity = z.infer<typeof identitySchema>;

export const sessionSchema = identitySchema.extend({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

export const roleRequestSchema = z.object({ role: roleSchema });

export const inviteSchema = z.object({
  id: uuid,
  code: z.string(),
  role: roleSchema,
  expiresAt: instant,
});
export type Invite = z.infer<typeof inviteSchema>;

export const staffListingSchema = staffSchema.extend({ email: z.string() });
export type StaffListing = z.infer<typeof staffListingSchema>;
