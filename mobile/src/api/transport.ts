import { SECOND } from '@service-tracking/domain/common/time';
import { create, type AxiosInstance } from 'axios';
import { toApiError, unreachableError } from './apiError';
import { serverUrl } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 20 * SECOND;

/** A request can outlast its own time-out when the system suspends the app. Another then takes over. */
export const STUCK_MS = 3 * REQUEST_TIMEOUT_MS;

/** Talks to our server as nobody. It yields only JSON or empty replies, and fails only with ApiError. */
export function createTransport(): AxiosInstance {
  const transport = create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  transport.interceptors.response.use(
    (response) => {
      // A Wi-Fi portal answers every request with 200 and its own page.
      const isJson = String(response.headers['content-type']).includes('json');
      if (!isJson && response.status !== 204) throw unreachableError();
      return response;
    },
    (error: unknown) => Promise.reject(toApiError(error)),
  );
  return transport;
}
