import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { exportWebBuild } from '../../../dev/expo-cli';
import { precompileCore } from '../../../dev/host/serve-core';
import { startDevHost } from '../../../dev/host/start-dev-host';

/** Exports the test drive's production build and serves it on a free port. */
export async function serveWebBuild() {
  const webBuildDirectory = resolve(import.meta.dirname, `../../../.cache/web-build/${process.pid}`);
  await Promise.all([exportWebBuild(webBuildDirectory), precompileCore()]);
  const host = await startDevHost({ backend: null, environment: {}, webBuildDirectory });
  return {
    url: host.url,
    async close() {
      await host.close();
      await rm(webBuildDirectory, { recursive: true });
    },
  };
}
