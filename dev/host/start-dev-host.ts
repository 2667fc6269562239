import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import fastify, { type FastifyInstance } from 'fastify';
import { addFuelRoute } from '../fuel/add-fuel-route';
import { InvalidImageError, MAX_IMAGE_BYTES, recognizeText } from '../recognition/recognize-text';
import { type Backend, HOST_PATHS } from './protocol';
import { serveCore } from './serve-core';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

interface DevHostOptions {
  backend: Backend | null;
  /** Selects the fuel feed. Empty gives the sample. */
  environment: Record<string, string | undefined>;
  /** An exported build to serve in place of Metro. */
  webBuildDirectory?: string;
}

/** Gives the test drive what a browser cannot run: the Kotlin core and text recognition. Listens on a free loopback port. */
export async function startDevHost({ backend, environment, webBuildDirectory }: DevHostOptions) {
  const app = fastify({ forceCloseConnections: true });
  await app.register(websocket);
  // CORS does not cover WebSockets, so any open web page could otherwise start JVMs here.
  app.addHook('onRequest', async ({ headers: { origin } }, reply) => {
    if (origin !== undefined && !LOOPBACK_ORIGIN.test(origin)) await reply.code(403).send();
  });
  await app.register(cors, { origin: LOOPBACK_ORIGIN });
  if (webBuildDirectory) await app.register(staticFiles, { root: webBuildDirectory });

  app.get(HOST_PATHS.backend, async () => backend);
  app.get(HOST_PATHS.core, { websocket: true }, serveCore);
  addRecognitionRoute(app);
  addFuelRoute(app, environment);

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}

function addRecognitionRoute(app: FastifyInstance): void {
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.post<{ Body: Buffer }>(
    HOST_PATHS.recognition,
    { bodyLimit: MAX_IMAGE_BYTES },
    async ({ body }, reply) => {
      try {
        return await recognizeText(body);
      } catch (error) {
        if (error instanceof InvalidImageError) reply.code(422);
        throw error;
      }
    },
  );
}
