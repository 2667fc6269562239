import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createFeedText, FEED_DATE } from '../support/fuel';

async function runStationsCommand(csv: string) {
  const directory = await mkdtemp(join(tmpdir(), 'rinde-stations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'precios.csv');
  await writeFile(path, csv);
  const options = ['--country=AR', `--today=${FEED_DATE}`, '--near=-34.61,-58.39'];
  return promisify(execFile)(process.execPath, ['--import=tsx', 'dev/cli/stations.ts', ...options, path]);
}

test('the command prints the nearest stations as JSON', async () => {
  const { stdout } = await runStationsCommand(createFeedText('AR', [{}])[0]);

  expect(JSON.parse(stdout)).toEqual([
    { id: '1', name: 'YPF, Centro 1', price: 2000, date: FEED_DATE, km: 0.111, direction: 'north' },
  ]);
});

test('the command exits with 1 and one line for a refused feed', async () => {
  await expect(runStationsCommand('')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Refused .*precios\.csv: the file is empty\n$/),
  });
});
