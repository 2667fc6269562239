import type { CountryCode } from '../../src/domain/countries';
import { checkFileSize, type FeedFile } from './feed-file';
import type { Feed } from './import-feed';
import type { FuelSettings } from './settings';

export function createRemoteFeed(country: CountryCode, settings: FuelSettings, signal: AbortSignal): Feed {
  const createFile = (url: string): FeedFile => ({
    name: url,
    readBytes: () => downloadBytes(url, settings.FUEL_TIMEOUT_MS, signal),
  });
  return country === 'MX'
    ? { country, files: [createFile(settings.FUEL_MX_PLACES_URL), createFile(settings.FUEL_MX_PRICES_URL)] }
    : { country, files: [createFile(settings.FUEL_AR_PRICES_URL)] };
}

async function* downloadBytes(
  url: string,
  timeoutMs: number,
  signal: AbortSignal,
): AsyncGenerator<Uint8Array> {
  // Not `AbortSignal.timeout`: inside `AbortSignal.any`, Node 20 may garbage-collect it before it fires.
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new Error(`the download timed out after ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const { status, headers, body } = await fetch(url, { signal: AbortSignal.any([signal, timeout.signal]) });
    if (status !== 200 || !body) throw new Error(`the response has HTTP status ${status}`);
    checkFileSize(Number(headers.get('content-length')));
    yield* body;
  } finally {
    clearTimeout(timer);
    // Closes the connection of a response that was refused before its end.
    timeout.abort();
  }
}
