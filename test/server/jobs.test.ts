import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { startJobs } from '../../server/jobs';
import { createLogger } from '../../server/logger';

test('a job that fails is logged and runs again', async () => {
  const logLines: string[] = [];
  const job = { name: 'failing', intervalMs: 1, run: () => Promise.reject(new Error('expected failure')) };
  const stopJobs = startJobs([job], createLogger({ write: (line) => logLines.push(line) }));
  await vi.waitUntil(() => logLines.length >= 2, { timeout: 30_000 });
  await stopJobs();
  expect(JSON.parse(logLines[1])).toMatchObject({ job: 'failing', msg: 'job failed' });
});

test('stopping aborts a running job and waits for it', async () => {
  let hasFinished = false;
  async function run(signal: AbortSignal) {
    await once(signal, 'abort');
    await new Promise(setImmediate);
    hasFinished = true;
  }
  const stopJobs = startJobs([{ name: 'long', intervalMs: 60_000, run }], createLogger());
  await stopJobs();
  expect(hasFinished).toBe(true);
});
