import type { Identity } from '@service-tracking/domain/accounts/schemas';
import { createContext, use } from 'react';

/** Signed-in screens keep their user through this until they unmount, also while signing out. */
export const IdentityContext = createContext<Identity | null>(null);

/** The user and shop of a signed-in screen. */
export function useIdentity(): Identity {
  const identity = use(IdentityContext);
  if (!identity) throw new Error('useIdentity is for signed-in screens');
  return identity;
}
