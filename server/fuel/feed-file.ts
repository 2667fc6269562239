/** One document of a government feed. */
export interface FeedFile {
  /** Its URL or path, for messages. */
  name: string;
  readBytes(): AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** A feed that must not replace the last good snapshot. */
export class FeedRefusedError extends Error {
  constructor(files: readonly FeedFile[], reason: string) {
    super(`Refused ${files.map((file) => file.name).join(' and ')}: ${reason}`);
  }
}

const BYTES_PER_MB = 1_000_000;
const MAX_FILE_MB = 100;
// Mexico sends its XML as text/html, so only the content tells an error page from the feed.
const HTML_PATTERN = /^\s*<(!doctype html|html)/i;

/** Streams the file's text to `parseText`, and rethrows any failure as a `FeedRefusedError`. */
export async function parseFeedFile<Value>(
  file: FeedFile,
  parseText: (text: AsyncIterable<string>) => Promise<Value>,
): Promise<Value> {
  try {
    return await parseText(readText(file));
  } catch (error) {
    throw new FeedRefusedError([file], describeError(error));
  }
}

async function* readText(file: FeedFile): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let byteCount = 0;
  for await (const chunk of file.readBytes()) {
    checkFileSize(byteCount + chunk.length);
    const text = decoder.decode(chunk, { stream: true });
    if (byteCount === 0 && HTML_PATTERN.test(text)) throw new Error('the file is an HTML page');
    byteCount += chunk.length;
    yield text;
  }
  if (byteCount === 0) throw new Error('the file is empty');
  yield decoder.decode();
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MB * BYTES_PER_MB) throw new Error(`the file exceeds ${MAX_FILE_MB} MB`);
}

/** Includes the causes, because `fetch` itself says only "fetch failed". */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}
