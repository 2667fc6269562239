import { join } from 'node:path';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { CountryField, LocalDateField } from '../../contract/fields';
import { FUEL_SNAPSHOT_ROUTE } from '../../contract/fuel';
import { type Feed, importFeed } from '../../server/fuel/import-feed';
import { createRemoteFeed } from '../../server/fuel/remote-feed';
import { FuelEnvironment } from '../../server/fuel/settings';
import type { CountryCode } from '../../src/domain/countries';
import { toLocalDate } from '../../src/domain/local-date';
import { createDiskFeed, FEED_FILE_NAMES, toNoonEpochMs } from './local-feeds';
import { createSampleFeed } from './sample-feed';

const DevFuelEnvironment = FuelEnvironment.merge({
  /** `sample`, `government`, or a directory that holds the feed's files. */
  DEV_FUEL_FEED: 'string = "sample"',
  /** The date on which the files were downloaded. */
  'DEV_FUEL_DATE?': LocalDateField,
});

const SnapshotRequest = type({
  params: { country: CountryField },
  query: { phoneEpochMs: 'string.numeric.parse' },
});

/** Runs the real importer for each request, at the time of the simulated phone's movable clock. */
export function addFuelRoute(app: FastifyInstance, environment: Record<string, string | undefined>): void {
  const settings = DevFuelEnvironment.assert({ ...environment });
  const shutdown = new AbortController();

  async function createFeed(country: CountryCode, nowMs: number): Promise<Feed> {
    const source = settings.DEV_FUEL_FEED;
    if (source === 'sample') return createSampleFeed(country, toLocalDate(nowMs));
    if (source === 'government') return createRemoteFeed(country, settings, shutdown.signal);
    const paths = FEED_FILE_NAMES[country].map((name) => join(source, name));
    return createDiskFeed(country, paths);
  }

  app.addHook('onClose', () => shutdown.abort());
  app.get(FUEL_SNAPSHOT_ROUTE, {
    onError: async (_request, _reply, error) => console.error(error.message),
    async handler(request) {
      const { params, query } = SnapshotRequest.assert({ params: request.params, query: request.query });
      const nowMs = settings.DEV_FUEL_DATE
        ? toNoonEpochMs(settings.DEV_FUEL_DATE)
        : Math.round(query.phoneEpochMs);
      const { snapshot } = await importFeed(await createFeed(params.country, nowMs), nowMs);
      return snapshot;
    },
  });
}
