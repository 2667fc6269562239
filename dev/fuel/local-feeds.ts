import { createReadStream, statSync } from 'node:fs';
import { checkFileSize, type FeedFile } from '../../server/fuel/feed-file';
import type { Feed } from '../../server/fuel/import-feed';
import type { CountryCode } from '../../src/domain/countries';
import type { LocalDate } from '../../src/domain/local-date';

/** The conventional names of each feed's files, in the order in which they are passed. */
export const FEED_FILE_NAMES: Record<CountryCode, string[]> = {
  MX: ['places.xml', 'prices.xml'],
  AR: ['precios.csv'],
};

/** Noon in UTC falls on the same date in both countries. */
export function toNoonEpochMs(date: LocalDate): number {
  return Date.parse(`${date}T12:00Z`);
}

export function createDiskFeed(country: CountryCode, paths: string[]): Feed {
  const files = paths.map((path) => ({
    name: path,
    readBytes() {
      checkFileSize(statSync(path).size);
      return createReadStream(path);
    },
  }));
  return assembleFeed(country, files);
}

export function createMemoryFeed(country: CountryCode, contents: (string | Uint8Array)[]): Feed {
  const files = FEED_FILE_NAMES[country].map((name, index) => ({
    name,
    readBytes: () => [Buffer.from(contents[index] ?? '')],
  }));
  return assembleFeed(country, files);
}

function assembleFeed(country: CountryCode, files: FeedFile[]): Feed {
  const [first, second, third] = files;
  if (country === 'MX' && first && second && !third) return { country, files: [first, second] };
  if (country === 'AR' && first && !second) return { country, files: [first] };
  throw new Error(
    `The ${country} feed is ${FEED_FILE_NAMES[country].join(' then ')}; got ${files.length} file(s)`,
  );
}
