import { spawnSync } from 'node:child_process';

/** Each name has a `test:NAME` script in package.json. */
const SUITES = [
  { name: 'unit', needsDatabase: false },
  { name: 'reader', needsDatabase: false },
  { name: 'faults', needsDatabase: false },
  { name: 'server', needsDatabase: true },
  { name: 'acceptance', needsDatabase: false },
];

const OUTCOME_TEXTS = {
  passed: 'passed',
  failed: 'FAILED',
  skipped: 'did not run, nor did the browser tests that use it: DATABASE_URL is not set',
};

function runSuite({ name, needsDatabase }: (typeof SUITES)[number]): keyof typeof OUTCOME_TEXTS {
  if (needsDatabase && !process.env.DATABASE_URL) return 'skipped';
  const { status } = spawnSync(`npm run test:${name}`, { shell: true, stdio: 'inherit' });
  return status === 0 ? 'passed' : 'failed';
}

const results = SUITES.map((suite) => ({ name: suite.name, outcome: runSuite(suite) }));

console.log();
for (const { name, outcome } of results) console.log(`${name.padEnd(12)}${OUTCOME_TEXTS[outcome]}`);

const acceptedOutcomes = process.env.CI ? ['passed'] : ['passed', 'skipped'];
if (results.some(({ outcome }) => !acceptedOutcomes.includes(outcome))) process.exitCode = 1;
