import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { addCompileHints } from './add-compile-hints';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function startMetro(port: number, devHostUrl: string): ChildProcess {
  return spawnExpo(['start', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_DEV_HOST_URL: devHostUrl,
  });
}

/** Writes the test drive's production build, which the dev host must serve from its own origin. */
export async function exportWebBuild(outputDirectory: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
  await addCompileHints(outputDirectory);
}

function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
