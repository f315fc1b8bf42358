import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False when there is no network, and also when only our server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
