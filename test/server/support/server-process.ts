import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ServerProcess = ReturnType<typeof spawnScript>;

/** Runs a TypeScript server that prints `listening at <URL>`, with no other environment than the given one. */
export function spawnScript(scriptPath: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...environment, NODE_ENV: 'production' },
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => {
    errorOutput += chunk;
  });
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, errorOutput }));

  async function waitForUrl(): Promise<string> {
    let url: string | undefined;
    const lines = createInterface({ input: child.stdout });
    for await (const line of lines) {
      url = line.match(/listening at (http:[^"]+)/)?.[1];
      if (url) break;
    }
    lines.close();
    // The server blocks when nothing drains its log.
    child.stdout.resume();
    if (!url) throw new Error(`${scriptPath} exited without listening: ${(await exit).errorOutput}`);
    return url;
  }

  function terminate() {
    child.kill('SIGTERM');
    return exit;
  }

  return { exit, waitForUrl, terminate };
}

/** Runs the production entry point. Its fuel feeds get 404 from the payment stand-in, so it stays on loopback. */
export function spawnServer(environment: Record<string, string>): ServerProcess {
  const feedUrl = `${environment.MERCADO_PAGO_API_URL}/missing-feed`;
  return spawnScript('server/main.ts', {
    ...environment,
    PORT: '0',
    FUEL_MX_PLACES_URL: feedUrl,
    FUEL_MX_PRICES_URL: feedUrl,
    FUEL_AR_PRICES_URL: feedUrl,
  });
}
