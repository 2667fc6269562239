import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Every copy of the server runs every job, so a job claims its work in the database. */
export interface Job {
  name: string;
  intervalMs: number;
  run(signal: AbortSignal): Promise<void>;
}

async function repeatJob(job: Job, logger: Logger, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(signal);
    } catch (error) {
      if (!signal.aborted) logger.error({ err: error, job: job.name }, 'job failed');
    }
    // The timer rejects only on abort, which also ends the loop.
    await setTimeout(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job now and then at its interval. The returned function aborts the jobs and awaits them. */
export function startJobs(jobs: readonly Job[], logger: Logger): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map((job) => repeatJob(job, logger, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
