import type { Access, Permissions } from './types';

const ALLOWED: Access = { obstacle: null, precise: true };
const DENIED: Access = { obstacle: 'location_denied', precise: true };

async function permissionState(): Promise<PermissionState> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state;
}

export const permissions: Permissions = {
  // Safari and Firefox go on saying "prompt" after a grant for this visit.
  read: async () => ((await permissionState()) === 'denied' ? DENIED : ALLOWED),

  async request() {
    if ((await permissionState()) === 'granted') return ALLOWED;
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(ALLOWED),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? DENIED : ALLOWED),
      );
    });
  },

  openSettings: null,
};
