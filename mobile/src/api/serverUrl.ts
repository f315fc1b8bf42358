/** The server's address with no closing slash. It is fixed when the app is built. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
