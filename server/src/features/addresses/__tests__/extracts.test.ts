import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addressAccuracy } from '../../../../../bench/addressAccuracy';
import { startTestServer } from '../../../__tests__/support/testServer';
import { importExtract } from '../importExtract';

describe.skipIf(!process.env.TEST_DATA_DIR)('real OpenStreetMap extracts', () => {
  it.each(['liechtenstein', 'baltimore-unsorted', 'heidelberg-roads', 'monaco'])(
    'a point on a known address in %s gives that address',
    { timeout: 180_000 },
    async (name) => {
      const { services, close } = await startTestServer();
      onTestFinished(close);
      const file = join(process.env.TEST_DATA_DIR, 'osm', `${name}.osm.pbf`);
      await importExtract(services.db, file, { onRead: () => {}, onStored: () => {} });

      const { right, of } = await addressAccuracy(services.db, file);
      expect(of).toBeGreaterThan(200);
      expect(right / of).toBeGreaterThanOrEqual(0.95);
    },
  );
});
