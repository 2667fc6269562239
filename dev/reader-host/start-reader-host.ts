import { createInterface } from 'node:readline';
import { CORE_SOURCE_PATH, startProgram } from '../kotlin/program';
import type { HostRequest, HostResponse } from './protocol';

export interface ReaderHost {
  /** Requests may overlap. They are answered in order. */
  send(request: HostRequest): Promise<HostResponse>;
  close(): void;
}

/** Starts the Kotlin core of one phone in a JVM. Rejects with `MissingJdkError` when there is no JDK. */
export async function startReaderHost(): Promise<ReaderHost> {
  const javaProcess = await startProgram({
    sourcePaths: [
      CORE_SOURCE_PATH,
      'dev/reader-host/src',
      'test/modules/offer-reader/stand-ins/ManualScheduler.kt',
    ],
    mainClass: 'app.rinde.offerreader.host.MainKt',
  });
  const responseLines = createInterface({ input: javaProcess.stdout })[Symbol.asyncIterator]();
  // A write after the process has exited breaks the pipe. `send` reports that as a missing response.
  javaProcess.stdin.on('error', () => {});

  return {
    async send(request) {
      javaProcess.stdin.write(`${JSON.stringify(request)}\n`);
      const line = await responseLines.next();
      if (line.done) throw new Error(`The reader host exited before it answered ${request.command.type}.`);
      return JSON.parse(line.value);
    },
    close() {
      javaProcess.stdin.end();
    },
  };
}
