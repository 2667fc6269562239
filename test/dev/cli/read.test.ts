import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { drawCard } from '../../../dev/cards/draw-card';
import { readRecordings } from '../../../dev/recognition/read-recordings';

const OFFER = { platform: 'b', fare: 86.4, pickupKm: 1.2, tripKm: 9.6, pickupMin: 4, tripMin: 23 } as const;
const CARD_LINES = ['$86.40', '4min\t(1.2km)', '23min (9.6km)'];

const directory = mkdtempSync(join(tmpdir(), 'rinde-read-'));

// Compiles the reader under the hook's longer timeout.
beforeAll(() => readRecordings([]));
afterAll(() => rmSync(directory, { recursive: true }));

function runRead(fileName, content, { args = [], env = process.env } = {}) {
  const path = join(directory, fileName);
  if (content !== undefined) writeFileSync(path, content);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/cli/read.ts', path, ...args], {
    encoding: 'utf8',
    env,
  });
}

function formatRecording(...frames) {
  return `${JSON.stringify({ country: 'MX', frames: frames.map((lines, index) => ({ ms: index * 500, lines })) })}\n`;
}

function renderCard(offer, country) {
  const { svg } = drawCard({ offer, country, colorScheme: 'light', widthPx: 540 });
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

test('reads a screenshot of an Argentine card without being told the country', async () => {
  const offer = { ...OFFER, fare: 8640 };
  const { stdout } = runRead('card.jpg', await renderCard(offer, 'AR'));
  expect(JSON.parse(stdout)).toEqual({ offers: [offer], unreadable: false });
});

test('--text prints a recording that reads as the screenshot does', async () => {
  const recording = runRead('card.jpg', await renderCard(OFFER, 'MX'), { args: ['--text'] }).stdout;
  expect(JSON.parse(runRead('card.jsonl', recording).stdout).offers).toEqual([OFFER]);
});

test('prints a result for each recording, with each card once', () => {
  const recordings = [
    formatRecording(CARD_LINES, CARD_LINES),
    formatRecording(CARD_LINES.slice(0, 2)),
    formatRecording([...CARD_LINES, 'venció']),
  ];
  const lines = runRead('screens.jsonl', recordings.join('')).stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    { offers: [OFFER], unreadable: false },
    { offers: [], unreadable: true },
    { offers: [], unreadable: false },
  ]);
});

test.each([
  ['a file that is no picture', 'notes.png', 'notes', /^The file is not a picture/],
  ['a file over 20 MB', 'large.png', Buffer.alloc(20 * 1024 * 1024 + 1), /limit of 20 MB/],
  ['a missing file', 'missing.png', undefined, /^There is no file at /],
  ['an invalid recording', 'invalid.jsonl', '\n{"country":"BR","frames":[]}', /^Line 2: country must be/],
])('refuses %s', (_, fileName, content, expectedMessage) => {
  const { status, stderr } = runRead(fileName, content);
  expect(stderr).toMatch(expectedMessage);
  expect(status).toBe(1);
});

test('says in one line that it needs a JDK', () => {
  const { stderr } = runRead('screens.jsonl', formatRecording(CARD_LINES), { env: { PATH: directory } });
  expect(stderr).toMatch(/^Reading offer cards needs a JDK.*\n$/);
});
