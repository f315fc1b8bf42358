import { errorSchema, type ErrorBody } from '@service-tracking/domain/common/errors';
import { SECOND } from '@service-tracking/domain/common/time';
import { isAxiosError } from 'axios';

/** Every failure of a request: a refusal in our server's own words, or `unreachable`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  constructor(
    /** Null when our server gave no answer. */
    readonly status: number | null,
    body: ErrorBody,
    readonly retryAfterMs: number | null = null,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }

  /** No network, a time-out, a locked keychain, or an answer from a proxy or a Wi-Fi portal. */
  get unreachable(): boolean {
    return this.status === null;
  }

  /** Whether the same request may succeed later, so that a queue should keep it. */
  get temporary(): boolean {
    return this.status === null || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export function unreachableError(): ApiError {
  return new ApiError(null, { code: 'unreachable', message: 'The server cannot be reached.' });
}

export function signedOutError(): ApiError {
  return new ApiError(401, { code: 'signed_out', message: 'Sign in again.' });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorSchema.safeParse(response?.data);
  if (!response || !body.success) return unreachableError();
  const retryAfterMs = Number(response.headers['retry-after']) * SECOND;
  return new ApiError(response.status, body.data, retryAfterMs > 0 ? retryAfterMs : null);
}
