import { apiClient } from '../api/client';
import { currentStaffId, endSession, readRefreshToken } from '../store/sessionStore';

/** The user's own sign-out. It works offline too. */
export async function signOut(): Promise<void> {
  const staffId = currentStaffId();
  if (staffId === null) return;
  const refreshToken = await readRefreshToken(staffId).catch(() => null);
  await endSession(staffId, 'signed_out');
  if (refreshToken === null) return;
  // The token is gone from this phone, whether or not the server hears of it.
  apiClient.post('/auth/sign-out', { refreshToken }, { asStaffId: null }).catch(() => {});
}
