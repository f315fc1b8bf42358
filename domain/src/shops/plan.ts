import { DAY } from '../common/time';

export const PLANS = ['trial', 'active', 'expired'] as const;
export type Plan = (typeof PLANS)[number];

export const TRIAL_MS = 14 * DAY;
