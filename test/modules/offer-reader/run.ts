// Usage: npm run test:reader [-- FILTER] [--source PATH ...]
// FILTER selects tests by package, class or name. Each --source replaces the default sources, for a quicker build.
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { CORE_SOURCE_PATH, startProgram } from '../../../dev/kotlin/program';

const TEST_DIRECTORY = 'test/modules/offer-reader';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { source: { type: 'string', multiple: true, default: [CORE_SOURCE_PATH, TEST_DIRECTORY] } },
});

try {
  const runner = await startProgram({
    sourcePaths: [...values.source, `${TEST_DIRECTORY}/runner`],
    mainClass: 'app.rinde.offerreader.runner.TestRunnerKt',
    args: [positionals.join(' ')],
  });
  runner.stdin.end();
  runner.stdout.pipe(process.stdout);
  const [exitCode] = await once(runner, 'close');
  process.exitCode = exitCode ?? 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
