import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Returns the teardown, if it had to start a server. */
export default async function setUpTestDrive() {
  if (process.env.TEST_DRIVE_URL) return undefined;

  // Runs under tsx, because Playwright's loader refuses the JSON imports that Metro accepts.
  const server = fork(new URL('web-build-process.ts', import.meta.url), { execArgv: ['--import', 'tsx'] });
  const exited = once(server, 'exit');
  const [url] = await Promise.race([once(server, 'message'), exited]);
  if (typeof url !== 'string') throw new Error(`The web build's server exited with code ${server.exitCode}.`);
  process.env.TEST_DRIVE_URL = url;

  return async () => {
    server.disconnect();
    await exited;
  };
}
