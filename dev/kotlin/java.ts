import { type ChildProcessByStdio, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

export class MissingJdkError extends Error {
  constructor() {
    super('Reading offer cards needs a JDK (17 or later), and `java` was not found on PATH.');
  }
}

/** Standard input and output are pipes. Standard error is inherited. */
export type JavaProcess = ChildProcessByStdio<Writable, Readable, null>;

/** Checks the exit status, because macOS has a `java` launcher even when no JDK is installed. */
export function assertJdkInstalled(): void {
  if (spawnSync('java', ['-version']).status !== 0) throw new MissingJdkError();
}

export function spawnJava(args: readonly string[]): JavaProcess {
  return spawn('java', ['-Dfile.encoding=UTF-8', '-Dstdout.encoding=UTF-8', ...args], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}

/** Writes `input` to the process and returns its standard output. `name` labels the error of a failed run. */
export async function collectOutput(javaProcess: JavaProcess, name: string, input = ''): Promise<string> {
  // A process that exits early breaks the pipe. Its exit code is the more useful error.
  javaProcess.stdin.on('error', () => {}).end(input);
  const [output, [exitCode]] = await Promise.all([text(javaProcess.stdout), once(javaProcess, 'close')]);
  if (exitCode !== 0) throw new Error(`${name} exited with code ${exitCode}.`);
  return output;
}
