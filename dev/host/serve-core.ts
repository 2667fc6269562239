import type { WebSocket } from '@fastify/websocket';
import { MissingJdkError } from '../kotlin/java';
import { type ReaderHost, startReaderHost } from '../reader-host/start-reader-host';
import type { CoreStartResult } from './protocol';

let previousStart: Promise<unknown> = Promise.resolve();

/** Gives `socket` a Kotlin core of its own, which lives as long as the socket. */
export async function serveCore(socket: WebSocket): Promise<void> {
  const sendResult = (result: CoreStartResult) => socket.send(JSON.stringify(result));
  try {
    relayRequests(socket, await startNextReaderHost());
    sendResult('ready');
  } catch (error) {
    const isJdkMissing = error instanceof MissingJdkError;
    if (!isJdkMissing) console.error(error);
    sendResult(isJdkMissing ? 'missingJdk' : 'failed');
    socket.close();
  }
}

/** Compiles while Metro starts, and prints why if it cannot. */
export function precompileCore(): Promise<void> {
  return startNextReaderHost().then(
    (readerHost) => readerHost.close(),
    (error: Error) => console.error(error.message),
  );
}

/** Starts hosts one at a time, so that several tabs share the first compilation. */
function startNextReaderHost(): Promise<ReaderHost> {
  const start = previousStart.then(startReaderHost, startReaderHost);
  previousStart = start;
  return start;
}

function relayRequests(socket: WebSocket, readerHost: ReaderHost): void {
  // The tab may have closed during the compilation.
  if (socket.readyState !== socket.OPEN) readerHost.close();
  socket.on('close', readerHost.close);
  socket.on('message', async (request) => {
    try {
      socket.send(JSON.stringify(await readerHost.send(JSON.parse(String(request)))));
    } catch (error) {
      console.error(error);
      socket.close();
    }
  });
}
