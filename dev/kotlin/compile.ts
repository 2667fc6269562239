import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, dirname, join, relative, resolve } from 'node:path';
import { assertJdkInstalled, collectOutput, spawnJava } from './java';

const PROJECT_ROOT = resolve(import.meta.dirname, '../..');
const CACHE_DIRECTORY = join(PROJECT_ROOT, '.cache/kotlin');
const KOTLIN_HOME = dirname(createRequire(import.meta.url).resolve('kotlin-compiler/package.json'));
const LIBRARY_CLASSPATH = ['kotlin-stdlib.jar', 'kotlin-test.jar']
  .map((name) => join(KOTLIN_HOME, 'lib', name))
  .join(delimiter);

const COMPILER_OPTIONS = [
  // React Native's Gradle build pins Kotlin 2.1.
  ['-language-version', '2.1', '-api-version', '2.1', '-Xsuppress-version-warnings'],
  // Android API 26 has the class library of Java 8, so a call to a later method must not compile.
  ['-Xjdk-release=8'],
  ['-Werror', '-no-stdlib'],
].flat();

/**
 * Compiles the Kotlin files under `sourcePaths` (files or directories, relative to the project root) as one
 * module, unless the cache has them, and returns the classpath that runs them.
 */
export async function compileKotlin(sourcePaths: readonly string[]): Promise<string> {
  assertJdkInstalled();
  const sourceFiles = [...new Set(sourcePaths.flatMap(listKotlinFiles))].sort();
  const jarPath = join(CACHE_DIRECTORY, `${hashBuildInputs(sourceFiles)}.jar`);
  if (!existsSync(jarPath)) await buildJar(sourceFiles, jarPath);
  return [jarPath, LIBRARY_CLASSPATH].join(delimiter);
}

function listKotlinFiles(sourcePath: string): string[] {
  const path = resolve(PROJECT_ROOT, sourcePath);
  if (statSync(path).isFile()) return [path];
  return readdirSync(path, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.kt'))
    .map((name) => join(path, name));
}

function hashBuildInputs(sourceFiles: readonly string[]): string {
  const hash = createHash('sha256').update(COMPILER_OPTIONS.join(' '));
  for (const file of [join(KOTLIN_HOME, 'build.txt'), ...sourceFiles]) {
    hash.update(`\0${relative(PROJECT_ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Builds under a unique name and renames, so a concurrent process never sees a partial jar. */
async function buildJar(sourceFiles: readonly string[], jarPath: string): Promise<void> {
  console.error(`Compiling ${sourceFiles.length} Kotlin files (cached afterwards)...`);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const temporaryPath = join(CACHE_DIRECTORY, `partial-${randomUUID()}.jar`);
  const compiler = spawnJava(
    [
      // The compiler exits before the optimising JIT tier and a parallel collector would pay off.
      ['-XX:TieredStopAtLevel=1', '-XX:+UseSerialGC', '-Xmx1g'],
      ['-jar', join(KOTLIN_HOME, 'lib/kotlin-compiler.jar'), ...COMPILER_OPTIONS],
      ['-classpath', LIBRARY_CLASSPATH, '-d', temporaryPath, ...sourceFiles],
    ].flat(),
  );
  try {
    await collectOutput(compiler, 'The Kotlin compiler');
    renameSync(temporaryPath, jarPath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
