import { z } from 'zod';
import { DAY } from '../common/time';
import { patternProblem } from './pattern';

export const UNLOCK_TYPES = ['none', 'pin', 'pattern'] as const;
export const unlockTypeSchema = z.enum(UNLOCK_TYPES, 'Choose none, pin or pattern');
export type UnlockType = z.infer<typeof unlockTypeSchema>;

/** How long a code outlives its ticket's delivery or cancellation. */
export const UNLOCK_CODE_KEPT_MS = 30 * DAY;

const MAX_CODE_LENGTH = 100;

/** A code is kept exactly as typed: a password may begin with a space, and a PIN with zeros. */
export const unlockFields = {
  unlockType: unlockTypeSchema.optional(),
  unlockValue: z
    .string('Write the code as text')
    .max(MAX_CODE_LENGTH, `Use at most ${MAX_CODE_LENGTH} characters`)
    .nullish(),
};

export interface TypedUnlockCode {
  unlockType?: UnlockType;
  unlockValue?: string | null;
}

/** Never quotes the code. */
export function unlockProblem({ unlockType, unlockValue }: TypedUnlockCode): string | null {
  if (unlockType === 'pattern') return patternProblem(unlockValue ?? '');
  if (unlockType === 'pin') return unlockValue ? null : 'Enter the PIN or password';
  return unlockValue ? 'Say whether this code is a PIN or a pattern' : null;
}

export const unlockCodeSchema = z.object({
  unlockType: unlockTypeSchema.exclude(['none']),
  unlockValue: z.string(),
});
export type UnlockCode = z.infer<typeof unlockCodeSchema>;
