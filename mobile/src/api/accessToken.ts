import { sessionSchema } from '@service-tracking/domain/accounts/schemas';
import {
  currentStaffId,
  endSession,
  readRefreshToken,
  renewSession,
  useSessionStore,
  type SessionEndReason,
} from '../store/sessionStore';
import { signedOutError, toApiError } from './apiError';
import { createTransport } from './transport';

const END_REASON_BY_CODE: Partial<Record<string, SessionEndReason>> = {
  removed: 'removed',
  signed_out: 'expired',
};

const transport = createTransport();
const refreshesByStaffId = new Map<string, Promise<void>>();

/** The bearer token of this user. Rejects with an ApiError, also if they are no longer signed in. */
export async function getAccessToken(staffId = currentStaffId()): Promise<string> {
  return heldToken(staffId) ?? renewAccessToken(null, staffId);
}

/** Replaces a token that the server answered with 401. Callers at one time share one refresh. */
export async function renewAccessToken(
  refusedToken: string | null,
  staffId = currentStaffId(),
): Promise<string> {
  if (staffId === null || staffId !== currentStaffId()) throw signedOutError();
  if ([null, refusedToken].includes(heldToken(staffId))) {
    const running =
      refreshesByStaffId.get(staffId) ??
      refresh(staffId).finally(() => refreshesByStaffId.delete(staffId));
    refreshesByStaffId.set(staffId, running);
    await running;
  }
  const token = heldToken(staffId);
  if (token === null) throw signedOutError();
  return token;
}

function heldToken(staffId: string | null): string | null {
  return staffId === currentStaffId() ? useSessionStore.getState().accessToken : null;
}

async function refresh(staffId: string): Promise<void> {
  try {
    // Always the stored token: using a successor that never reached the disk would void it.
    const refreshToken = await readRefreshToken(staffId);
    if (refreshToken === null) throw signedOutError();
    const { data } = await transport.post('/auth/refresh', { refreshToken });
    await renewSession(sessionSchema.parse(data));
  } catch (cause) {
    const error = toApiError(cause);
    const endReason = error.status === 401 && END_REASON_BY_CODE[error.code];
    if (endReason) await endSession(staffId, endReason);
    throw error;
  }
}
