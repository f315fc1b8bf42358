import { fileURLToPath } from 'node:url';

/** The same path from `server/src/` and from the bundle in `dist/server/`. */
export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
