import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { type } from 'arktype';
import { COUNTRY_CODES } from '../../src/domain/countries';
import { type Recording, readRecordings, recordingSchema } from '../recognition/read-recordings';

const USAGE =
  'Usage: npm run read -- SCREENSHOT [--country MX|AR] [--text], or npm run read -- RECORDINGS.jsonl';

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

async function recognizeScreenshot(path: string, country: Recording['country']): Promise<Recording> {
  // Loading the engine takes a second, which recorded text does not need.
  const { assertImageSize, recognizeText } = await import('../recognition/recognize-text');
  assertImageSize((await stat(path)).size);
  const { lines, boxes } = await recognizeText(await readFile(path));
  return { country, frames: [{ ms: 0, lines, boxes }] };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { country: { type: 'string', default: 'MX' }, text: { type: 'boolean' } },
  });
  const country = COUNTRY_CODES.find((code) => code === values.country.toUpperCase());
  const [file] = positionals;
  if (!country || !file || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (!(await stat(path).catch(() => undefined))?.isFile()) throw new Error(`There is no file at ${path}.`);
  const recordings = path.endsWith('.jsonl')
    ? await loadRecordings(path)
    : [await recognizeScreenshot(path, country)];
  for (const result of values.text ? recordings : await readRecordings(recordings)) {
    console.log(JSON.stringify(result));
  }
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
