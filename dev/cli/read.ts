import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { type } from 'arktype';
import { COUNTRY_CODES } from '../../src/domain/countries';
import { type Recording, readRecordings, recordingSchema } from '../recognition/read-recordings';

const USAGE = 'Usage: npm run read -- SCREENSHOT [--text], or npm run read -- RECORDINGS.jsonl';

const parseRecording = type('string.json.parse').to(recordingSchema);

async function loadRecordings(path: string): Promise<Recording[]> {
  const lines = (await readFile(path, 'utf8')).split('\n').map((line) => line.trim());
  return lines.flatMap((line, index) => {
    if (!line) return [];
    const recording = parseRecording(line);
    if (recording instanceof type.errors) throw new Error(`Line ${index + 1}: ${recording.summary}`);
    return [recording];
  });
}

/** A screenshot does not name its country, so it is read as each, and the one whose fares fit is kept. */
async function readScreenshot(path: string) {
  // Loading the engine takes a second, which recorded text does not need.
  const { assertImageSize, recognizeText } = await import('../recognition/recognize-text');
  assertImageSize((await stat(path)).size);
  const { lines, boxes } = await recognizeText(await readFile(path));
  const recordings = COUNTRY_CODES.map((country) => ({ country, frames: [{ ms: 0, lines, boxes }] }));
  const results = await readRecordings(recordings);
  const index = Math.max(
    0,
    results.findIndex(({ offers }) => offers.length > 0),
  );
  return { recording: recordings[index], result: results[index] };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { text: { type: 'boolean' } },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (!(await stat(path).catch(() => undefined))?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (path.endsWith('.jsonl')) {
    for (const result of await readRecordings(await loadRecordings(path)))
      console.log(JSON.stringify(result));
  } else {
    const { recording, result } = await readScreenshot(path);
    console.log(JSON.stringify(values.text ? recording : result));
  }
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
