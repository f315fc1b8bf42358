import { apiClient } from '../api/client';
import { currentStaffId, endSession, readRefreshToken } from '../store/sessionStore';
import { sharing } from './sharing';

/** The user's own sign-out. It works offline too: what is unsent waits for their next sign-in. */
export async function signOut(): Promise<void> {
  const staffId = currentStaffId();
  if (staffId === null) return;
  await sharing.goOffShift('sign_out');
  const refreshToken = await readRefreshToken(staffId).catch(() => null);
  await endSession(staffId, 'signed_out');
  if (refreshToken === null) return;
  // The token is gone from this phone, whether or not the server hears of it.
  apiClient.post('/auth/sign-out', { refreshToken }, { asStaffId: null }).catch(() => {});
}
