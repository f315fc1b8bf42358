import { existsSync } from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Failure, notFound } from '../common/failure';
import { sendFailure } from './failures';

export interface WebAppOptions {
  webDir: string;
  basemapFile: string | undefined;
}

const BASEMAP_URL = '/app/basemap.pmtiles';
const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\./;
const NOT_BUILT = new Failure(
  'missing',
  'not_built',
  'The web app is not built. Run "npm run build"',
);

const SELF = "'self'";
const OWN_ORIGIN_ONLY = {
  'default-src': [SELF],
  'style-src': [SELF, "'unsafe-inline'"],
  'font-src': [SELF, 'data:'],
  'img-src': [SELF, 'data:', 'blob:'],
  'worker-src': [SELF, 'blob:'],
  // A shop may serve its own network over plain HTTP.
  'upgrade-insecure-requests': null,
};

/** The app's web build and its base map. Both are public, and hold nothing of any shop. */
export async function webApp(
  app: FastifyInstance,
  { webDir, basemapFile }: WebAppOptions,
): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: { directives: OWN_ORIGIN_ONLY } });
  await app.register(staticFiles, { serve: false, preCompressed: true });

  const hidden = { schema: { hide: true } };
  for (const url of ['/', '/app']) app.get(url, hidden, (_, reply) => reply.redirect('/app/'));

  app.get('/app/map-config.json', hidden, () => ({ basemapUrl: basemapFile ? BASEMAP_URL : null }));

  app.get(BASEMAP_URL, hidden, (_, reply) =>
    basemapFile
      ? reply.sendFile(basename(basemapFile), dirname(basemapFile))
      : sendFailure(reply, notFound('base map')),
  );

  app.get<{ Params: { '*': string } }>('/app/*', hidden, ({ params }, reply) => {
    if (!existsSync(join(webDir, 'index.html'))) return sendFailure(reply, NOT_BUILT);
    // Any path that names no file is one of the app's own screens.
    const file = extname(params['*']) ? params['*'] : 'index.html';
    const caching = HAS_CONTENT_HASH.test(file) ? { maxAge: '1y', immutable: true } : {};
    return reply.sendFile(file, webDir, caching);
  });
}
