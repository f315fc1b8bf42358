import { useSyncExternalStore } from 'react';
import { onTick, tickTime } from '../store/clock';

/**
 * A value that follows from the server's time, such as the text of an age. The component renders
 * again only when the value changes, not on every tick.
 */
export function useClock<Value extends string | number | boolean | null>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(onTick, () => read(tickTime()));
}
