import { compileKotlin } from './compile';
import { collectOutput, type JavaProcess, spawnJava } from './java';

export const CORE_SOURCE_PATH = 'modules/offer-reader/core/src';

export interface KotlinProgram {
  /** Files or directories, relative to the project root. */
  sourcePaths: readonly string[];
  mainClass: string;
  args?: readonly string[];
}

/** Compiles `program` on first use and starts it. Rejects with `MissingJdkError` when there is no JDK. */
export async function startProgram({
  sourcePaths,
  mainClass,
  args = [],
}: KotlinProgram): Promise<JavaProcess> {
  return spawnJava(['-classpath', await compileKotlin(sourcePaths), mainClass, ...args]);
}

/** Runs `program` to its end with `input` on standard input, and returns its standard output. */
export async function runProgram(program: KotlinProgram, input?: string): Promise<string> {
  return collectOutput(await startProgram(program), program.mainClass, input);
}
