import { z } from 'zod';
import { storedValue, type StoredValue } from '../store/storage';

/** Whether this user has accepted the app's own explanation on this phone. */
export function storedConsent(staffId: string): StoredValue<true> {
  return storedValue(`location.consent.${staffId}`, z.literal(true));
}
