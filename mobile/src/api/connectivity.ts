import { configure, addEventListener, refresh } from '@react-native-community/netinfo';
import { SECOND } from '@service-tracking/domain/common/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ApiError } from './apiError';
import { apiClient } from './client';
import { serverUrl } from './serverUrl';

// "Online" means that our own server answers. NetInfo's default would ask a third party.
configure({
  useNativeReachability: false,
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  // A Wi-Fi portal answers 200 too, but with a page.
  reachabilityTest: async ({ ok, headers }) =>
    ok && String(headers.get('content-type')).includes('json'),
  reachabilityShortTimeout: 5 * SECOND,
  reachabilityLongTimeout: 60 * SECOND,
});

onlineManager.setEventListener((setOnline) =>
  addEventListener(({ isInternetReachable }) => {
    // Null while a check is under way.
    if (isInternetReachable !== null) setOnline(isInternetReachable);
  }),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    if (state === 'active') void refresh();
  });
  return () => subscription.remove();
});

// A request that gets no answer brings the next check forward.
apiClient.interceptors.response.use(undefined, (error: ApiError) => {
  if (error.unreachable && onlineManager.isOnline()) void refresh();
  throw error;
});
