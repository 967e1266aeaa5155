import { styleText } from 'node:util';
import { execa } from 'execa';
import { CHROMIUM_HELP, findChromium } from '../e2e/chromium';
import { findPostgres, POSTGRES_HELP } from '../server/test/postgres';
import { exportApp } from './expo';

interface Suite {
  run(extraArguments: string[]): Promise<unknown>;
  /** How to install what it needs, if that is missing. */
  missing?: string | false;
}

const run = execa({
  preferLocal: true,
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const suites: Record<string, Suite> = {
  lint: { run: () => run`biome check --error-on-warnings .` },
  types: { run: () => run`tsc -p .`.then(() => run`tsc -p app`) },
  imports: { run: () => run`tsx scripts/check-imports.ts` },
  server: { run: (filter) => run`vitest run --reporter=dot --project unit --project pglite ${filter}` },
  postgres: {
    run: (filter) => run`vitest run --reporter=dot --project postgres ${filter}`,
    missing: !findPostgres() && POSTGRES_HELP,
  },
  // A phone app's timers never end by themselves.
  phone: { run: (filter) => run({ cwd: 'app' })`jest --forceExit ${filter}` },
  bundles: { run: () => exportApp(['ios', 'android'], 'dist/phones') },
  e2e: {
    run: (filter) => run`tsx scripts/build.ts`.then(() => run`playwright test -c e2e ${filter}`),
    missing: !findChromium() && CHROMIUM_HELP,
  },
};

const [only, ...extraArguments] = process.argv.slice(2);
if (only && !suites[only])
  throw new Error(`No suite is called ${only}. Choose from: ${Object.keys(suites).join(', ')}.`);

const results = { passed: [] as string[], failed: [] as string[], skipped: [] as string[] };
for (const [name, suite] of Object.entries(suites).filter(([name]) => !only || name === only)) {
  console.log(styleText('bold', `\n── ${name}`));
  if (suite.missing) {
    console.log(`Not run. ${suite.missing}`);
    results[process.env.CI === 'true' ? 'failed' : 'skipped'].push(name);
    continue;
  }
  await suite.run(extraArguments).then(
    () => results.passed.push(name),
    (error: Error) => {
      console.error(error.message);
      results.failed.push(name);
    },
  );
}

const { passed, failed, skipped } = results;
if (failed.length > 0) console.log(`\nFailed: ${failed.join(', ')}`);
console.log(`\nsuites: ${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`);
process.exitCode = failed.length > 0 ? 1 : 0;
