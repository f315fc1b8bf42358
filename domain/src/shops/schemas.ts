import { z } from 'zod';
import { shopSummarySchema } from '../accounts/schemas';
import { instant } from '../common/fields';
import { PLANS } from './plan';

export const shopSchema = shopSummarySchema.extend({
  phone: z.string(),
  address: z.string(),
  smsTemplate: z.string(),
  emailTemplate: z.string(),
  slipTerms: z.string(),
  publicUrl: z.string().nullable().describe('Where customers reach this server, if they can'),
  delivers: z
    .object({ sms: z.boolean(), email: z.boolean() })
    .describe('False where only the stand-in takes the messages'),
  plan: z.enum(PLANS).describe("As of now, by the server's clock"),
  trialEndsAt: instant,
  trialDaysLeft: z.int().describe('0 unless the plan is trial'),
  localPurchase: z.boolean().describe('Whether an admin can activate the plan from the app'),
});
export type Shop = z.infer<typeof shopSchema>;
